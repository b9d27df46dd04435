CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE TYPE "public"."container_condition" AS ENUM('good', 'damaged', 'dirty');--> statement-breakpoint
CREATE TYPE "public"."container_type" AS ENUM('20GP', '40GP', '40HQ', '45HQ');--> statement-breakpoint
CREATE TYPE "public"."fault_status" AS ENUM('open', 'awaiting_customer', 'approved', 'rejected', 'repaired');--> statement-breakpoint
CREATE TYPE "public"."milestone_type" AS ENUM('station_pickup', 'gate_in', 'gate_out', 'station_delivery', 'truck_load', 'truck_setdown');--> statement-breakpoint
CREATE TYPE "public"."op_type" AS ENUM('empty_storage', 'loaded_storage', 'pickup_distribute', 'storage_deliver');--> statement-breakpoint
CREATE TYPE "public"."order_kind" AS ENUM('yard', 'trucking');--> statement-breakpoint
CREATE TYPE "public"."order_status" AS ENUM('submitted', 'accepted', 'quoted', 'confirmed', 'assigned', 'in_progress', 'completed', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."quote_source" AS ENUM('auto', 'manual');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('customer', 'container_manager', 'transport_manager', 'truck_driver', 'stacker_driver', 'admin');--> statement-breakpoint
CREATE SEQUENCE "public"."order_numbers" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 10001 CACHE 1;--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"title" text NOT NULL,
	"text" text NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"user_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	CONSTRAINT "reminders_pkey" PRIMARY KEY("user_id","order_id")
);
--> statement-breakpoint
CREATE TABLE "order_search" (
	"number" integer PRIMARY KEY NOT NULL,
	"terms" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"number" integer NOT NULL,
	"reference" text NOT NULL,
	"version" integer NOT NULL,
	"customer_id" uuid NOT NULL,
	"kind" "order_kind" NOT NULL,
	"container_no" text NOT NULL,
	"container_type" "container_type" NOT NULL,
	"op_type" "op_type",
	"planned_time" timestamp(3) with time zone NOT NULL,
	"storage_days" smallint,
	"station" text,
	"origin" text,
	"destination" text,
	"notes" text,
	"base_price" numeric(15, 2),
	"per_day_storage" numeric(15, 2),
	"quote_amount" numeric(15, 2),
	"quote_source" "quote_source" NOT NULL,
	"status" "order_status" NOT NULL,
	"manager_id" uuid,
	"truck_driver_id" uuid,
	"stacker_driver_id" uuid,
	"former_driver_ids" uuid[] NOT NULL,
	"cancellation" jsonb,
	"released_at" timestamp(3) with time zone,
	"release_note" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"driver_id" uuid,
	"steps_done" smallint NOT NULL,
	"gate_in_at" timestamp(3) with time zone,
	"is_open" boolean NOT NULL,
	"in_yard" boolean NOT NULL,
	"arrived_damaged" boolean NOT NULL,
	"repair_to_answer" boolean NOT NULL,
	"fault_to_handle" boolean NOT NULL,
	"missing_drivers" "role"[] NOT NULL,
	"truck_duty" "role",
	"stacker_duty" "role",
	CONSTRAINT "orders_number_unique" UNIQUE("number"),
	CONSTRAINT "orders_container_no" CHECK (container_no ~ '^[A-Z]{4}[0-9]{7}$'),
	CONSTRAINT "orders_storage_days" CHECK (storage_days >= 1),
	CONSTRAINT "orders_quote_not_negative" CHECK (quote_amount >= 0),
	CONSTRAINT "orders_terms_fit_kind" CHECK (case kind when 'yard' then num_nulls(op_type, storage_days, quote_amount) = 0
        else num_nulls(origin, destination) = 0 and op_type is null end),
	CONSTRAINT "orders_cancellation" CHECK ((status = 'cancelled') = (cancellation is not null)),
	CONSTRAINT "orders_manager" CHECK (status in ('submitted', 'cancelled') or manager_id is not null),
	CONSTRAINT "orders_release" CHECK (released_at is null or status = 'completed')
);
--> statement-breakpoint
CREATE TABLE "price_rules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"container_type" "container_type" NOT NULL,
	"op_type" "op_type" NOT NULL,
	"base_price" numeric(15, 2) NOT NULL,
	"per_day_storage" numeric(15, 2) NOT NULL,
	CONSTRAINT "price_rules_one_per_pair" UNIQUE("container_type","op_type"),
	CONSTRAINT "price_rules_not_negative" CHECK (base_price >= 0 and per_day_storage >= 0)
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"address" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" smallint NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"display_name" text NOT NULL,
	"role" "role" DEFAULT 'customer' NOT NULL,
	"email" text,
	"phone" text,
	"password_hash" text,
	"notifications_enabled" boolean DEFAULT true NOT NULL,
	"push_token" text,
	"search_key" text NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_phone_unique" UNIQUE("phone"),
	CONSTRAINT "users_in_role" UNIQUE("id","role"),
	CONSTRAINT "users_reachable" CHECK ((deleted_at is null) = (coalesce(email, phone) is not null)),
	CONSTRAINT "users_email_lower_case" CHECK (email = lower(email))
);
--> statement-breakpoint
CREATE TABLE "activity" (
	"order_id" uuid NOT NULL,
	"place" integer NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"actor_id" uuid NOT NULL,
	"actor_name" text NOT NULL,
	"text" text NOT NULL,
	"subject_id" uuid,
	CONSTRAINT "activity_pkey" PRIMARY KEY("order_id","place")
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"media_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	CONSTRAINT "attachments_pkey" PRIMARY KEY("media_id","order_id")
);
--> statement-breakpoint
CREATE TABLE "faults" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"milestone_id" uuid,
	"raised_by" uuid NOT NULL,
	"raised_by_name" text NOT NULL,
	"raised_role" "role" NOT NULL,
	"description" text NOT NULL,
	"photo_urls" text[] NOT NULL,
	"est_cost" numeric(15, 2),
	"status" "fault_status" NOT NULL,
	"draft" boolean NOT NULL,
	"customer_note" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	"resolved_at" timestamp(3) with time zone,
	CONSTRAINT "faults_of_order" UNIQUE("order_id","id"),
	CONSTRAINT "faults_one_per_record" UNIQUE("milestone_id"),
	CONSTRAINT "faults_cost_not_negative" CHECK (est_cost >= 0),
	CONSTRAINT "faults_cost" CHECK (status = 'repaired' or (status = 'open') = (est_cost is null)),
	CONSTRAINT "faults_draft_is_open" CHECK (not draft or status = 'open')
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY NOT NULL,
	"uploaded_by" uuid NOT NULL,
	"sha256" text NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "milestones" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"place" integer NOT NULL,
	"type" "milestone_type" NOT NULL,
	"occurred_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	"recorded_by" uuid NOT NULL,
	"recorded_by_name" text NOT NULL,
	"photos" jsonb NOT NULL,
	"description" text NOT NULL,
	"condition" "container_condition",
	"marks" jsonb NOT NULL,
	"seal_no" text,
	"truck_plate" text,
	"yard_slot" text,
	"corrections" jsonb NOT NULL,
	"set_aside" jsonb,
	CONSTRAINT "milestones_place" UNIQUE("order_id","place"),
	CONSTRAINT "milestones_photos" CHECK (jsonb_array_length(photos) between 1 and 9),
	CONSTRAINT "milestones_condition" CHECK ((type = 'gate_in') = (condition is not null))
);
--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_search" ADD CONSTRAINT "order_search_number_orders_number_fk" FOREIGN KEY ("number") REFERENCES "public"."orders"("number") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_manager_id_users_id_fk" FOREIGN KEY ("manager_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_truck_driver_id_users_id_fk" FOREIGN KEY ("truck_driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_stacker_driver_id_users_id_fk" FOREIGN KEY ("stacker_driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_truck_duty" FOREIGN KEY ("truck_driver_id","truck_duty") REFERENCES "public"."users"("id","role") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_stacker_duty" FOREIGN KEY ("stacker_driver_id","stacker_duty") REFERENCES "public"."users"("id","role") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity" ADD CONSTRAINT "activity_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_media" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "faults" ADD CONSTRAINT "faults_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "faults" ADD CONSTRAINT "faults_milestone_id_milestones_id_fk" FOREIGN KEY ("milestone_id") REFERENCES "public"."milestones"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "faults" ADD CONSTRAINT "faults_raised_by_users_id_fk" FOREIGN KEY ("raised_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_uploaded_by_users_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "milestones" ADD CONSTRAINT "milestones_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "milestones" ADD CONSTRAINT "milestones_recorded_by_users_id_fk" FOREIGN KEY ("recorded_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "notifications_by_user" ON "notifications" USING btree ("user_id","number");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("user_id") WHERE not read;--> statement-breakpoint
CREATE INDEX "order_search_terms" ON "order_search" USING gin ("terms" gin_trgm_ops) WITH (gin_pending_list_limit=512);--> statement-breakpoint
CREATE INDEX "orders_by_customer" ON "orders" USING btree ("customer_id","number","kind","status","is_open","in_yard");--> statement-breakpoint
CREATE INDEX "orders_by_container" ON "orders" USING btree ("container_no","kind");--> statement-breakpoint
CREATE INDEX "orders_by_status" ON "orders" USING btree ("status","number","kind");--> statement-breakpoint
CREATE INDEX "orders_by_plan" ON "orders" USING btree ("planned_time","kind","status");--> statement-breakpoint
CREATE INDEX "orders_by_truck_driver" ON "orders" USING btree ("truck_driver_id","number") WHERE truck_driver_id is not null;--> statement-breakpoint
CREATE INDEX "orders_by_stacker_driver" ON "orders" USING btree ("stacker_driver_id","number") WHERE stacker_driver_id is not null;--> statement-breakpoint
CREATE INDEX "orders_open" ON "orders" USING btree ("number","kind") WHERE is_open;--> statement-breakpoint
CREATE INDEX "orders_in_yard" ON "orders" USING btree ("number","kind") WHERE in_yard;--> statement-breakpoint
CREATE INDEX "orders_closed" ON "orders" USING btree ("number","kind") WHERE not is_open and not in_yard;--> statement-breakpoint
CREATE INDEX "orders_in_hand" ON "orders" USING btree ("customer_id","number","is_open","in_yard") WHERE is_open or in_yard;--> statement-breakpoint
CREATE INDEX "orders_of_note" ON "orders" USING btree ("container_no","kind","id") WHERE is_open or in_yard or arrived_damaged;--> statement-breakpoint
CREATE INDEX "orders_new" ON "orders" USING btree ("kind","planned_time","number") WHERE status = 'submitted';--> statement-breakpoint
CREATE INDEX "orders_needing_driver" ON "orders" USING btree ("kind","planned_time","number") WHERE missing_drivers <> '{}';--> statement-breakpoint
CREATE INDEX "orders_needing_driver_longest" ON "orders" USING btree ("kind","number") WHERE missing_drivers <> '{}';--> statement-breakpoint
CREATE INDEX "orders_truck_jobs" ON "orders" USING btree ("truck_driver_id","planned_time","number","id") WHERE truck_duty is not null;--> statement-breakpoint
CREATE INDEX "orders_stacker_jobs" ON "orders" USING btree ("stacker_driver_id","planned_time","number","id") WHERE stacker_duty is not null;--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_one_admin" ON "users" USING btree ("role") WHERE role = 'admin';--> statement-breakpoint
CREATE INDEX "users_by_role" ON "users" USING btree ("role");--> statement-breakpoint
CREATE INDEX "users_by_name" ON "users" USING btree ("search_key","id");--> statement-breakpoint
CREATE INDEX "users_search" ON "users" USING gin (search_key gin_trgm_ops);--> statement-breakpoint
CREATE UNIQUE INDEX "milestones_one_of_each" ON "milestones" USING btree ("order_id","type") WHERE set_aside is null;
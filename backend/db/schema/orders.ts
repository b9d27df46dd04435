import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  foreignKey,
  index,
  integer,
  jsonb,
  numeric,
  pgSequence,
  pgTable,
  smallint,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Cancellation } from '@/domain';
import {
  containerType,
  INSTANT,
  MONEY,
  opType,
  orderKind,
  orderStatus,
  quoteSource,
  role,
} from './columns';
import { users } from './people';

export const priceRules = pgTable(
  'price_rules',
  {
    id: uuid().primaryKey().defaultRandom(),
    containerType: containerType().notNull(),
    opType: opType().notNull(),
    basePrice: numeric(MONEY).notNull(),
    perDayStorage: numeric(MONEY).notNull(),
  },
  (t) => [
    unique('price_rules_one_per_pair').on(t.containerType, t.opType),
    check('price_rules_not_negative', sql`base_price >= 0 and per_day_storage >= 0`),
  ],
);

export const orderNumbers = pgSequence('order_numbers', { startWith: 10001 });

export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey(),
    number: integer().notNull().unique(),
    reference: text().notNull(),
    version: integer().notNull(),
    customerId: uuid()
      .notNull()
      .references(() => users.id),
    kind: orderKind().notNull(),
    containerNo: text().notNull(),
    containerType: containerType().notNull(),
    opType: opType(),
    plannedTime: timestamp(INSTANT).notNull(),
    storageDays: smallint(),
    station: text(),
    origin: text(),
    destination: text(),
    notes: text(),
    basePrice: numeric(MONEY),
    perDayStorage: numeric(MONEY),
    quoteAmount: numeric(MONEY),
    quoteSource: quoteSource().notNull(),
    status: orderStatus().notNull(),
    managerId: uuid().references(() => users.id),
    truckDriverId: uuid().references(() => users.id),
    stackerDriverId: uuid().references(() => users.id),
    formerDriverIds: uuid().array().notNull(),
    cancellation: jsonb().$type<Cancellation>(),
    releasedAt: timestamp(INSTANT),
    releaseNote: text(),
    createdAt: timestamp(INSTANT).notNull(),
    updatedAt: timestamp(INSTANT).notNull(),

    // What domain/ concluded at the last change, kept so that lists need no rules of their own.
    driverId: uuid(),
    stepsDone: smallint().notNull(),
    gateInAt: timestamp(INSTANT),
    isOpen: boolean().notNull(),
    inYard: boolean().notNull(),
    arrivedDamaged: boolean().notNull(),
    repairToAnswer: boolean().notNull(),
    faultToHandle: boolean().notNull(),
    missingDrivers: role().array().notNull(),
    // A duty holds the driver's role while they have work left, which pins that role on them.
    truckDuty: role(),
    stackerDuty: role(),
  },
  (t) => [
    // The columns after an index's sort order let it filter and count without visiting the table.
    index('orders_by_customer').on(t.customerId, t.number, t.kind, t.status, t.isOpen, t.inYard),
    index('orders_by_container').on(t.containerNo, t.kind),
    index('orders_by_status').on(t.status, t.number, t.kind),
    index('orders_by_plan').on(t.plannedTime, t.kind, t.status),
    index('orders_by_truck_driver')
      .on(t.truckDriverId, t.number)
      .where(sql`truck_driver_id is not null`),
    index('orders_by_stacker_driver')
      .on(t.stackerDriverId, t.number)
      .where(sql`stacker_driver_id is not null`),
    index('orders_open')
      .on(t.number, t.kind)
      .where(sql`is_open`),
    index('orders_in_yard')
      .on(t.number, t.kind)
      .where(sql`in_yard`),
    index('orders_closed')
      .on(t.number, t.kind)
      .where(sql`not is_open and not in_yard`),
    index('orders_in_hand')
      .on(t.customerId, t.number, t.isOpen, t.inYard)
      .where(sql`is_open or in_yard`),
    index('orders_of_note')
      .on(t.containerNo, t.kind, t.id)
      .where(sql`is_open or in_yard or arrived_damaged`),
    index('orders_new')
      .on(t.kind, t.plannedTime, t.number)
      .where(sql`status = 'submitted'`),
    index('orders_needing_driver')
      .on(t.kind, t.plannedTime, t.number)
      .where(sql`missing_drivers <> '{}'`),
    index('orders_needing_driver_longest')
      .on(t.kind, t.number)
      .where(sql`missing_drivers <> '{}'`),
    index('orders_truck_jobs')
      .on(t.truckDriverId, t.plannedTime, t.number, t.id)
      .where(sql`truck_duty is not null`),
    index('orders_stacker_jobs')
      .on(t.stackerDriverId, t.plannedTime, t.number, t.id)
      .where(sql`stacker_duty is not null`),
    foreignKey({
      name: 'orders_truck_duty',
      columns: [t.truckDriverId, t.truckDuty],
      foreignColumns: [users.id, users.role],
    }),
    foreignKey({
      name: 'orders_stacker_duty',
      columns: [t.stackerDriverId, t.stackerDuty],
      foreignColumns: [users.id, users.role],
    }),
    check('orders_container_no', sql`container_no ~ '^[A-Z]{4}[0-9]{7}$'`),
    check('orders_storage_days', sql`storage_days >= 1`),
    check('orders_quote_not_negative', sql`quote_amount >= 0`),
    check(
      'orders_terms_fit_kind',
      sql`case kind when 'yard' then num_nulls(op_type, storage_days, quote_amount) = 0
        else num_nulls(origin, destination) = 0 and op_type is null end`,
    ),
    check('orders_cancellation', sql`(status = 'cancelled') = (cancellation is not null)`),
    check('orders_manager', sql`status in ('submitted', 'cancelled') or manager_id is not null`),
    check('orders_release', sql`released_at is null or status = 'completed'`),
  ],
);

/** Apart from `orders`, so that a change of status does not rewrite the trigram index. */
export const orderSearch = pgTable(
  'order_search',
  {
    number: integer()
      .primaryKey()
      .references(() => orders.number),
    terms: text().notNull(),
  },
  (t) => [
    index('order_search_terms')
      .using('gin', t.terms.op('gin_trgm_ops'))
      // Every search reads all the entries not yet merged in, so they are kept to this many kB.
      .with({ gin_pending_list_limit: 512 }),
  ],
);

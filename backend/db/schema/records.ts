import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  foreignKey,
  integer,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Correction, DamageMark, Endorsement, Photo } from '@/domain';
import { condition, faultStatus, INSTANT, milestoneType, MONEY, role } from './columns';
import { orders } from './orders';
import { users } from './people';

export const milestones = pgTable(
  'milestones',
  {
    id: uuid().primaryKey(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    place: integer().notNull(),
    type: milestoneType().notNull(),
    occurredAt: timestamp(INSTANT).notNull(),
    receivedAt: timestamp(INSTANT).notNull(),
    recordedBy: uuid()
      .notNull()
      .references(() => users.id),
    recordedByName: text().notNull(),
    photos: jsonb().$type<Photo[]>().notNull(),
    description: text().notNull(),
    condition: condition(),
    marks: jsonb().$type<DamageMark[]>().notNull(),
    sealNo: text(),
    truckPlate: text(),
    yardSlot: text(),
    corrections: jsonb().$type<Correction[]>().notNull(),
    setAside: jsonb().$type<Endorsement>(),
  },
  (t) => [
    unique('milestones_place').on(t.orderId, t.place),
    uniqueIndex('milestones_one_of_each')
      .on(t.orderId, t.type)
      .where(sql`set_aside is null`),
    check('milestones_photos', sql`jsonb_array_length(photos) between 1 and 9`),
    check('milestones_condition', sql`(type = 'gate_in') = (condition is not null)`),
  ],
);

export const faults = pgTable(
  'faults',
  {
    id: uuid().primaryKey(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    milestoneId: uuid().references(() => milestones.id),
    raisedBy: uuid()
      .notNull()
      .references(() => users.id),
    raisedByName: text().notNull(),
    raisedRole: role().notNull(),
    description: text().notNull(),
    photoUrls: text().array().notNull(),
    estCost: numeric(MONEY),
    status: faultStatus().notNull(),
    draft: boolean().notNull(),
    customerNote: text(),
    createdAt: timestamp(INSTANT).notNull(),
    resolvedAt: timestamp(INSTANT),
  },
  (t) => [
    unique('faults_of_order').on(t.orderId, t.id),
    unique('faults_one_per_record').on(t.milestoneId),
    check('faults_cost_not_negative', sql`est_cost >= 0`),
    check('faults_cost', sql`status = 'repaired' or (status = 'open') = (est_cost is null)`),
    check('faults_draft_is_open', sql`not draft or status = 'open'`),
  ],
);

export const activity = pgTable(
  'activity',
  {
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    place: integer().notNull(),
    at: timestamp(INSTANT).notNull(),
    actorId: uuid().notNull(),
    actorName: text().notNull(),
    text: text().notNull(),
    subjectId: uuid(),
  },
  (t) => [primaryKey({ name: 'activity_pkey', columns: [t.orderId, t.place] })],
);

export const media = pgTable('media', {
  id: uuid().primaryKey(),
  uploadedBy: uuid()
    .notNull()
    .references(() => users.id),
  sha256: text().notNull(),
  createdAt: timestamp(INSTANT).notNull().defaultNow(),
});

/** Which orders show a photo. Its key keeps the clean-up from removing one that is in use. */
export const attachments = pgTable(
  'attachments',
  {
    mediaId: uuid().notNull(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
  },
  (t) => [
    primaryKey({ name: 'attachments_pkey', columns: [t.mediaId, t.orderId] }),
    foreignKey({ name: 'attachments_media', columns: [t.mediaId], foreignColumns: [media.id] }),
  ],
);

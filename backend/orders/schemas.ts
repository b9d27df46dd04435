import { z } from '@hono/zod-openapi';
import {
  CONTAINER_TYPES,
  OP_TYPES,
  type Order,
  ORDER_KINDS,
  ORDER_STATUSES,
  type OrderSummary,
  QUOTE_SOURCES,
} from '@/domain';
import { fault } from '../faults/schemas';
import { amount, id, instant, typedAmount, typedInstant, typedText } from '../http/schemas';
import { milestone } from '../milestones/schemas';
import { person } from '../users/schemas';

const orderStatus = z.enum(ORDER_STATUSES);

export const summaryFields = z.object({
  id,
  reference: z.string(),
  kind: z.enum(ORDER_KINDS),
  status: orderStatus,
  customerId: id,
  customerName: z.string(),
  containerNo: z.string(),
  containerType: z.enum(CONTAINER_TYPES),
  opType: z.enum(OP_TYPES).nullable(),
  plannedTime: instant,
  storageDays: z.int().nullable(),
  station: z.string().nullable(),
  origin: z.string().nullable(),
  destination: z.string().nullable(),
  notes: z.string().nullable(),
  quoteAmount: amount.nullable(),
  quoteSource: z.enum(QUOTE_SOURCES),
  managerId: id.nullable(),
  driverId: id.nullable(),
  stepsDone: z.int(),
  gateInAt: instant.nullable(),
  releasedAt: instant.nullable(),
  repairToAnswer: z.boolean(),
  faultToHandle: z.boolean(),
  createdAt: instant,
  updatedAt: instant,
});

export const orderSummary: z.ZodType<OrderSummary> = summaryFields.openapi('OrderSummary');

const cancellation = z.object({
  declined: z.boolean(),
  byId: id,
  byName: z.string(),
  at: instant,
  reason: z.string().nullable(),
  suggestedTime: instant.nullable(),
});

const activity = z.object({
  at: instant,
  actorId: id,
  actorName: z.string(),
  text: z.string(),
  subjectId: id.nullable(),
});

export const order: z.ZodType<Order> = summaryFields
  .extend({
    rates: z.object({ basePrice: amount, perDayStorage: amount }).nullable(),
    managerName: z.string().nullable(),
    drivers: z.object({ truck_driver: person.nullable(), stacker_driver: person.nullable() }),
    formerDriverIds: z.array(id),
    cancellation: cancellation.nullable(),
    releaseNote: z.string().nullable(),
    milestones: z.array(milestone),
    faults: z.array(fault),
    activity: z.array(activity),
  })
  .openapi('Order');

export const orderForm = z.object({
  id: id.optional(),
  kind: z.enum(ORDER_KINDS),
  containerNo: typedText,
  containerType: z.enum(CONTAINER_TYPES),
  plannedTime: typedInstant,
  opType: z.enum(OP_TYPES).nullish(),
  storageDays: z.number().nullish(),
  station: typedText.nullish(),
  origin: typedText.nullish(),
  destination: typedText.nullish(),
  notes: typedText.nullish(),
  expectedAmount: typedAmount.optional(),
});

export const crewForm = z.object({
  driverId: id.optional(),
  drivers: z.object({ truck_driver: id.nullish(), stacker_driver: id.nullish() }).optional(),
});

export const assignForm = crewForm.refine(({ driverId, drivers }) => driverId ?? drivers, {
  path: ['driverId'],
  error: 'name a driver',
});

export const quoteForm = z.object({ amount: typedAmount, expectedStatus: orderStatus.optional() });

export const declineForm = z.object({
  reason: typedText,
  suggestedTime: typedInstant.nullish(),
  expectedStatus: orderStatus.optional(),
});

export const releaseForm = z.object({ releasedAt: typedInstant, note: typedText.nullish() });

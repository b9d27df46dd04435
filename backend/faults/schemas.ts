import { z } from '@hono/zod-openapi';
import { type Fault, FAULT_STATUSES, ROLES } from '@/domain';
import { amount, id, instant, typedAmount, typedText } from '../http/schemas';

export const fault: z.ZodType<Fault> = z
  .object({
    id,
    orderId: id,
    milestoneId: id.nullable(),
    raisedBy: id,
    raisedByName: z.string(),
    raisedRole: z.enum(ROLES),
    description: z.string(),
    photoUrls: z.array(z.string()),
    estCost: amount.nullable(),
    status: z.enum(FAULT_STATUSES),
    draft: z.boolean(),
    customerNote: z.string().nullable(),
    createdAt: instant,
    resolvedAt: instant.nullable(),
  })
  .openapi('Fault');

export const faultForm = z.object({
  id: id.optional(),
  description: typedText,
  photoUrls: z.array(typedText).default([]),
  estCost: typedAmount.nullish(),
});

export const faultUpdate = z.object({
  status: z.enum(FAULT_STATUSES).optional(),
  estCost: typedAmount.nullish(),
  draft: z.literal(false).optional(),
  customerNote: typedText.nullish(),
  expectedAmount: typedAmount.optional(),
});

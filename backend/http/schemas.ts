import { z } from '@hono/zod-openapi';
import { type Page, toInstant } from '@/domain';
import { SERVER_LIMITS } from '../limits';

/** Text that PostgreSQL can hold. What it may say is for the readers in domain/. */
export const typedText = z
  .string()
  .refine((text) => !/[\0\p{Surrogate}]/u.test(text), 'holds a character that is not text');

export const typedAmount = z.union([typedText, z.number().transform(String)], 'expected an amount');

export const typedInstant = z.iso
  .datetime({ offset: true, abort: true, error: 'expected a time such as 2027-01-07T09:30:00Z' })
  .refine((time) => /^2\d{3}/.test(time), 'expected a year from 2000 to 2999')
  .transform(toInstant);

export const id = z.guid('expected a UUID').toLowerCase();
export const idParam = z.object({ id });

export const instant = z.iso.datetime();
export const amount = z.string().regex(/^\d+\.\d\d$/);

export const pageQuery = z.object({
  cursor: z.union([id, z.literal('')], 'expected a nextCursor from an earlier page').optional(),
  limit: z.coerce.number<number>().int().min(1).max(SERVER_LIMITS.pageSize).optional(),
});

export const searchQuery = pageQuery.extend({
  q: typedText.max(SERVER_LIMITS.searchLength).optional(),
});

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

import { z } from '@hono/zod-openapi';
import { ROLES, type User } from '@/domain';
import { id, instant } from '../http/schemas';

export const person = z.object({ id, displayName: z.string(), role: z.enum(ROLES) });

export const user: z.ZodType<User> = person
  .extend({
    email: z.string().nullable(),
    phone: z.string().nullable(),
    notificationsEnabled: z.boolean(),
    pushToken: z.string().nullable(),
    createdAt: instant,
  })
  .openapi('User');

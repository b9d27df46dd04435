import { createRoute, z } from '@hono/zod-openapi';
import { LIMITS, ROLES } from '@/domain';
import { answers, createRouter, done, DONE, takes } from '../http/router';
import { idParam, pageOf, searchQuery, typedText } from '../http/schemas';
import { changeRole } from './roles';
import { user } from './schemas';
import { deleteAccount, listPeople, updateProfile } from './service';

const profileForm = z
  .object({
    displayName: typedText,
    notificationsEnabled: z.boolean(),
    pushToken: typedText.min(1).max(LIMITS.pushTokenLength).nullable(),
  })
  .partial();

export const userRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'get',
      path: '/users/me',
      summary: 'Your account',
      responses: answers(user),
    }),
    (c) => c.json(c.var.user, 200),
  )
  .openapi(
    createRoute({
      method: 'patch',
      path: '/users/me',
      summary: 'Change your name, notification toggle or push token',
      request: { body: takes(profileForm) },
      responses: answers(user),
    }),
    async (c) => c.json(await updateProfile(c.var.backend, c.var.user, c.req.valid('json')), 200),
  )
  .openapi(
    createRoute({
      method: 'delete',
      path: '/users/me',
      summary: 'Delete your account, as a customer with nothing open or in the yard',
      responses: answers(done),
    }),
    async (c) => {
      await deleteAccount(c.var.backend, c.var.user);
      return c.json(DONE, 200);
    },
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/users',
      summary: 'List people by name, as the admin',
      request: { query: searchQuery.extend({ role: z.enum(ROLES).optional() }) },
      responses: answers(pageOf(user)),
    }),
    async (c) => c.json(await listPeople(c.var.backend, c.var.user, c.req.valid('query')), 200),
  )
  .openapi(
    createRoute({
      method: 'patch',
      path: '/users/{id}',
      summary: 'Change a role, as the admin. Handing over the admin role makes you a customer',
      request: { params: idParam, body: takes(z.object({ role: z.enum(ROLES) })) },
      responses: answers(user),
    }),
    async (c) => {
      const { role } = c.req.valid('json');
      return c.json(
        await changeRole(c.var.backend, c.var.user, c.req.valid('param').id, role),
        200,
      );
    },
  );

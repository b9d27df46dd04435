import { createRoute, z } from '@hono/zod-openapi';
import { inTransaction } from '../db/connect';
import { clientAddress } from '../http/client-address';
import { answers, createRouter, done, DONE, takes } from '../http/router';
import { typedText } from '../http/schemas';
import { user } from '../users/schemas';
import { sendCode, signInWithCode, signInWithPassword } from './service';
import { endSession } from './sessions';

const address = z.object({ email: typedText.optional(), phone: typedText.optional() });
const codeForm = address.extend({
  code: typedText,
  displayName: typedText.optional(),
  password: typedText.optional(),
});
const signedIn = z.object({ token: z.string(), user });

export const signInRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'post',
      path: '/auth/otp/request',
      summary: 'Send a sign-in code to an email address or a phone',
      security: [],
      request: { body: takes(address) },
      responses: answers(done),
    }),
    async (c) => {
      await sendCode(c.var.backend, c.req.valid('json'), clientAddress(c));
      return c.json(DONE, 200);
    },
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/auth/otp/verify',
      summary: 'Sign in or sign up with a code. By email this also sets the password',
      security: [],
      request: { body: takes(codeForm) },
      responses: answers(signedIn),
    }),
    async (c) =>
      c.json(await signInWithCode(c.var.backend, c.req.valid('json'), clientAddress(c)), 200),
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/auth/login',
      summary: 'Sign in with an email address and a password',
      security: [],
      request: { body: takes(z.object({ email: typedText, password: typedText })) },
      responses: answers(signedIn),
    }),
    async (c) =>
      c.json(await signInWithPassword(c.var.backend, c.req.valid('json'), clientAddress(c)), 200),
  );

export const signOutRoutes = createRouter().openapi(
  createRoute({
    method: 'post',
    path: '/auth/logout',
    summary: 'End this token',
    responses: answers(done),
  }),
  async (c) => {
    await inTransaction(c.var.backend.db, (db) => endSession(db, c.var.sessionId));
    return c.json(DONE, 200);
  },
);

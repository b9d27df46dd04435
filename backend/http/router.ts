import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono, z } from '@hono/zod-openapi';
import { invalid, Refusal, type User } from '@/domain';
import type { Backend } from '../backend';

export interface Env {
  Bindings: HttpBindings;
  Variables: { backend: Backend; user: User; sessionId: string };
}

export type Router = OpenAPIHono<Env>;

interface Json<Schema> {
  description: string;
  content: { 'application/json': { schema: Schema } };
}

const refusal = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .openapi('Refusal');

function json<Schema>(schema: Schema, description: string): Json<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

export const REFUSED = { default: json(refusal, 'Why the request was refused') };

export function createRouter(): Router {
  return new OpenAPIHono<Env>({
    defaultHook: (result) => {
      if (result.success) return;
      const fields = result.error.issues.map(({ path, message }) => {
        const field = String(path[0] ?? 'body');
        return [field, `${field}: ${message}`] as const;
      });
      throw new Refusal(invalid(Object.fromEntries(fields)));
    },
  });
}

/** A request's JSON body. Unless it is marked required, a missing one skips validation. */
export function takes<Schema>(schema: Schema): Json<Schema> & { required: true } {
  return { ...json(schema, 'JSON'), required: true };
}

export function answers<Schema>(schema: Schema): { 200: Json<Schema> } {
  return { ...REFUSED, 200: json(schema, 'OK') };
}

export function creates<Schema>(schema: Schema): { 201: Json<Schema> } {
  return { ...REFUSED, 201: json(schema, 'Created, now or by the same request before') };
}

export const done = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;

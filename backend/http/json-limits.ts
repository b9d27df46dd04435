import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { invalid, Refusal } from '@/domain';
import { SERVER_LIMITS } from '../limits';

const { jsonBytes, jsonDepth } = SERVER_LIMITS;

/** Stops short of the parameters, since an upload's random boundary can spell "json". */
const JSON_TYPE = /^[^;]*json/i;

function refuseSize(): never {
  throw new Refusal({
    code: 'too_large',
    message: `A JSON body is at most ${jsonBytes / 1024} kB`,
  });
}

function nestsDeeper(value: unknown, levels: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => nestsDeeper(inner, levels - 1));
}

async function checkDepth(c: Context): Promise<void> {
  const body = await c.req.json<unknown>().catch(() => {
    throw new Refusal(invalid({ body: 'The body is not valid JSON' }));
  });
  if (nestsDeeper(body, jsonDepth)) {
    throw new Refusal(invalid({ body: `JSON nests at most ${jsonDepth} levels deep` }));
  }
}

const limitStream = bodyLimit({ maxSize: jsonBytes, onError: refuseSize });

export const limitJson: MiddlewareHandler = async (c, next) => {
  if (!JSON_TYPE.test(c.req.header('content-type') ?? '')) return next();
  if (c.req.header('transfer-encoding')) return limitStream(c, () => checkDepth(c).then(next));

  // bodyLimit would wrap this body in a web stream too, which costs more than the request itself.
  const length = Number(c.req.header('content-length') ?? 0);
  if (length > jsonBytes) refuseSize();
  if (length > 0) await checkDepth(c);
  return next();
};

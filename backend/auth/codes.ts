import { createHmac, randomInt } from 'node:crypto';
import { and, eq, gt, inArray, lt, sql } from 'drizzle-orm';
import { MINUTE, shiftInstant, type User } from '@/domain';
import type { Backend } from '../backend';
import type { Db } from '../db/connect';
import { signInCodes } from '../db/schema';

export const CODE_MINUTES = 10;
const TRIES = 5;

/** Keyed with the server's secret, since a plain hash of six digits is undone by trying them all. */
function hashOf({ settings }: Backend, address: string, code: string): string {
  return createHmac('sha256', settings.JWT_SECRET)
    .update(`code ${code} for ${address}`)
    .digest('hex');
}

/** Makes a new code for the address, which voids the last. */
export async function issueCode(backend: Backend, address: string): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    codeHash: hashOf(backend, address, code),
    tries: 0,
    expiresAt: shiftInstant(backend.now(), CODE_MINUTES * MINUTE),
  };
  await backend.db
    .insert(signInCodes)
    .values({ address, ...fresh })
    .onConflictDoUpdate({ target: signInCodes.address, set: fresh });
  return code;
}

/** A code's row holds its address, which must not outlive a deleted account. */
export async function forgetCodesOf(db: Db, { email, phone }: User): Promise<void> {
  const addresses = [email, phone].filter((address) => address !== null);
  await db.delete(signInCodes).where(inArray(signInCodes.address, addresses));
}

/** Spends one try, or all that are left if the code is right, so that it works only once. */
export async function redeemCode(
  backend: Backend,
  address: string,
  code: string,
): Promise<boolean> {
  const right = eq(signInCodes.codeHash, hashOf(backend, address, code));
  const [attempt] = await backend.db
    .update(signInCodes)
    .set({ tries: sql`case when ${right} then ${TRIES} else ${signInCodes.tries} + 1 end` })
    .where(
      and(
        eq(signInCodes.address, address),
        lt(signInCodes.tries, TRIES),
        gt(signInCodes.expiresAt, backend.now()),
      ),
    )
    .returning({ right: sql<boolean>`${right}` });
  return attempt?.right ?? false;
}

import { lt } from 'drizzle-orm';
import type { Backend } from '../backend';
import { rateLimits, sessions, signInCodes } from '../db/schema';
import { removeUnattachedPhotos } from '../media/service';

export async function cleanUp(backend: Backend): Promise<void> {
  const { db, now } = backend;
  await db.delete(sessions).where(lt(sessions.expiresAt, now()));
  await db.delete(signInCodes).where(lt(signInCodes.expiresAt, now()));
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.parse(now())));
  await removeUnattachedPhotos(backend);
}

import { randomUUID } from 'node:crypto';
import { and, eq, inArray, isNotNull, type SQL, sql } from 'drizzle-orm';
import { createSigner, createVerifier, TokenError } from 'fast-jwt';
import { DAY, type Objection, type Role, toInstant, type User } from '@/domain';
import { batched } from '../db/batch';
import type { Db } from '../db/connect';
import { sessions, users } from '../db/schema';
import { anyOf, select } from '../db/select';
import { broadcast } from '../realtime/broadcast';
import { USER_COLUMNS } from '../users/sql';

const SESSION_LENGTH = 30 * DAY;

export const SIGN_IN_AGAIN: Objection = { code: 'unauthenticated', message: 'Sign in to continue' };

export interface Claims {
  sub: string;
  role: Role;
  sid: string;
  exp: number;
}

export interface SignedIn {
  token: string;
  user: User;
}

export interface Sessions {
  open: (db: Db, user: User) => Promise<SignedIn>;
  /** What a token says, if we signed it and it has not expired. */
  read: (token: string) => Claims | undefined;
  /** Whose session it is, unless it has been ended. */
  holder: (sessionId: string) => Promise<User | undefined>;
}

export function createSessions(database: Db, key: string): Sessions {
  const sign = createSigner({ key, algorithm: 'HS256', expiresIn: SESSION_LENGTH });
  const verify = createVerifier({
    key,
    algorithms: ['HS256'],
    requiredClaims: ['sid', 'exp'],
    cache: true,
  });

  return {
    open: async (db, user) => {
      const session = {
        id: randomUUID(),
        userId: user.id,
        expiresAt: toInstant(Date.now() + SESSION_LENGTH),
      };
      await db.insert(sessions).values(session);
      return { token: sign({ sub: user.id, role: user.role, sid: session.id }), user };
    },
    read: (token) => {
      try {
        return verify(token) as Claims;
      } catch (error) {
        if (error instanceof TokenError) return undefined;
        throw error;
      }
    },
    holder: batched(async (ids) => {
      const rows = await select<{ id: string; holder: User }>(
        database,
        sql`select s.id, to_json(holder) as holder from sessions s,
          lateral (select ${sql.raw(USER_COLUMNS)} from users u where u.id = s.user_id) holder
          where s.id = ${anyOf(ids)}`,
      );
      return ids.map((id) => rows.find((row) => row.id === id)?.holder);
    }),
  };
}

async function deleteSessions(db: Db, condition: SQL): Promise<void> {
  const deleted = await db.delete(sessions).where(condition).returning();
  // A signed-out device must not receive the user's push notifications.
  const userIds = deleted.map(({ userId }) => userId);
  await db
    .update(users)
    .set({ pushToken: null })
    .where(and(inArray(users.id, userIds), isNotNull(users.pushToken)));
  await broadcast(
    db,
    deleted.map(({ id, userId }) => ({ kind: 'signed_out', sessionId: id, userId })),
  );
}

export function endSession(db: Db, sessionId: string): Promise<void> {
  return deleteSessions(db, eq(sessions.id, sessionId));
}

export function endSessionsOf(db: Db, userId: string): Promise<void> {
  return deleteSessions(db, eq(sessions.userId, userId));
}

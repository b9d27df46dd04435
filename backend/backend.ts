import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import { type Act, type Instant, type Person, toInstant, type Yard } from '@/domain';
import { createRateLimits, type RateLimits } from './auth/rate-limits';
import { createSessions, type Sessions } from './auth/sessions';
import type { SmsSender } from './auth/sms';
import type { Database } from './db/connect';
import type { Mailer } from './mail/mailer';
import { createLedger, type Ledger } from './orders/ledger';
import { type Settings, yardOf } from './settings';

/** What an entry point hands in. */
export interface OutsideServices {
  log: Logger;
  mailer: Mailer;
  /** Without one, phone sign-in is not offered. */
  sms?: SmsSender;
  now?: () => Instant;
}

/** All that a service works with. One process has one. */
export interface Backend extends OutsideServices {
  now: () => Instant;
  settings: Settings;
  yard: Yard;
  db: Database;
  sessions: Sessions;
  rateLimits: RateLimits;
  ledger: Ledger;
}

export function createBackend(settings: Settings, db: Database, outside: OutsideServices): Backend {
  return {
    ...outside,
    now: outside.now ?? (() => toInstant(Date.now())),
    settings,
    yard: yardOf(settings),
    db,
    sessions: createSessions(db, settings.JWT_SECRET),
    rateLimits: createRateLimits(db),
    ledger: createLedger(db),
  };
}

export function actOf({ now, yard }: Pick<Backend, 'now' | 'yard'>, actor: Person): Act {
  return { actor, now: now(), yard, newId: randomUUID };
}

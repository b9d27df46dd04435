import { hash } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { countOf, Refusal } from '@/domain';
import type { Database } from '../db/connect';

const HOUR = 3600;

/** The limits by network leave room for 50 people behind one office address. */
const RATES = {
  codesToAddress: { points: 5, duration: HOUR, what: 'codes' },
  codesFromNetwork: { points: 300, duration: HOUR, what: 'codes' },
  wrongCodes: { points: 20, duration: 24 * HOUR, what: 'wrong codes' },
  wrongPasswordsFromOnePlace: { points: 10, duration: HOUR / 4, what: 'wrong passwords' },
  wrongPasswords: { points: 50, duration: HOUR, what: 'wrong passwords' },
  failedSignInsFromNetwork: { points: 500, duration: HOUR / 4, what: 'failed sign-ins' },
  orders: { points: 1000, duration: HOUR, what: 'orders' },
  reports: { points: 300, duration: HOUR, what: 'faults and handed-in records' },
  uploads: { points: 2000, duration: HOUR, what: 'photos' },
} as const;

type Rate = keyof typeof RATES;
export type Allowances = Partial<Record<Rate, string>>;

export class RateRefusal extends Refusal {
  readonly secondsToWait: number;

  constructor(what: string, secondsToWait: number) {
    const minutes = Math.ceil(secondsToWait / 60);
    const wait =
      minutes > 90 ? countOf(Math.ceil(minutes / 60), 'hour') : countOf(minutes, 'minute');
    super({ code: 'rate_limited', message: `Too many ${what}. Try again in ${wait}` });
    this.secondsToWait = secondsToWait;
  }
}

/** Counted in PostgreSQL, so they hold across processes. Each takes the keys to count under. */
export interface RateLimits {
  spend: (allowances: Allowances) => Promise<void>;
  /** A guess is paid for up front and refunded when right, so parallel guesses cannot slip through. */
  refund: (allowances: Allowances) => Promise<void>;
  clear: (allowances: Allowances) => Promise<void>;
}

export function createRateLimits(db: Database): RateLimits {
  function forEach(
    act: (limiter: RateLimiterPostgres, key: string) => Promise<unknown>,
  ): (allowances: Allowances) => Promise<void> {
    return async (allowances) => {
      for (const [rate, key] of Object.entries(allowances) as [Rate, string][]) {
        const limiter = new RateLimiterPostgres({
          ...RATES[rate],
          keyPrefix: rate,
          storeClient: db.$client,
          storeType: 'pool',
          tableName: 'rate_limits',
          tableCreated: true,
          clearExpiredByTimeout: false,
        });
        await act(limiter, hash('sha256', key)).catch((reason: unknown) => {
          if (!(reason instanceof RateLimiterRes)) throw reason;
          throw new RateRefusal(RATES[rate].what, Math.ceil(reason.msBeforeNext / 1000));
        });
      }
    };
  }

  return {
    spend: forEach((limiter, key) => limiter.consume(key)),
    refund: forEach((limiter, key) => limiter.reward(key)),
    clear: forEach((limiter, key) => limiter.delete(key)),
  };
}

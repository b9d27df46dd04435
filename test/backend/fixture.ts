import { expect, test as base } from 'vitest';
import { openYard, type TestYard } from '../support/yard';

/**
 * Vitest's `test`, with a running `yard` that the tests of one file share. A test that counts
 * everything, moves the clock or needs other settings opens its `ownYard`.
 */
export const test = base.extend<{ yard: TestYard; ownYard: typeof openYard }>({
  yard: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const yard = await openYard();
      await provide(yard);
      await yard.close();
    },
    { scope: 'file' },
  ],
  ownYard: ({ onTestFinished }, provide) =>
    provide(async (options) => {
      const yard = await openYard(options);
      onTestFinished(yard.close);
      return yard;
    }),
});

/** These describe refusals, for `toMatchObject`. */
export const refusal = (status: number, code: string, message?) => ({
  status,
  body: { code, ...(message && { message }) },
});

export const DENIED = refusal(403, 'forbidden', 'Access denied');
export const SIGNED_OUT = refusal(401, 'unauthenticated');
export const wrongState = (message?) => refusal(409, 'wrong_state', message);

export const badField = (name: string, words = '') => ({
  status: 400,
  body: { fields: { [name]: expect.stringContaining(words) } },
});

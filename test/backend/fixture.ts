import { test as base } from 'vitest';
import { openYard, type TestYard } from '../support/yard';

/** Vitest's `test`, with a running yard of its own for each test that asks for one. */
export const test = base.extend<{ yard: TestYard }>({
  yard: async ({ onTestFinished }, provide) => {
    const yard = await openYard();
    onTestFinished(yard.close);
    await provide(yard);
  },
});

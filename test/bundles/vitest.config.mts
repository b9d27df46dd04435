import { defineConfig } from 'vitest/config';
import base from '../vitest.config.mjs';

export default defineConfig({
  ...base,
  test: { include: ['test/bundles/*.test.ts'], testTimeout: 120_000, hookTimeout: 900_000 },
});

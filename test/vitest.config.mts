import { join } from 'node:path';
import { defineConfig } from 'vitest/config';

const root = join(import.meta.dirname, '..');

export default defineConfig({
  root,
  cacheDir: '.cache/vite',
  resolve: { alias: { '@': root } },
  test: {
    include: ['test/{domain,backend,app}/**/*.test.ts'],
    globalSetup: 'test/support/template.ts',
    // Each worker holds up to 35 PostgreSQL connections, of the 100 that a server allows by default.
    maxWorkers: 2,
    silent: 'passed-only',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

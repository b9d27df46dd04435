import { join } from 'node:path';
import { defineConfig } from 'vitest/config';

const root = join(import.meta.dirname, '..');

export default defineConfig({
  root,
  cacheDir: '.cache/vite',
  resolve: { alias: { '@': root } },
  test: {
    projects: [
      // These files mock no module, so they can share one import of the server.
      {
        extends: true,
        test: { name: 'server', include: ['test/{domain,backend}/**/*.test.ts'], isolate: false },
      },
      { extends: true, test: { name: 'app', include: ['test/app/**/*.test.ts'] } },
    ],
    globalSetup: 'test/support/template.ts',
    // Each worker holds up to 35 PostgreSQL connections, of the 100 that a server allows by default.
    maxWorkers: 2,
    silent: 'passed-only',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

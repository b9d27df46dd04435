import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import { runCommand } from '@/backend/command';

runCommand(async () => {
  await rm('dist/server', { recursive: true, force: true });
  await build({
    entryPoints: ['backend/main.ts', 'backend/make-admin.ts'],
    outdir: 'dist/server',
    bundle: true,
    platform: 'node',
    target: 'node20',
    packages: 'external',
  });
  await cp('backend/db/migrations', 'dist/server/migrations', { recursive: true });
});

/** Reads dist/, so `npm run build` must run first. */
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { DEMO_PASSWORD, LOGINS } from '@/dev/demo/logins';
import { exportApp } from '@/scripts/expo';

const nativeOutputDirectory = mkdtempSync(join(tmpdir(), 'gatetally-bundles-'));
const DEV_ONLY_PATH = /^\/?(dev|test|bench)\//;

/** String literals and export names, which minification preserves. */
const DEV_ONLY_STRINGS = [
  DEMO_PASSWORD,
  ...Object.values(LOGINS).flatMap(({ email, name }) => [email, name]),
  'localPushGateway',
  'localMailbox',
  'localSms',
  'seedDemoYard',
  'asExpoSqlite',
  'phoneStore',
  'a test password',
];

function readFiles(directory: string, namePattern: RegExp) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => namePattern.test(name))
    .map((name) => readFileSync(join(directory, name), 'utf8'));
}

// Minification and bytecode are skipped: they are slow, and add or remove no module.
beforeAll(() =>
  exportApp(['ios', 'android'], 'https://yard.example.com/api', nativeOutputDirectory, [
    '--no-minify',
    '--no-bytecode',
    '--source-maps',
  ]),
);

afterAll(() => rmSync(nativeOutputDirectory, { recursive: true, force: true }));

test.each(['ios', 'android'])('the %s bundle has no browser or dev-only module', (platform) => {
  const sourceMaps = readFiles(join(nativeOutputDirectory, '_expo/static/js', platform), /\.map$/);
  const sources = sourceMaps.flatMap((sourceMap) => JSON.parse(sourceMap).sources);
  expect(sources).toContain('/lib/device/phone/camera.ts');
  expect(sources.filter((path) => path.startsWith('/lib/device/browser/'))).toEqual([]);
  expect(sources.filter((path) => DEV_ONLY_PATH.test(path))).toEqual([]);
});

test('the server bundle has no dev-only module', () => {
  // esbuild writes each module's path in a comment above its code.
  const sources = readFiles('dist/server', /\.js$/).flatMap((code) =>
    code.match(/(?<=^\/\/ )\S+$/gm),
  );
  expect(sources).toContain('backend/main.ts');
  expect(sources.filter((path) => DEV_ONLY_PATH.test(path))).toEqual([]);
});

test.each([
  ['native', nativeOutputDirectory],
  ['web', 'dist/web'],
  ['server', 'dist/server'],
])('the %s build has no test login or fake', (_, directory) => {
  const contents = readFiles(directory, /\.(js|html|json|sql)$/).join('\n');
  expect(contents.includes('No price for this combination')).toBe(true);
  expect(DEV_ONLY_STRINGS.filter((text) => contents.includes(text))).toEqual([]);
});

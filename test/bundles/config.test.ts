import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { text } from 'node:stream/consumers';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { dependencies } from '@/package.json';
import { expo } from '@/scripts/expo';

/** Returns the app config with every plugin applied, as `expo prebuild` would write it. */
async function resolveConfig(apiUrl: string) {
  const command = expo(['config', '--type', 'introspect', '--json'], { API_URL: apiUrl }, 'pipe');
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(command.stdout),
    text(command.stderr),
    once(command, 'exit'),
  ]);
  if (exitCode !== 0) throw new Error(stderr);
  return JSON.parse(stdout);
}

function readLibraryPermissions(packageName: string): string[] {
  const path = `node_modules/${packageName}/android/src/main/AndroidManifest.xml`;
  const xml = existsSync(path) ? readFileSync(path, 'utf8') : '';
  return xml.match(/(?<=<uses-permission[^>]+android:name=")[^"]+/g) ?? [];
}

const config = await resolveConfig(' https://yard.example.com/api/ ');
const { modResults, autolinkedModules } = config._internal;
const { infoPlist, entitlements } = modResults.ios;
const { manifest } = modResults.android.manifest;

test('the app has its own name and identifiers', () => {
  expect(infoPlist.CFBundleDisplayName).toBe('GateTally');
  expect(config.ios.bundleIdentifier).toBe('com.gatetally.app');
  expect(manifest.$.package).toBe('com.gatetally.app');
});

test.each([config.icon, config.android.adaptiveIcon.foregroundImage])(
  '%s is a 1024 px square PNG',
  async (path) => {
    expect(await sharp(path).metadata()).toMatchObject({
      format: 'png',
      width: 1024,
      height: 1024,
    });
  },
);

test('iOS declares only the camera and photo permissions, with our own texts', () => {
  const descriptions = Object.entries(infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(Object.fromEntries(descriptions)).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^GateTally .*container/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^GateTally .*container/),
  });
  expect(entitlements).toEqual({});
});

test('iOS declares the outbox’s background task', () => {
  expect(infoPlist.UIBackgroundModes).toContain('processing');
  expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toHaveLength(1);
});

test('Android declares only the permissions in docs/phone-app.md, libraries included', () => {
  const packageNames = [...Object.keys(dependencies), ...autolinkedModules];
  const permissions = new Set(packageNames.flatMap(readLibraryPermissions));
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  expect(Array.from(permissions, (name) => name.replace('android.permission.', '')).sort()).toEqual(
    [
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ],
  );
});

test('API_URL is stripped of whitespace and a trailing slash', () => {
  expect(config.extra.apiUrl).toBe('https://yard.example.com/api');
});

test.each(['', '/api', 'http://yard.example.com/api'])(
  'a native build fails with API_URL="%s"',
  async (apiUrl) => {
    await expect(resolveConfig(apiUrl)).rejects.toThrow('Set API_URL');
  },
);

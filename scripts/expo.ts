import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';

/** Runs Expo's command line with no network, no telemetry and no prompts. */
export function expo(
  args: string[],
  env: Record<string, string>,
  stdio: StdioOptions = 'inherit',
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...env,
    },
  });
}

export async function exportApp(
  platforms: string[],
  apiUrl: string,
  folder: string,
  flags: string[] = [],
): Promise<void> {
  const args = [
    'export',
    ...platforms.flatMap((platform) => ['-p', platform]),
    '--output-dir',
    folder,
    ...flags,
  ];
  const [code] = (await once(expo(args, { API_URL: apiUrl }), 'exit')) as [number];
  if (code !== 0) throw new Error(`The ${platforms.join(' and ')} export failed`);
}

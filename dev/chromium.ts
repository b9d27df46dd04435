import { existsSync } from 'node:fs';
import { delimiter, resolve } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const DEFAULT_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** With these on, Chromium renders its toolbar for each context, which costs a second of CPU. */
const TOOLBAR_FEATURES = [
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
];

/** Resolves the path or command in CHROMIUM, or else one of DEFAULT_COMMANDS, against PATH. */
function findChromium(): string {
  const commands = process.env.CHROMIUM ? [process.env.CHROMIUM] : DEFAULT_COMMANDS;
  const directories = (process.env.PATH ?? '').split(delimiter);
  const executablePath = commands
    .flatMap((command) => directories.map((directory) => resolve(directory, command)))
    .find((path) => existsSync(path));
  if (!executablePath)
    throw new Error(`Cannot find ${commands[0]}: set CHROMIUM to the browser's path`);
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [`--disable-features=${TOOLBAR_FEATURES.join(',')}`],
  };
}

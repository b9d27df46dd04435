import { existsSync } from 'node:fs';
import { delimiter, resolve } from 'node:path';

const USUAL_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser for tests and benchmarks: the path or command in CHROMIUM, or else one on PATH. */
export function chromiumPath(): string {
  const names = process.env.CHROMIUM ? [process.env.CHROMIUM] : USUAL_NAMES;
  const folders = (process.env.PATH ?? '').split(delimiter);
  const found = names
    .flatMap((name) => folders.map((folder) => resolve(folder, name)))
    .find((path) => existsSync(path));
  if (!found) throw new Error(`Cannot find ${names[0]}: set CHROMIUM to the browser's path`);
  return found;
}

/** The layout of MEDIA_DIR: `ab/ab12….photo` and `ab/ab12….thumbnail`, and uploads under way in `incoming/`. */
import { mkdir, open, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

const SIZES = ['photo', 'thumbnail'] as const;
export type PhotoSize = (typeof SIZES)[number];
export type PhotoFiles = Record<PhotoSize, Buffer>;

function pathOf(root: string, mediaId: string, size: PhotoSize): string {
  return join(root, mediaId.slice(0, 2), `${mediaId}.${size}`);
}

/** A new file survives a power cut only once its folder has been synced too. */
async function syncFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

export async function writePhoto(root: string, mediaId: string, files: PhotoFiles): Promise<void> {
  const folder = dirname(pathOf(root, mediaId, 'photo'));
  if (await mkdir(folder, { recursive: true })) await syncFolder(root);
  await Promise.all(
    SIZES.map((size) => writeFile(pathOf(root, mediaId, size), files[size], { flush: true })),
  );
  await syncFolder(folder);
}

export function readPhoto(
  root: string,
  mediaId: string,
  size: PhotoSize,
): Promise<Buffer<ArrayBuffer>> {
  return readFile(pathOf(root, mediaId, size));
}

export async function removePhoto(root: string, mediaId: string): Promise<void> {
  await Promise.all(SIZES.map((size) => rm(pathOf(root, mediaId, size), { force: true })));
}

export async function incomingFolder(root: string): Promise<string> {
  const folder = join(root, 'incoming');
  await mkdir(folder, { recursive: true });
  return folder;
}

/** Removes the uploads that a killed process left half received. */
export async function sweepIncoming(root: string, olderThan: number): Promise<void> {
  const folder = await incomingFolder(root);
  // An upload that finishes meanwhile removes its own file, which fails its check here.
  await Promise.allSettled(
    (await readdir(folder)).map(async (name) => {
      const path = join(folder, name);
      if ((await stat(path)).mtimeMs < olderThan) await rm(path);
    }),
  );
}

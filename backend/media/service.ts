import { hash, randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import {
  ACCESS_DENIED,
  DAY,
  maySeePhoto,
  notFound,
  Refusal,
  shiftInstant,
  type Viewer,
} from '@/domain';
import type { Backend } from '../backend';
import { developPhoto } from './develop';
import {
  incomingFolder,
  type PhotoFiles,
  type PhotoSize,
  readPhoto,
  removePhoto,
  sweepIncoming,
  writePhoto,
} from './files';
import { deleteUnattached, findUpload, insertUpload, type Upload } from './sql';
import { photoUrlOf } from './urls';

const UNATTACHED_LIFETIME = 7 * DAY;

/** Writes the bytes of an upload to the path that it is given. */
type BodyWriter = (path: string) => Promise<void>;

async function writeUpload(
  root: string,
  mediaId: string,
  writeBody: BodyWriter,
): Promise<PhotoFiles> {
  const path = join(await incomingFolder(root), mediaId);
  try {
    await writeBody(path);
    const files = await developPhoto(path);
    await writePhoto(root, mediaId, files);
    return files;
  } finally {
    await rm(path, { force: true });
  }
}

function throwStorageError({ log }: Backend, err: unknown): never {
  if (err instanceof Refusal) throw err;
  log.error({ err }, 'A photo could not be written to MEDIA_DIR');
  throw new Refusal({ code: 'unavailable', message: 'The server cannot store photos just now' });
}

/** The files are on disk before the row commits, so an acknowledged photo is never missing. */
export async function storePhoto(
  backend: Backend,
  uploader: Viewer,
  writeBody: BodyWriter,
): Promise<{ url: string; sha256: string }> {
  const { db, log, now, rateLimits, settings } = backend;
  await rateLimits.spend({ uploads: uploader.id });
  const id = randomUUID();
  try {
    const { photo } = await writeUpload(settings.MEDIA_DIR, id, writeBody).catch((error: unknown) =>
      throwStorageError(backend, error),
    );
    const sha256 = hash('sha256', photo);
    await insertUpload(db, { id, uploadedBy: uploader.id, sha256, createdAt: now() });
    return { url: photoUrlOf(id), sha256 };
  } catch (error) {
    // removeUnattachedPhotos finds files by their media row, so it would never delete these.
    await removePhoto(settings.MEDIA_DIR, id).catch((err: unknown) =>
      log.warn({ err, mediaId: id }, 'Could not delete the files of a failed upload'),
    );
    throw error;
  }
}

async function mayOpen(
  { ledger }: Backend,
  viewer: Viewer,
  mediaId: string,
  upload: Upload,
): Promise<boolean> {
  if (upload.orderIds.length === 0) return upload.uploadedBy === viewer.id;
  const orders = await Promise.all(upload.orderIds.map(ledger.load));
  return orders.some((stored) => stored && maySeePhoto(viewer, stored.order, photoUrlOf(mediaId)));
}

export async function openPhoto(
  backend: Backend,
  viewer: Viewer,
  mediaId: string,
  size: PhotoSize,
): Promise<Buffer<ArrayBuffer>> {
  const upload = await findUpload(backend.db, mediaId);
  if (!upload) throw new Refusal(notFound('photo'));
  if (!(await mayOpen(backend, viewer, mediaId, upload))) throw new Refusal(ACCESS_DENIED);
  return readPhoto(backend.settings.MEDIA_DIR, mediaId, size);
}

export async function removeUnattachedPhotos({ db, now, settings }: Backend): Promise<void> {
  for (const mediaId of await deleteUnattached(db, shiftInstant(now(), -UNATTACHED_LIFETIME))) {
    await removePhoto(settings.MEDIA_DIR, mediaId);
  }
  await sweepIncoming(settings.MEDIA_DIR, Date.parse(now()) - DAY);
}

import { readFile, stat } from 'node:fs/promises';
import { fileTypeFromFile } from 'file-type';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';
import { LIMITS, Refusal } from '@/domain';
import { SERVER_LIMITS } from '../limits';
import type { PhotoFiles } from './files';

const CONTENT_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const THUMBNAIL_EDGE = 480;
const MOST_BYTES_KEPT = 3 * 2 ** 20;

// Each picture is seen once, so libvips's cache would only hold memory and open files.
sharp.cache(false);
// Each further thread needs buffers of its own. `npm start` sets MALLOC_ARENA_MAX for the same end.
sharp.concurrency(1);

/** Many large pictures then need little more memory than one. */
const reencoding = pLimit(1);
/** A line of its own, so that the app's ready photos never wait behind large ones. */
const thumbnailing = pLimit(2);

const END_OF_JPEG = Buffer.from([0xff, 0xd9]);

/** Some phones' cameras write JPEGs that decode whole, with a warning. */
const DECODING = {
  autoOrient: true,
  failOn: 'error',
  limitInputPixels: SERVER_LIMITS.photoPixels,
} as const;

function refuseAsUnreadable(): never {
  throw new Refusal({
    code: 'unsupported_media',
    message: 'A photo must be a whole JPEG, PNG or WebP image',
  });
}

/** The one kind that can be shrunk as it is decoded, and that has no metadata among its pixels. */
function isPlainJpeg({ format, isProgressive }: Metadata): boolean {
  return format === 'jpeg' && !isProgressive;
}

function checkPixels(metadata: Metadata): void {
  const { width, height } = metadata;
  const most = isPlainJpeg(metadata)
    ? SERVER_LIMITS.photoPixels
    : SERVER_LIMITS.unstreamablePhotoPixels;
  if (width * height > most || Math.max(width, height) > SERVER_LIMITS.photoEdge) {
    const message = `This kind of photo is at most ${most / 1e6} megapixels, and ${SERVER_LIMITS.photoEdge} px on a side`;
    throw new Refusal({ code: 'too_large', message });
  }
}

/** Orientation and location both live in the metadata, so a photo with none is upright and safe. */
async function readIfFitToKeep(path: string, metadata: Metadata): Promise<Buffer | undefined> {
  const { width, height, exif, xmp, iptc } = metadata;
  const small =
    Math.max(width, height) <= LIMITS.photoLongEdge && (await stat(path)).size <= MOST_BYTES_KEPT;
  if (!small || !isPlainJpeg(metadata) || (exif ?? xmp ?? iptc)) return undefined;
  // Cameras put second pictures and video clips, with a location of their own, after the end.
  const bytes = await readFile(path);
  return bytes.indexOf(END_OF_JPEG) === bytes.length - END_OF_JPEG.length ? bytes : undefined;
}

function jpegWithin(edge: number, image: string | Buffer, quality: number): Promise<Buffer> {
  return sharp(image, DECODING)
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .toBuffer()
    .catch(refuseAsUnreadable);
}

/**
 * Turns an uploaded file into what is stored: a JPEG, upright, within the long edge and without metadata.
 * A photo that already is all that keeps its bytes; making its thumbnail proves it whole.
 */
export async function developPhoto(path: string): Promise<PhotoFiles> {
  const contentType = (await fileTypeFromFile(path).catch(refuseAsUnreadable))?.mime ?? '';
  if (!CONTENT_TYPES.includes(contentType)) refuseAsUnreadable();
  const metadata = await sharp(path, { limitInputPixels: false })
    .metadata()
    .catch(refuseAsUnreadable);
  checkPixels(metadata);

  const photo =
    (await readIfFitToKeep(path, metadata)) ??
    (await reencoding(() => jpegWithin(LIMITS.photoLongEdge, path, 85)));
  return { photo, thumbnail: await thumbnailing(() => jpegWithin(THUMBNAIL_EDGE, photo, 72)) };
}

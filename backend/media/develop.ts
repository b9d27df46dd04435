import { readFile } from 'node:fs/promises';
import { fileTypeFromFile } from 'file-type';
import pLimit from 'p-limit';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { LIMITS, Refusal } from '@/domain';
import { SERVER_LIMITS } from '../limits';

const CONTENT_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const THUMBNAIL_EDGE = 480;

// Each picture is seen once, so libvips's cache would only hold memory and open files.
sharp.cache(false);

/** Many large pictures then need little more memory than one. */
const oneAtATime = pLimit(1);

export interface DevelopedPhoto {
  contentType: string;
  photo: Buffer;
  thumbnail: Buffer;
}

function refuseAsUnreadable(): never {
  throw new Refusal({
    code: 'unsupported_media',
    message: 'A photo must be a whole JPEG, PNG or WebP image',
  });
}

function checkPixels({ width, height, isProgressive, format }: Metadata): void {
  const most =
    isProgressive || format === 'webp'
      ? SERVER_LIMITS.unstreamablePhotoPixels
      : SERVER_LIMITS.photoPixels;
  if (width * height > most || Math.max(width, height) > SERVER_LIMITS.photoEdge) {
    const message = `This kind of photo is at most ${most / 1e6} megapixels, and ${SERVER_LIMITS.photoEdge} px on a side`;
    throw new Refusal({ code: 'too_large', message });
  }
}

/** Orientation and location both live in the metadata, so a photo with none is upright and safe. */
function isFitToKeep({ width, height, exif, xmp, iptc, comments, pages = 1 }: Metadata): boolean {
  return (
    Math.max(width, height) <= LIMITS.photoLongEdge &&
    pages === 1 &&
    !(exif ?? xmp ?? iptc ?? comments)
  );
}

function jpegWithin(edge: number, image: Sharp, quality: number): Promise<Buffer> {
  return image
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .toBuffer()
    .catch(refuseAsUnreadable);
}

/**
 * Turns an uploaded file into what is stored: upright, within the long edge and without metadata.
 * A photo that already is all that keeps its bytes; making its thumbnail proves it whole.
 */
export async function developPhoto(path: string): Promise<DevelopedPhoto> {
  const contentType = (await fileTypeFromFile(path).catch(refuseAsUnreadable))?.mime ?? '';
  if (!CONTENT_TYPES.includes(contentType)) refuseAsUnreadable();
  const metadata = await sharp(path, { limitInputPixels: false })
    .metadata()
    .catch(refuseAsUnreadable);
  checkPixels(metadata);

  return oneAtATime(async () => {
    const keep = isFitToKeep(metadata);
    // Some phones' cameras write JPEGs that decode whole, with a warning.
    const options = {
      autoOrient: true,
      failOn: 'error',
      limitInputPixels: SERVER_LIMITS.photoPixels,
    } as const;
    const photo = keep
      ? await readFile(path)
      : await jpegWithin(LIMITS.photoLongEdge, sharp(path, options), 85);
    const thumbnail = await jpegWithin(THUMBNAIL_EDGE, sharp(photo, options), 72);
    return { contentType: keep ? contentType : 'image/jpeg', photo, thumbnail };
  });
}

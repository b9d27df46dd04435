const PREFIX = '/api/media/';
const PHOTO_URL = /^\/api\/media\/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

export function photoUrlOf(mediaId: string): string {
  return PREFIX + mediaId;
}

export function isPhotoUrl(url: string): boolean {
  return PHOTO_URL.test(url);
}

export function mediaIdOf(photoUrl: string): string {
  return photoUrl.slice(PREFIX.length);
}

import { countOf, LIMITS } from '@/domain';
import type { Device, PickedPhoto } from './device/device';
import { newId } from './services';

export const NO_ROOM = `There is room for ${LIMITS.photosPerRecord} photos. Remove one to add another`;

/**
 * Stores as many of the picked pictures as there is room for, one at a time so that nine need no
 * more memory than one. Returns what to say about any that were left out.
 */
export async function keepPhotos(
  device: Device,
  picked: PickedPhoto[],
  room: number,
  onKept: (name: string) => Promise<void> | void,
): Promise<string | null> {
  let kept = 0;
  let unreadable = 0;
  for (const shrink of picked) {
    if (kept === room) break;
    const jpeg = await shrink().catch(() => null);
    if (!jpeg) {
      unreadable += 1;
      continue;
    }
    const name = `${newId(device)}.jpg`;
    await device.store.writePhoto(name, jpeg).catch((cause: unknown) => {
      throw new Error('This device could not store the photo. Free some space on it', { cause });
    });
    await onKept(name);
    kept += 1;
  }

  const surplus = picked.length - kept - unreadable;
  const remarks = [
    unreadable > 0 && `${countOf(unreadable, 'file')} could not be read as a photo`,
    surplus > 0 && `There is room for ${LIMITS.photosPerRecord} photos, so ${surplus} did not fit`,
  ];
  return remarks.filter(Boolean).join('. ') || null;
}

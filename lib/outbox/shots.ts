import { type Instant, LIMITS, PHOTO_LABELS, type PhotoLabel } from '@/domain';
import { now } from '../clock';
import type { Device, PickedPhoto } from '../device/device';
import { keepPhotos, NO_ROOM } from '../photos';
import { hasPhoto, isEditable, type LocalRecord, type Shot } from './local-record';
import type { Logbook } from './logbook';

interface Kit {
  device: Device;
  logbook: Logbook;
}

/** The shots that a gate-in suggests and this one does not have yet. */
export function missingShots({ type, photos }: LocalRecord): PhotoLabel[] {
  if (type !== 'gate_in') return [];
  return PHOTO_LABELS.filter(
    (label) => label !== 'other' && !photos.some((photo) => photo.label === label),
  );
}

function roomFor(record: LocalRecord, shot: Shot): number {
  return shot.replaces ? 1 : LIMITS.photosPerRecord - record.photos.length;
}

function withPhoto(record: LocalRecord, name: string, shot: Shot, time: Instant): LocalRecord {
  const { source, label = null, replaces } = shot;
  const photo = { name, label, source, url: null };
  return {
    ...record,
    occurredAt: record.occurredAt ?? time,
    photos: replaces
      ? record.photos.map((old) => (old.name === replaces ? photo : old))
      : [...record.photos, photo],
    marks: record.marks.map((mark) =>
      mark.photoName === replaces ? { ...mark, photoName: name } : mark,
    ),
  };
}

async function keep(
  { device, logbook }: Kit,
  record: LocalRecord,
  shot: Shot,
  pick: () => Promise<PickedPhoto[]>,
  time: Instant,
): Promise<string | null> {
  try {
    return await keepPhotos(device, await pick(), roomFor(record, shot), async (name) => {
      const stored = await logbook.update(record.id, (draft) =>
        isEditable(draft) ? withPhoto(draft, name, shot, time) : draft,
      );
      if (hasPhoto(stored, name)) return;
      await device.store.removePhoto(name);
      throw new Error('The record was saved or discarded before this photo was ready');
    });
  } finally {
    // Left set, it would claim the next interrupted shot, which may be of another container.
    await logbook.update(record.id, (stored) => ({ ...stored, shot: null }));
  }
}

/**
 * Opens the camera or the gallery and adds the result to the record, whose time becomes `time` if
 * it has none yet. Returns what to say about pictures that were left out.
 */
export async function takeShot(
  kit: Kit,
  record: LocalRecord,
  shot: Shot,
  time: Instant,
): Promise<string | null> {
  const room = roomFor(record, shot);
  if (room <= 0) return NO_ROOM;
  await kit.logbook.enter(record, (stored) => ({ ...stored, shot }));
  const most = shot.label ? 1 : room;
  return keep(kit, record, shot, () => kit.device.camera.pick(shot.source, most), time);
}

/** Finishes the shot that Android interrupted by killing the app, and returns its record. */
export async function recoverShot(kit: Kit): Promise<LocalRecord | undefined> {
  const interrupted = (await kit.logbook.list()).find(({ shot }) => shot);
  if (!interrupted?.shot) return undefined;
  const picked = (await kit.device.camera.recoverPicked?.().catch(console.warn)) ?? [];
  await keep(kit, interrupted, interrupted.shot, async () => picked, now());
  return picked.length > 0 ? interrupted : undefined;
}

export async function removePhoto(
  { logbook }: Kit,
  record: LocalRecord,
  name: string,
): Promise<void> {
  await logbook.enter(record, (stored) => ({
    ...stored,
    photos: stored.photos.filter((photo) => photo.name !== name),
    marks: stored.marks.map((mark) =>
      mark.photoName === name ? { ...mark, photoName: null } : mark,
    ),
  }));
}

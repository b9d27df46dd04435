import { LIMITS } from '../limits';
import { type FormReading, readChoice, readForm, type Reading } from '../reading';
import { Refusal } from '../refusal';
import { oneLine, readOptionalText, readText } from '../text';
import type { Instant } from '../time';
import {
  type Condition,
  CONTAINER_FACES,
  DAMAGE_KINDS,
  type DamageMark,
  type MilestoneType,
  type Photo,
  type RecordFacts,
} from './milestone';

const MOST_MARKS = CONTAINER_FACES.length * DAMAGE_KINDS.length;

/** A record as a device sends it. The device makes the id, so that sending twice is safe. */
export interface RecordForm {
  id: string;
  type: MilestoneType;
  occurredAt: Instant;
  photoUrls: string[];
  /** One entry for each of `photoUrls`, in the same order. */
  photoDetails?: Partial<Pick<Photo, 'label' | 'source'>>[];
  description?: string | null;
  condition?: Condition | null;
  marks?: DamageMark[];
  sealNo?: string | null;
  truckPlate?: string | null;
  yardSlot?: string | null;
}

export interface RecordContent extends RecordFacts {
  photoUrls: string[];
  marks: DamageMark[];
}

/** The SHA-256 of each photo that the person acting uploaded, by its address. */
export type OwnUploads = ReadonlyMap<string, string>;

/** A seal number, a truck plate or a yard slot. */
export function readTag(typed: string | null | undefined): Reading<string | null> {
  return readOptionalText(oneLine(typed ?? '').toUpperCase(), LIMITS.tagLength);
}

export function readPhotoUrls(photoUrls: string[]): Reading<string[]> {
  if (photoUrls.length > LIMITS.photosPerRecord) {
    return { problem: `Use at most ${LIMITS.photosPerRecord} photos` };
  }
  return new Set(photoUrls).size < photoUrls.length
    ? { problem: 'The same photo is listed twice' }
    : { value: photoUrls };
}

function readCondition({ type, condition }: RecordForm): Reading<Condition | null> {
  if (type === 'gate_in') return readChoice(condition, 'Choose the condition');
  return condition ? { problem: 'Only a gate-in has a condition' } : { value: null };
}

function readMarks({ marks = [], condition, photoUrls }: RecordForm): Reading<DamageMark[]> {
  if (marks.length > 0 && condition !== 'damaged') {
    return { problem: 'Only a damaged container has damage marks' };
  }
  if (marks.length > MOST_MARKS) return { problem: `Use at most ${MOST_MARKS} damage marks` };
  return marks.some(({ photoIndex }) => photoIndex !== null && !photoUrls[photoIndex])
    ? { problem: 'A damage mark points to a photo that is not in the record' }
    : { value: marks };
}

/** Checks all that does not depend on the order. Before upload, any photo names will do. */
export function readRecordForm(form: RecordForm): FormReading<RecordContent> {
  return readForm<RecordContent>({
    occurredAt: { value: form.occurredAt },
    photoUrls:
      form.photoUrls.length > 0
        ? readPhotoUrls(form.photoUrls)
        : { problem: 'Add at least one photo' },
    condition: readCondition(form),
    marks: readMarks(form),
    description: readText(form.description),
    sealNo: readTag(form.sealNo),
    truckPlate: readTag(form.truckPlate),
    yardSlot: readTag(form.yardSlot),
  });
}

export function ownPhotos(
  { photoUrls, photoDetails = [] }: Pick<RecordForm, 'photoUrls' | 'photoDetails'>,
  uploads: OwnUploads,
): Photo[] {
  return photoUrls.map((url, index) => {
    const sha256 = uploads.get(url);
    if (!sha256) {
      const message = `Photo ${index + 1} is not among your uploads`;
      throw new Refusal({ code: 'photo_missing', message, fields: { photoUrls: message } });
    }
    const { label = null, source = null } = photoDetails[index] ?? {};
    return { url, sha256, label, source };
  });
}

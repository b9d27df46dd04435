import type { Instant } from '../time';

export const MILESTONE_TYPES = [
  'station_pickup',
  'gate_in',
  'gate_out',
  'station_delivery',
  'truck_load',
  'truck_setdown',
] as const;
export type MilestoneType = (typeof MILESTONE_TYPES)[number];

export const CONDITIONS = ['good', 'damaged', 'dirty'] as const;
export type Condition = (typeof CONDITIONS)[number];

export const PHOTO_LABELS = ['doors', 'left', 'right', 'front', 'seal', 'damage', 'other'] as const;
export type PhotoLabel = (typeof PHOTO_LABELS)[number];

export const PHOTO_SOURCES = ['camera', 'gallery'] as const;
export type PhotoSource = (typeof PHOTO_SOURCES)[number];

export const CONTAINER_FACES = ['doors', 'front', 'left', 'right', 'roof', 'floor'] as const;
export type ContainerFace = (typeof CONTAINER_FACES)[number];

export const DAMAGE_KINDS = [
  'dent',
  'hole',
  'crack',
  'bent',
  'rust',
  'missing_part',
  'other',
] as const;
export type DamageKind = (typeof DAMAGE_KINDS)[number];

export interface DamageMark {
  face: ContainerFace;
  kind: DamageKind;
  /** The place in the record's photos of the one that shows it. */
  photoIndex: number | null;
}

export interface Photo {
  url: string;
  /** Of the stored file, so that anyone who downloads it can check it. */
  sha256: string;
  label: PhotoLabel | null;
  source: PhotoSource | null;
}

/** The parts of a record that a manager can correct. */
export interface RecordFacts {
  occurredAt: Instant;
  condition: Condition | null;
  description: string;
  sealNo: string | null;
  truckPlate: string | null;
  yardSlot: string | null;
}

export type Fact = keyof RecordFacts;
export const FACTS: Fact[] = [
  'occurredAt',
  'condition',
  'description',
  'sealNo',
  'truckPlate',
  'yardSlot',
];

/** Who touched a record after it was made, when and why. */
export interface Endorsement {
  byId: string;
  byName: string;
  at: Instant;
  reason: string;
}

export interface Correction extends Endorsement {
  before: Partial<RecordFacts>;
  after: Partial<RecordFacts>;
}

export interface Milestone extends RecordFacts {
  id: string;
  orderId: string;
  type: MilestoneType;
  receivedAt: Instant;
  recordedBy: string;
  /** The name at the time: renaming an account does not rewrite evidence. */
  recordedByName: string;
  photoUrls: string[];
  photos: Photo[];
  marks: DamageMark[];
  corrections: Correction[];
  setAside: Endorsement | null;
}

/** The record as its author sent it, before any correction. */
export function asFirstRecorded(milestone: Milestone): Milestone {
  return milestone.corrections.reduceRight<Milestone>(
    (record, correction) => ({ ...record, ...correction.before }),
    { ...milestone, corrections: [], setAside: null },
  );
}

export function thumbnailOf(photoUrl: string): string {
  return `${photoUrl}/thumbnail`;
}

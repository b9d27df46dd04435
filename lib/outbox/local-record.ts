import type {
  Condition,
  ContainerFace,
  DamageKind,
  Instant,
  MilestoneType,
  OrderSummary,
  PhotoLabel,
  PhotoSource,
  RecordForm,
} from '@/domain';

export interface LocalPhoto {
  /** Its name in the device's store. Never a path, since paths change when the app is updated. */
  name: string;
  label: PhotoLabel | null;
  source: PhotoSource;
  /** Set once it has been uploaded. */
  url: string | null;
}

export interface LocalMark {
  face: ContainerFace;
  kind: DamageKind;
  photoName: string | null;
}

/** What a picture that is being taken or chosen is for. */
export interface Shot {
  source: PhotoSource;
  label?: PhotoLabel | null;
  /** The name of the photo that it retakes. */
  replaces?: string;
}

/**
 * - `draft`: being filled in.
 * - `waiting`: saved, and sent as soon as that is possible.
 * - `failed`: its retries are spent.
 * - `refused`: the server will not take it as it is.
 */
export type RecordState = 'draft' | 'waiting' | 'failed' | 'refused';

/**
 * A milestone record on the device, from its first field until the server confirms it. This is a
 * stored format: a change to it needs a migration in both stores.
 */
export interface LocalRecord {
  id: string;
  type: MilestoneType;
  /** Enough to name the order for someone who can no longer open it. */
  order: Pick<OrderSummary, 'id' | 'reference' | 'containerNo' | 'containerType'>;
  state: RecordState;
  /** Why it has not gone yet. */
  note: string | null;
  failures: number;
  /** Set when it is to go to the manager as a set-aside record, to the reason why. */
  handInReason: string | null;
  /** Set while the camera or the gallery is open, in case the app is killed meanwhile. */
  shot: Shot | null;

  /** Null stands for now, until the first photo fixes it. */
  occurredAt: Instant | null;
  photos: LocalPhoto[];
  condition: Condition | null;
  marks: LocalMark[];
  description: string;
  sealNo: string;
  truckPlate: string;
  yardSlot: string;
}

export function blankRecord(
  id: string,
  order: LocalRecord['order'],
  type: MilestoneType,
): LocalRecord {
  const { reference, containerNo, containerType } = order;
  return {
    id,
    type,
    order: { id: order.id, reference, containerNo, containerType },
    state: 'draft',
    note: null,
    failures: 0,
    handInReason: null,
    shot: null,
    occurredAt: null,
    photos: [],
    condition: null,
    marks: [],
    description: '',
    sealNo: '',
    truckPlate: '',
    yardSlot: '',
  };
}

/** A record that is waiting or has failed may have reached the server, so it must stay as it is. */
export function isEditable({ state }: LocalRecord): boolean {
  return state === 'draft' || state === 'refused';
}

export function hasPhoto(record: LocalRecord | undefined, name: string): boolean {
  return record?.photos.some((photo) => photo.name === name) ?? false;
}

/** The record as the server takes it. A photo that is not uploaded yet goes by its local name. */
export function formOf(record: LocalRecord, now: Instant): RecordForm {
  const { id, type, photos, condition, description, sealNo, truckPlate, yardSlot } = record;
  // The draft keeps its marks while another condition is chosen, in case that was a wrong tap.
  const marks = (condition === 'damaged' ? record.marks : []).map(({ face, kind, photoName }) => {
    const place = photos.findIndex(({ name }) => name === photoName);
    return { face, kind, photoIndex: place < 0 ? null : place };
  });
  return {
    id,
    type,
    occurredAt: record.occurredAt ?? now,
    photoUrls: photos.map(({ url, name }) => url ?? name),
    photoDetails: photos.map(({ label, source }) => ({ label, source })),
    condition,
    marks,
    description,
    sealNo,
    truckPlate,
    yardSlot,
  };
}

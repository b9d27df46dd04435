import type { OrderNotification, PhotoSource } from '@/domain';

export type Unsubscribe = () => void;

export interface TokenVault {
  read: () => Promise<string | null>;
  write: (token: string | null) => Promise<void>;
  /** Another browser tab has signed in or out. */
  onChange?: (listener: () => void) => Unsubscribe;
}

/** Text documents in named folders, and JPEG files, all of which outlive the app. */
export interface LocalStore {
  read: (folder: string, id: string) => Promise<string | undefined>;
  list: (folder: string) => Promise<string[]>;
  /** Reads and rewrites a document in one step. Undefined stands for no document, both ways. */
  update: (
    folder: string,
    id: string,
    rewrite: (text: string | undefined) => string | undefined,
  ) => Promise<void>;
  writePhoto: (name: string, jpeg: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** The photo as a part for a form. Rejects if there is none by that name. */
  openPhoto: (name: string) => Promise<Blob>;
  /** An address that an image can show. It is good for this run only, so it is never stored. */
  photoUri: (name: string) => Promise<string>;
  removePhoto: (name: string) => Promise<void>;
}

/** Decodes a chosen picture, and gives it back as an upright JPEG within the long edge. */
export type PickedPhoto = () => Promise<Uint8Array<ArrayBuffer>>;

export interface Camera {
  /** Asks if need be. */
  isAllowed: () => Promise<boolean>;
  /** May return more than `most`, where the picker cannot be held to it. */
  pick: (source: PhotoSource, most: number) => Promise<PickedPhoto[]>;
  /** What the picker returned after Android had killed the app behind it. */
  recoverPicked?: () => Promise<PickedPhoto[]>;
}

export type AlertPermission = 'granted' | 'askable' | 'denied';

/** The system's own notifications. */
export interface Alerts {
  permission: () => Promise<AlertPermission>;
  requestPermission: () => Promise<void>;
  show: (notification: OrderNotification) => Promise<void>;
  onOpen: (listener: (orderId: string) => void) => Unsubscribe;
  dismissAll: () => Promise<void>;
}

export type Haptic = 'selection' | 'commit' | 'success' | 'error';

/** All that differs between a phone and a browser. What only one of them has is optional. */
export interface Device {
  tokens: TokenVault;
  store: LocalStore;
  camera: Camera;
  alerts: Alerts;
  randomBytes: (count: number) => Uint8Array;
  haptic: (kind: Haptic) => void;
  onNetworkChange: (listener: (connected: boolean) => void) => Unsubscribe;
  print: (html: string) => Promise<void>;
  sharePdf?: (html: string, name: string) => Promise<void>;
  openSettings?: () => Promise<void>;
  /** Has the system run the work now and then while the app is closed. Call it as the app loads. */
  runInBackground?: (work: () => Promise<void>) => void;
  /** Keys pressed outside fields and dialogs. The listener says whether it used the key. */
  onKey?: (listener: (key: string) => boolean) => Unsubscribe;
}

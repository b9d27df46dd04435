import { createStore } from 'zustand/vanilla';
import { MILESTONE_TYPES } from '@/domain';
import type { LocalStore } from '../device/device';
import { hasPhoto, isEditable, type LocalRecord } from './local-record';

export type Rewrite = (record: LocalRecord) => LocalRecord;

function parse(text: string): LocalRecord {
  return JSON.parse(text) as LocalRecord;
}

/** By the milestones' own order, which a wrong clock cannot upset. */
function inSequence(records: LocalRecord[]): LocalRecord[] {
  return records.sort((a, b) => MILESTONE_TYPES.indexOf(a.type) - MILESTONE_TYPES.indexOf(b.type));
}

/**
 * One person's drafts and unsent records. The device's store is the truth, which another tab or the
 * background task may change too; `mirror` is a copy of it for the screens.
 */
export class Logbook {
  readonly mirror = createStore<{ records: LocalRecord[] }>(() => ({ records: [] }));
  readonly store: LocalStore;
  private readonly folder: string;
  private writesBegun = 0;
  private writesEnded = 0;

  constructor(store: LocalStore, ownerId: string) {
    this.store = store;
    this.folder = `records/${ownerId}`;
  }

  async list(): Promise<LocalRecord[]> {
    const ended = this.writesEnded;
    const records = inSequence((await this.store.list(this.folder)).map(parse));
    // While a write is under way the mirror is ahead of the store, and that write will refresh it.
    if (this.writesBegun === ended) this.mirror.setState({ records });
    return records;
  }

  /** Rewrites a record, unless it has gone meanwhile, and returns what is now stored. */
  async update(id: string, rewrite: Rewrite): Promise<LocalRecord | undefined> {
    return this.write(id, (record) => record && rewrite(record));
  }

  /**
   * The same for a form, whose first entry stores the blank that it started from. The mirror shows
   * the entry at once, as a text field needs. A record that is on its way is never changed.
   */
  async enter(shown: LocalRecord, rewrite: Rewrite): Promise<LocalRecord | undefined> {
    // One with photos was stored once, so if it is gone it was sent or discarded, and stays gone.
    const blank = shown.photos.length === 0 ? shown : undefined;
    const { records } = this.mirror.getState();
    const added = blank && !records.some(({ id }) => id === blank.id) ? [blank] : [];
    const apply: Rewrite = (record) =>
      record.id === shown.id && isEditable(record) ? rewrite(record) : record;
    this.mirror.setState({ records: [...records, ...added].map(apply) });
    return this.write(shown.id, (record = blank) => record && apply(record));
  }

  async remove(record: LocalRecord): Promise<void> {
    await this.write(record.id, () => undefined);
  }

  /** A photo's file is deleted only after the stored record no longer names it. */
  private async write(
    id: string,
    rewrite: (record?: LocalRecord) => LocalRecord | undefined,
  ): Promise<LocalRecord | undefined> {
    let before: LocalRecord | undefined;
    let after: LocalRecord | undefined;
    this.writesBegun += 1;
    try {
      await this.store.update(this.folder, id, (text) => {
        before = text === undefined ? undefined : parse(text);
        after = rewrite(before);
        return after && JSON.stringify(after);
      });
    } finally {
      this.writesEnded += 1;
      // What follows a write must not make one that succeeded look as if it had failed.
      await this.list().catch(console.warn);
    }
    for (const { name } of before?.photos ?? []) {
      if (!hasPhoto(after, name)) await this.store.removePhoto(name).catch(console.warn);
    }
    return after;
  }
}

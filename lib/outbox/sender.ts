import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { invalid, Refusal } from '@/domain';
import { isPassing, isRefusal, messageOf, NoAnswer } from '../api';
import { now } from '../clock';
import type { Courier } from './courier';
import { formOf, isEditable, type LocalRecord } from './local-record';
import type { Logbook, Rewrite } from './logbook';

/** The pause before each retry. When they are spent, the record is marked failed. */
const RETRY_DELAYS = [1_000, 3_000, 9_000];

/** More would share a weak signal until all of them timed out. With two, one that hangs stops nothing. */
const UPLOADS_AT_ONCE = 2;

type Sleep = (milliseconds: number) => Promise<void>;

const realSleep: Sleep = (milliseconds) =>
  new Promise((resolve) => setTimeout(resolve, milliseconds));

function noteOf(error: unknown): string {
  if (error instanceof NoAnswer) return 'The connection broke off';
  return isRefusal(error, 'forbidden')
    ? 'The job was taken back before this record arrived'
    : messageOf(error);
}

function afterFailure(record: LocalRecord, error: unknown): LocalRecord {
  const failures = record.failures + 1;
  // The server drops uploads that stay unattached, so those go up again from the local files.
  const dropped = isRefusal(error, 'photo_missing');
  return {
    ...record,
    failures,
    state: failures > RETRY_DELAYS.length ? 'failed' : 'waiting',
    note: noteOf(error),
    photos: dropped ? record.photos.map((photo) => ({ ...photo, url: null })) : record.photos,
  };
}

function afterRefusal(record: LocalRecord, error: unknown): LocalRecord {
  const state = isRefusal(error, 'awaiting_earlier') ? 'waiting' : 'refused';
  return { ...record, state, note: noteOf(error), handInReason: null };
}

/**
 * Sends a logbook's waiting records: each order's in sequence, and every order on its own, so that
 * one that is stuck holds up no other. A record leaves the logbook only when the server confirms it.
 */
export class Sender {
  /** The names of the photos that are going up right now. */
  readonly uploading = createStore<{ names: string[] }>(() => ({ names: [] }));
  private readonly runs = new Map<string, Promise<void>>();
  private readonly due = new Set<string>();
  private readonly inTurn = pLimit(UPLOADS_AT_ONCE);
  /** Records whose photos the server dropped. Sending those again earns no retries, or it could go on for ever. */
  private readonly resent = new Set<string>();
  private paused = false;

  constructor(
    private readonly logbook: Logbook,
    private readonly courier: Courier,
    private readonly sleep: Sleep = realSleep,
  ) {}

  pause(): void {
    this.paused = true;
  }

  resume(): void {
    this.paused = false;
  }

  /** Queues a record with all of its retries. Resolves once that is stored, not once it is sent. */
  async submit(recordId: string, finish: Rewrite): Promise<void> {
    const queued = await this.logbook.update(recordId, (record) => ({
      ...(isEditable(record) ? finish(record) : record),
      state: 'waiting',
      note: null,
      failures: 0,
    }));
    if (!queued) throw new Error('This record is no longer on this device');
    this.flush().catch(console.warn);
  }

  /** Resolves when nothing more can be sent for now. */
  async flush(): Promise<void> {
    const waiting = (await this.logbook.list()).filter(({ state }) => state === 'waiting');
    const orderIds = new Set(waiting.map(({ order }) => order.id));
    const runs = Array.from(orderIds, (orderId) => this.runOrder(orderId));
    // The system suspends a background task that has returned, so one failure waits for the rest.
    await Promise.all(runs).finally(() => Promise.allSettled(runs));
  }

  /** A flush that comes during a run earns one more, as the signal may have returned meanwhile. */
  private runOrder(orderId: string): Promise<void> {
    this.due.add(orderId);
    const run = this.runs.get(orderId) ?? this.sendWhileDue(orderId);
    this.runs.set(orderId, run);
    return run;
  }

  private async sendWhileDue(orderId: string): Promise<void> {
    try {
      while (this.due.delete(orderId)) {
        const records = await this.logbook.list();
        const next = records.find(({ order, state }) => order.id === orderId && state !== 'draft');
        if (this.paused || next?.state !== 'waiting') continue;
        const goOn = await this.deliver(next).then(
          () => true,
          (error: unknown) => this.recover(next, error),
        );
        if (goOn) this.due.add(orderId);
      }
    } finally {
      this.runs.delete(orderId);
    }
  }

  private async deliver(record: LocalRecord): Promise<void> {
    const unsent = record.photos.find(({ url }) => url === null);
    if (unsent) return this.inTurn(() => this.upload(record, unsent.name));

    const form = formOf(record, now());
    const reason = record.handInReason;
    await (reason
      ? this.courier.handIn(record.order.id, { ...form, reason })
      : this.courier.record(record.order.id, form));
    await this.logbook.remove(record);
  }

  private async upload(record: LocalRecord, name: string): Promise<void> {
    if (this.paused) return;
    const file = await this.logbook.store.openPhoto(name).catch(() => {
      const number = record.photos.findIndex((photo) => photo.name === name) + 1;
      throw new Refusal(
        invalid({ photoUrls: `Photo ${number} could not be read from this device` }),
      );
    });
    this.uploading.setState(({ names }) => ({ names: [...names, name] }));
    try {
      const url = await this.courier.upload(file);
      // Another tab may have got there first, and both must go on to send the same record.
      await this.logbook.update(record.id, (stored) => ({
        ...stored,
        note: stored.state === 'waiting' ? null : stored.note,
        failures: this.resent.has(record.id) ? stored.failures : 0,
        photos: stored.photos.map((photo) =>
          photo.name === name ? { ...photo, url: photo.url ?? url } : photo,
        ),
      }));
    } finally {
      this.uploading.setState(({ names }) => ({ names: names.filter((other) => other !== name) }));
    }
  }

  /** Notes what went wrong, and says whether to try again in this run. */
  private async recover(sent: LocalRecord, error: unknown): Promise<boolean> {
    if (isRefusal(error, 'unauthenticated')) return false;
    const dropped = isRefusal(error, 'photo_missing');
    if (dropped) this.resent.add(sent.id);
    // Only a failure with the server in reach spends a retry.
    if (isPassing(error) && !(await this.courier.isReachable())) return false;

    const retrying = dropped || isPassing(error);
    let outdated = true;
    await this.logbook.update(sent.id, (stored) => {
      // Another sender may have taken the record further, and this answer must not undo that.
      outdated = JSON.stringify(stored) !== JSON.stringify(sent);
      return outdated ? stored : (retrying ? afterFailure : afterRefusal)(stored, error);
    });
    if (outdated) return true;
    const delay = retrying && RETRY_DELAYS[sent.failures];
    if (delay) await this.sleep(delay);
    return Boolean(delay);
  }
}

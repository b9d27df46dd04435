/** A shift in miniature: one device, the yard's real rules, and every await in the test's hands. */
import { randomBytes, randomUUID } from 'node:crypto';
import { setImmediate as settled } from 'node:timers/promises';
import { recordMilestone, Refusal } from '@/domain';
import { NoAnswer } from '@/lib/api';
import { blankRecord } from '@/lib/outbox/local-record';
import { Logbook } from '@/lib/outbox/logbook';
import { Sender } from '@/lib/outbox/sender';
import { takeShot } from '@/lib/outbox/shots';
import { assigned, by, NOW, stacker, trucker } from '../../domain/story';

/** The driver's records: which order, which milestone and how many photos. */
const PLAN = [
  ['storage_deliver', 'gate_in', 3],
  ['pickup_distribute', 'gate_in', 2],
  ['storage_deliver', 'gate_out', 1],
  ['empty_storage', 'gate_in', 1],
] as const;

class DiskError extends Error {}

function allowDiskError(error: unknown) {
  if (!(error instanceof DiskError || error.cause instanceof DiskError)) throw error;
}

export class Shift {
  readonly orders = new Map();
  readonly documents = new Map<string, string>();
  /** A photo is a line of text here, different for each. */
  readonly files = new Map<string, string>();
  readonly uploads = new Map<string, string>();
  readonly jobs = [];
  private readonly senders = { app: null, second: null };
  private pending = [];
  private online = true;
  private tokenGood = true;

  constructor() {
    const byService = {};
    for (const [service, type, count] of PLAN) {
      const order = (byService[service] ??= assigned(service));
      this.orders.set(order.id, order);
      const photos = Array.from({ length: count }, (_, index) => `${service} ${type} ${index}`);
      this.jobs.push({ id: randomUUID(), order, type, photos, saved: false });
    }
    this.restart('app');
    this.restart('second');
  }

  /** Kills a sender wherever it is. A request that has left it still reaches the server. */
  restart(name: 'app' | 'second') {
    if (this.senders[name]) this.senders[name].killed = true;
    const run = { killed: false };
    const on =
      (kind: string, effect) =>
      (...values) =>
        new Promise((resolve, reject) =>
          this.pending.push({ run, kind, effect: () => effect(...values), resolve, reject }),
        );
    const store = {
      list: on('disk', () => [...this.documents.values()]),
      update: on('disk', (_, id, rewrite) => {
        const text = rewrite(this.documents.get(id));
        return text ? this.documents.set(id, text) : this.documents.delete(id);
      }),
      writePhoto: on('disk', (photoName, photo) => this.files.set(photoName, photo)),
      openPhoto: on('disk', (photoName) => {
        if (!this.files.has(photoName)) throw new DiskError();
        return this.files.get(photoName);
      }),
      removePhoto: on('disk', (photoName) => this.files.delete(photoName)),
    };
    const health = on('health', () => true);
    const courier = {
      upload: on('call', (photo) => {
        const url = `/api/media/${randomUUID()}`;
        this.uploads.set(url, photo);
        return url;
      }),
      record: on('call', (orderId, form) => this.receive(stacker, orderId, form, this.uploads)),
      isReachable: () => health().catch(() => false),
    };
    const logbook = new Logbook(store, stacker.id);
    const sender = new Sender(
      logbook,
      courier,
      on('pause', () => {}),
    );
    this.senders[name] = Object.assign(run, { logbook, sender });
    this.flush(name);
    if (name === 'app') void this.work(logbook, sender);
  }

  flush(name: 'app' | 'second') {
    this.senders[name].sender.flush().catch(allowDiskError);
  }

  /** The driver makes each record in turn, going on from whatever draft is there. */
  private async work(logbook: Logbook, sender: Sender) {
    for (const job of this.jobs) {
      while (!job.saved) await this.capture(job, logbook, sender).catch(allowDiskError);
    }
  }

  private async capture(job, logbook: Logbook, sender: Sender) {
    const found = (await logbook.list()).find(({ id }) => id === job.id);
    const draft = found ?? blankRecord(job.id, job.order, job.type);
    if (draft.state === 'draft' && this.received(job).length === 0) {
      const pick = async () =>
        job.photos.slice(draft.photos.length).map((photo) => async () => photo);
      const device = { store: logbook.store, camera: { pick }, randomBytes };
      await takeShot({ device, logbook }, draft, { source: 'camera' }, NOW);
      const condition = job.type === 'gate_in' ? 'damaged' : null;
      await sender.submit(job.id, (stored) => ({ ...stored, condition }));
    }
    job.saved = true;
  }

  private receive(author, orderId: string, form, uploads) {
    const { order } = recordMilestone(this.orders.get(orderId), by(author), form, uploads);
    this.orders.set(orderId, order);
  }

  received(job) {
    return this.orders.get(job.order.id).milestones.filter(({ type }) => type === job.type);
  }

  stored() {
    return [...this.documents.values()].map((text) => JSON.parse(text));
  }

  pickupArrives() {
    const { id } = this.jobs[1].order;
    const form = { id, type: 'station_pickup', occurredAt: NOW, photoUrls: ['pickup'] };
    this.receive(trucker, id, form, new Map([['pickup', 'pickup']]));
  }

  purgeUploads() {
    const attached = this.jobs.flatMap((job) => this.received(job)).flatMap(({ photos }) => photos);
    for (const url of this.uploads.keys())
      if (!attached.some((photo) => photo.url === url)) this.uploads.delete(url);
  }

  setSignal(online: boolean) {
    this.online = online;
  }

  setToken(good: boolean) {
    this.tokenGood = good;
  }

  pressRetry() {
    for (const { id, state } of this.stored())
      if (state === 'failed' || state === 'refused')
        this.senders.app.sender.submit(id, (stored) => stored).catch(allowDiskError);
  }

  private outcomeOf({ kind, effect }, mishap?: string) {
    if (kind === 'disk' && mishap === 'disk error') throw new DiskError();
    if (kind !== 'call' && kind !== 'health') return effect();
    if (!this.online || mishap === 'dropped') throw new NoAnswer();
    if (mishap === '5xx') throw new Error('The server had a problem');
    if (kind === 'call' && !this.tokenGood) throw new Refusal({ code: 'unauthenticated' });
    const answer = effect();
    if (mishap === 'answer lost') throw new NoAnswer();
    if (mishap === 'late 5xx') throw new Error('The proxy gave up waiting');
    return answer;
  }

  /** Moves one wait on. Its effect and its answer are two steps, so anything can come between. */
  async step(choice = 0, mishap?: string) {
    // Both real stores answer in the order in which they were asked.
    const ready = this.pending.filter(
      (wait) =>
        wait.kind !== 'disk' ||
        wait === this.pending.find(({ kind, run }) => kind === 'disk' && run === wait.run),
    );
    const wait = ready[choice % ready.length];
    if (!wait) return;
    if (!wait.answer && !(wait.run.killed && wait.kind === 'disk')) {
      try {
        wait.answer = wait.resolve.bind(null, this.outcomeOf(wait, mishap));
      } catch (error) {
        wait.answer = wait.reject.bind(null, error);
      }
      return;
    }
    this.pending = this.pending.filter((other) => other !== wait);
    if (!wait.run.killed) wait.answer();
    await settled();
  }

  async runToRest() {
    await settled();
    for (let steps = 0; this.pending.length > 0; steps += 1) {
      if (steps > 10_000) throw new Error('The outbox never comes to rest');
      await this.step();
    }
  }
}

import { randomUUID } from 'node:crypto';
import { createApi } from '@/lib/api';
import { now } from '@/lib/clock';
import { createOutboxClient } from '@/lib/outbox/courier';
import { blankRecord } from '@/lib/outbox/local-record';
import { Logbook } from '@/lib/outbox/logbook';
import { Sender } from '@/lib/outbox/sender';
import { takeShot } from '@/lib/outbox/shots';
import type { Caller } from '../../support/caller';
import { plainPhoto } from '../../support/photos';
import { testDevice } from './device';
import { phoneStore } from './phone-store';
import { Database } from './sqlite';

export const newDevice = (token?: string) => testDevice(phoneStore(new Database()), token);

/** What the network can do to a call. `pass` lets it reach the server. */
export const noSignal = () => Promise.reject(new TypeError('Network request failed'));
export const lostAnswer = (pass) => pass().then(noSignal);
export const badGateway = async () => new Response('<h1>Bad gateway</h1>', { status: 502 });

/**
 * A person's outbox, calling the real server. Calls are named by the last part of their path, and
 * one goes wrong when `faults` has an entry by that name, or `all`.
 */
export function outboxOf(person: Caller, device = newDevice(person.token)) {
  const calls: string[] = [];
  const pauses: number[] = [];
  const faults: Record<string, (pass: () => Promise<Response>) => Promise<Response>> = {};
  const services = {
    apiUrl: `${person.origin}/api`,
    device,
    fetch: (url: string, init) => {
      const name = url.split('/').at(-1);
      calls.push(name);
      const pass = () => fetch(url, init);
      return (faults.all ?? faults[name] ?? pass)(pass);
    },
  };
  const logbook = new Logbook(device.store, person.id);
  const courier = createOutboxClient(createApi(services, { token: person.token }));
  const sender = new Sender(logbook, courier, async (pause) => void pauses.push(pause));
  const stored = async (id: string) => (await logbook.list()).find((record) => record.id === id);

  async function draft(order, type = 'gate_in', { photos = 1, ...facts } = {}) {
    const blank = blankRecord(randomUUID(), order, type);
    device.roll = Array(photos).fill(await plainPhoto());
    await takeShot({ device, logbook }, blank, { source: 'gallery' }, now());
    const condition = type === 'gate_in' ? 'good' : null;
    return logbook.enter(blank, (record) => ({ ...record, condition, ...facts }));
  }

  /** Presses Save or Retry, sends what can be sent, and returns what is left of the record. */
  async function send({ id }, changes = {}) {
    sender.pause();
    await sender.submit(id, (record) => ({ ...record, ...changes }));
    await sender.flush();
    sender.resume();
    await sender.flush();
    return stored(id);
  }

  return {
    device,
    services,
    logbook,
    sender,
    calls,
    pauses,
    faults,
    stored,
    draft,
    send,
    capture: async (...what: Parameters<typeof draft>) => send(await draft(...what)),
  };
}

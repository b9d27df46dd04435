import { expect, vi } from 'vitest';
import { cleanUp } from '@/backend/chores/clean-up';
import { test } from '../../backend/fixture';
import { times, view } from '../../support/steps';
import { badGateway, lostAnswer, noSignal, outboxOf } from '../support/outbox';

const count = (calls: string[], name: string) => calls.filter((call) => call === name).length;

test('a failed upload is retried 3 times with backoff, then waits for Retry', async ({ yard }) => {
  const order = await yard.assignedOrder();
  const phone = outboxOf(yard.stacker);
  phone.faults.media = badGateway;
  const left = await phone.capture(order);
  expect(left).toMatchObject({ state: 'failed', note: 'The server had a problem. Try again' });
  expect(phone.pauses).toEqual([1_000, 3_000, 9_000]);

  delete phone.faults.media;
  await phone.sender.flush();
  expect(count(phone.calls, 'media')).toBe(4);
  expect(await phone.send(left)).toBeUndefined();
  expect((await view(yard.customer, order)).status).toBe('completed');
});

test('each photo has its own retries, and one that has gone up is not sent again', async ({
  yard,
}) => {
  const order = await yard.assignedOrder();
  const phone = outboxOf(yard.stacker);
  phone.faults.media = (pass) => (count(phone.calls, 'media') % 4 === 0 ? pass() : noSignal());
  expect(await phone.capture(order, 'gate_in', { photos: 3 })).toBeUndefined();
  expect(count(phone.calls, 'media')).toBe(12);
  expect((await view(yard.customer, order)).milestones[0].photoUrls).toHaveLength(3);
});

test.for([
  ['being offline', noSignal],
  ['a server that is down', badGateway],
])('%s spends no retries', async ([, fault], { yard }) => {
  const phone = outboxOf(yard.stacker);
  phone.faults.all = fault;
  const { id } = await phone.capture(await yard.assignedOrder());
  for (let tries = 0; tries < 10; tries += 1) await phone.sender.flush();
  expect(await phone.stored(id)).toMatchObject({ state: 'waiting', failures: 0 });

  delete phone.faults.all;
  await phone.sender.flush();
  expect(await phone.logbook.list()).toEqual([]);
  expect(phone.device.store.files.size).toBe(0);
});

test('lost answers and racing senders make one milestone and one draft fault', async ({ yard }) => {
  const order = await yard.assignedOrder();
  const tab = outboxOf(yard.stacker);
  const others = [outboxOf(yard.stacker, tab.device), outboxOf(yard.stacker, tab.device)];
  tab.faults.all = noSignal;
  await tab.capture(order, 'gate_in', { photos: 3, condition: 'damaged' });
  delete tab.faults.all;
  tab.faults.milestones = lostAnswer;
  await Promise.all([tab, ...others].map(({ sender }) => sender.flush()));

  expect(await tab.logbook.list()).toEqual([]);
  expect(await view(yard.manager, order)).toMatchObject({
    milestones: [{ photoUrls: { length: 3 } }],
    faults: [{ draft: true }],
  });
});

test('photos that the server has purged are sent again, and the office can open them', async ({
  yard,
}) => {
  const order = await yard.assignedOrder();
  const phone = outboxOf(yard.stacker);
  phone.faults.milestones = badGateway;
  const left = await phone.capture(order, 'gate_in', { photos: 2 });
  const [taken] = phone.device.store.files.values();
  await yard.sql(`update media set created_at = now() - interval '8 days'`);
  await cleanUp(yard.backend);
  expect((await yard.stacker.call('GET', left.photos[0].url)).status).toBe(404);

  delete phone.faults.milestones;
  expect(await phone.send(left)).toBeUndefined();
  const [{ photoUrls }] = (await view(yard.customer, order)).milestones;
  expect(await yard.manager.ok('GET', photoUrls[0])).toEqual(taken);
  expect(await yard.customer.ok('GET', photoUrls[1])).toEqual(taken);
});

test('a server that loses every upload is not sent photos for ever', async ({ yard }) => {
  const phone = outboxOf(yard.stacker);
  phone.faults.milestones = async () =>
    Response.json({ code: 'photo_missing', message: 'Photo 1 is missing' }, { status: 400 });
  expect(await phone.capture(await yard.assignedOrder())).toMatchObject({ state: 'failed' });
  expect(count(phone.calls, 'media')).toBe(4);
});

test.for([
  ['milestones', null],
  ['hand-ins', 'Overtaken'],
])(
  'a Wi-Fi sign-in page that answers /%s confirms nothing',
  async ([call, handInReason], { yard }) => {
    const phone = outboxOf(yard.stacker);
    phone.faults[call] = phone.faults.health = async () => new Response('<h1>Welcome</h1>');
    const left = await phone.send(await phone.draft(await yard.assignedOrder()), { handInReason });
    expect(phone.calls).toContain(call);
    expect(left).toMatchObject({ state: 'waiting', failures: 0 });
    expect(phone.device.store.files.size).toBe(1);
  },
);

test('a backlog does not share a weak signal among all of its orders', async ({ yard }) => {
  const phone = outboxOf(yard.stacker);
  phone.faults.all = noSignal;
  for (const order of await times(6, () => yard.assignedOrder())) await phone.capture(order);

  delete phone.faults.all;
  let sharing = 0;
  phone.faults.media = (pass) => {
    sharing += 1;
    return (sharing > 2 ? noSignal() : pass()).finally(() => (sharing -= 1));
  };
  await phone.sender.flush();
  expect(phone.pauses).toEqual([]);
  expect(await phone.logbook.list()).toEqual([]);
});

test('an upload that hangs holds up no other order', async ({ yard }) => {
  const phone = outboxOf(yard.stacker);
  phone.faults.all = noSignal;
  for (const order of await times(3, () => yard.assignedOrder())) await phone.capture(order);

  phone.faults.all = () => {
    delete phone.faults.all;
    return new Promise(() => {});
  };
  void phone.sender.flush();
  await vi.waitFor(async () => expect(await phone.logbook.list()).toHaveLength(1), 30_000);
});

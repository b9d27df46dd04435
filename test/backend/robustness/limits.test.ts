import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect } from 'vitest';
import { cleanUp } from '@/backend/chores/clean-up';
import { JSON_TYPE, photoForm } from '../../support/caller';
import { plainPhoto } from '../../support/photos';
import { attempt, times } from '../../support/steps';
import { yardOrder } from '../../support/yard';
import { badField, refusal, test } from '../fixture';

const tooLarge = (words: string) => refusal(413, 'too_large', expect.stringContaining(words));
const upload = async (person, bytes?) =>
  person.call('POST', '/media', photoForm(bytes ?? (await plainPhoto())));

/** A stream goes out in chunks, with no length announced. */
const FRAMINGS = Object.entries({
  announced: (blob: Blob) => blob,
  streamed: (blob: Blob) => blob.stream(),
});

/** A tiny JPEG whose header claims this size, so only a check made before decoding can refuse it. */
async function claiming(width: number, height: number, progressive = false) {
  const bytes = await sharp(await plainPhoto())
    .jpeg({ progressive })
    .toBuffer();
  const frame = bytes.indexOf(Buffer.from([0xff, progressive ? 0xc2 : 0xc0]));
  bytes.writeUInt16BE(height, frame + 5);
  bytes.writeUInt16BE(width, frame + 7);
  return bytes;
}

test.for(FRAMINGS)('JSON is at most 64 kB, %s', async ([, frame], { yard }) => {
  const send = (bytes: number) =>
    yard.customer.send('PATCH', '/users/me', frame(new Blob(['{}'.padEnd(bytes)])), JSON_TYPE);
  expect((await send(65_536)).status).toBe(200);
  expect(await send(65_537)).toMatchObject(tooLarge('64 kB'));
});

test.for(FRAMINGS)('JSON nests at most 8 levels, %s', async ([, frame], { yard }) => {
  const send = (levels: number) => {
    const body = `{"extra":${'['.repeat(levels - 1)}${']'.repeat(levels - 1)}}`;
    return yard.customer.send('PATCH', '/users/me', frame(new Blob([body])), JSON_TYPE);
  };
  expect((await send(8)).status).toBe(200);
  for (const levels of [9, 30_000])
    expect(await send(levels)).toMatchObject(badField('body', '8 levels'));
});

test.for(FRAMINGS)('a photo is at most 20 MB, %s', async ([, frame], { yard }) => {
  const encoded = new Response(photoForm(Buffer.alloc(20 * 2 ** 20 + 1)));
  const type = { 'content-type': encoded.headers.get('content-type') };
  expect(
    await yard.stacker.send('POST', '/media', frame(await encoded.blob()), type),
  ).toMatchObject(tooLarge('20 MB'));
});

test.for([
  [8000, 6600, false, '52 megapixels'],
  [4200, 3200, true, '13 megapixels'],
  [20_001, 16, false, '20000 px'],
  [65_000, 65_000, false, '52 megapixels'],
] as const)(
  'a photo of %i by %i (progressive: %s) is over %s',
  async ([width, height, progressive, limit], { yard }) => {
    expect(await upload(yard.stacker, await claiming(width, height, progressive))).toMatchObject(
      tooLarge(limit),
    );
  },
);

test('a phone’s 50-megapixel photo is taken', async ({ yard }) => {
  expect((await upload(yard.stacker, await plainPhoto({ width: 8160, height: 6144 }))).status).toBe(
    201,
  );
});

test.for([
  ['/orders', 'admin'],
  ['/users', 'admin'],
  ['/inbox', 'manager'],
  ['/jobs', 'stacker'],
  ['/notifications', 'customer'],
])('a page of %s holds 1 to 100 items, after a real cursor', async ([path, who], { yard }) => {
  const get = (query: string) => yard[who].call('GET', `${path}?${query}`);
  expect((await get('limit=100')).status).toBe(200);
  for (const limit of [0, 101])
    expect(await get(`limit=${limit}`)).toMatchObject(badField('limit'));
  expect(await get('cursor=2')).toMatchObject(badField('cursor'));
});

test('at most 100 orders are accepted at once', async ({ yard }) => {
  const accept = (length: number) =>
    yard.manager.call('POST', '/orders/accept', {
      ids: Array.from({ length }, () => randomUUID()),
    });
  expect((await accept(100)).body.results).toHaveLength(100);
  expect(await accept(101)).toMatchObject(badField('ids'));
});

test('a socket is closed for a message over 4 kB, or any message after the token', async ({
  yard,
}) => {
  const [bulky, chatty] = [await yard.nobody.connect(), await yard.customer.listen()];
  bulky.socket.send(' '.repeat(4097));
  chatty.socket.send('{}');
  expect([await bulky.closed, await chatty.closed]).toEqual([1009, 1008]);
});

test('an account has at most 50 sockets on a server', async ({ yard }) => {
  const lines = await times(50, () => yard.trucker.listen());
  expect(await (await yard.trucker.listen()).closed).toBe(1008);
  expect(lines.filter(({ socket }) => socket.readyState === socket.OPEN)).toHaveLength(50);
});

test.for([
  [1000, 'orders', 'customer', (person) => person.call('POST', '/orders', yardOrder())],
  [2000, 'uploads', 'stacker_driver', (person) => upload(person)],
  [
    300,
    'reports',
    'container_manager',
    (person, order) => attempt(person, order, 'faults', { description: 'Dent' }),
  ],
] as const)(
  'an account makes at most %i %s an hour',
  async ([most, rate, role, make], { ownYard }) => {
    const yard = await ownYard();
    const order = await yard.assignedOrder();
    const [busy, other] = await times(2, () => yard.addPerson(role, 'Bo Busy'));
    await make(busy, order);
    await yard.sql('update rate_limits set points = $1 where starts_with(key, $2)', [
      most - 1,
      rate,
    ]);

    expect((await make(busy, order)).status).toBe(201);
    await cleanUp(yard.backend);
    expect(await make(busy, order)).toMatchObject(refusal(429, 'rate_limited'));
    expect((await make(other, order)).status).toBe(201);

    await yard.sql('update rate_limits set expire = expire - 3600000');
    expect((await make(busy, order)).status).toBe(201);
  },
);

import { hash, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { expect } from 'vitest';
import { cleanUp } from '@/backend/chores/clean-up';
import { photoForm } from '../../support/caller';
import { describePhoto, plainPhoto, turnedPhoto } from '../../support/photos';
import { attempt, attemptRecord, record, view } from '../../support/steps';
import { badField, DENIED, refusal, test } from '../fixture';

const DAY = 86_400_000;
const PLACE = 'Pier Four Quay';
const LOCATION = { IFD3: { GPSLatitude: '51/1 30/1 3230/100', GPSMapDatum: PLACE } };

const stored = async (person, bytes) => person.ok('GET', await person.upload(bytes));
const picture = async () => sharp(await plainPhoto());
const noise = () =>
  sharp({
    create: {
      width: 400,
      height: 300,
      channels: 3,
      noise: { type: 'gaussian', mean: 128, sigma: 30 },
    },
  });
const firstHalf = (bytes: Buffer) => bytes.subarray(0, bytes.length / 2);

/** PNG allows the EXIF chunk after the pixels too, where a reader of the header does not see it. */
function withExifLast(png: Buffer) {
  const start = png.indexOf('eXIf') - 4;
  const end = start + png.readUInt32BE(start) + 12;
  const parts = [[0, start], [end, -12], [start, end], [-12]];
  return Buffer.concat(parts.map((range) => png.subarray(...range)));
}

test.for([
  [1, 2000, 1000, 1600, 800],
  [6, 2000, 1000, 1600, 800],
  [3, 1000, 2000, 800, 1600],
  [8, 1000, 2000, 800, 1600],
  [6, 400, 300, 400, 300],
] as const)(
  'a photo with orientation %i, %i by %i, is stored upright at %i by %i',
  async ([orientation, fullWidth, fullHeight, width, height], { yard }) => {
    const photo = await stored(yard.stacker, await turnedPhoto(orientation, fullWidth, fullHeight));
    expect(await describePhoto(photo)).toEqual({ width, height, redAtTopLeft: true });
    expect((await sharp(photo).metadata()).orientation).toBeUndefined();
  },
);

test('a thumbnail is upright and within 480 px', async ({ yard: { stacker } }) => {
  const url = await stacker.upload(await turnedPhoto(8, 1000, 2000));
  const thumbnail = await stacker.ok('GET', `${url}/thumbnail`);
  expect(await describePhoto(thumbnail)).toEqual({ width: 240, height: 480, redAtTopLeft: true });
});

test.for(['jpeg', 'png', 'webp'] as const)(
  'a %s is taken whatever its name says, and served as what it is',
  async (format, { yard: { stacker } }) => {
    const url = await stacker.upload(await noise().toFormat(format).toBuffer());
    const { body, headers } = await stacker.call('GET', url);
    const served = await sharp(body).metadata();
    expect(served).toMatchObject({ width: 400, height: 300 });
    expect(headers.get('content-type')).toBe(`image/${served.format}`);
  },
);

const located = async (format) => (await picture()).withExif(LOCATION).toFormat(format).toBuffer();
const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/">${PLACE}</x:xmpmeta>`;

test.for(
  Object.entries({
    'a JPEG’s EXIF': () => located('jpeg'),
    'a PNG’s EXIF': () => located('png'),
    'a WebP’s EXIF': () => located('webp'),
    'a JPEG’s XMP': async () => (await picture()).withXmp(XMP).toBuffer(),
    'EXIF after a PNG’s pixels': async () => withExifLast(await located('png')),
    'a second picture after a JPEG’s end': async () =>
      Buffer.concat([await plainPhoto(), await located('jpeg')]),
  }),
)('a location in %s is not stored', async ([, make], { yard }) => {
  const sent = await make();
  expect(sent.includes(PLACE)).toBe(true);
  expect((await stored(yard.stacker, sent)).includes(PLACE)).toBe(false);
});

test.for(
  Object.entries({
    'half a JPEG': async () => firstHalf(await noise().jpeg().toBuffer()),
    'half a progressive JPEG': async () =>
      firstHalf(await noise().jpeg({ progressive: true }).toBuffer()),
    'half a PNG': async () => firstHalf(await noise().png().toBuffer()),
    'half a WebP': async () => firstHalf(await noise().webp().toBuffer()),
    'an SVG': () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'a GIF': () => noise().gif().toBuffer(),
    'a TIFF': () => noise().tiff().toBuffer(),
    'an empty file': () => Buffer.alloc(0),
  }),
)('%s is refused and leaves no file', async ([, make], { yard }) => {
  await yard.stacker.upload();
  const files = () => readdir(yard.settings.MEDIA_DIR, { recursive: true });
  const before = await files();
  const answer = await yard.stacker.call('POST', '/media', photoForm(await make()));
  expect(answer).toMatchObject(refusal(415, 'unsupported_media'));
  expect(await files()).toEqual(before);
});

test('an upload without the field “file” names it', async ({ yard: { stacker } }) => {
  const misnamed = new FormData();
  misnamed.append('photo', new Blob([await plainPhoto()]), 'photo.jpg');
  for (const body of [misnamed, new FormData(), {}, undefined]) {
    expect(await stacker.call('POST', '/media', body)).toMatchObject(badField('file'));
  }
});

test('an upload is not taken for JSON when its random boundary spells it', async ({ yard }) => {
  const boundary = '----WebKitFormBoundary7JsOn4YWxkTrZu0g';
  const head = `--${boundary}\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n`;
  const body = new Blob([head, await plainPhoto(), `\r\n--${boundary}--\r\n`]);
  const type = { 'content-type': `multipart/form-data; boundary=${boundary}` };
  expect((await yard.stacker.send('POST', '/media', body, type)).status).toBe(201);
});

test('a record keeps each photo’s label, source and the SHA-256 of what is served', async ({
  yard,
}) => {
  const { stacker, customer } = yard;
  const order = await yard.assignedOrder();
  const photoUrls = [await stacker.upload(), await stacker.upload(await turnedPhoto(6, 400, 300))];
  const photoDetails = [
    { label: 'doors', source: 'camera' },
    { label: 'damage', source: 'gallery' },
  ];
  await record(stacker, order, 'gate_in', { photoUrls, photoDetails });

  const expected = photoUrls.map(async (url, index) => ({
    url,
    sha256: hash('sha256', await customer.ok('GET', url)),
    ...photoDetails[index],
  }));
  expect((await view(customer, order)).milestones[0].photos).toEqual(await Promise.all(expected));
});

test('only its uploader reads a photo until it is attached', async ({ yard }) => {
  const url = await yard.stacker.upload();
  expect((await yard.stacker.call('GET', url)).status).toBe(200);
  for (const other of [yard.manager, yard.admin, yard.customer]) {
    expect(await other.call('GET', url)).toMatchObject(DENIED);
    expect(await other.call('GET', `${url}/thumbnail`)).toMatchObject(DENIED);
  }
});

test('records and faults take only their author’s own uploads', async ({ yard }) => {
  const { manager } = yard;
  const order = await yard.assignedOrder();
  const own = await manager.upload();
  const strays = [
    await yard.trucker.upload(),
    `/api/media/${randomUUID()}`,
    `${own}/thumbnail`,
    `${yard.url}${own}`,
    'photo.jpg',
  ];
  for (const stray of strays) {
    const form = { description: 'Dent', photoUrls: [own, stray] };
    expect(await attemptRecord(manager, order, 'gate_in', form)).toMatchObject(
      badField('photoUrls'),
    );
    expect(await attempt(manager, order, 'faults', form)).toMatchObject(badField('photoUrls'));
  }
  expect(await view(manager, order)).toEqual(order);
});

test('an upload never attached goes after a week, and an attached one stays', async ({
  ownYard,
}) => {
  const yard = await ownYard();
  const { stacker } = yard;
  const next = await yard.assignedOrder();
  const [attached] = (await record(stacker, await yard.assignedOrder(), 'gate_in')).photoUrls;
  const stray = await stacker.upload();

  yard.clock.aheadBy = 6.9 * DAY;
  await cleanUp(yard.backend);
  expect((await stacker.call('GET', stray)).status).toBe(200);

  yard.clock.aheadBy = 7.1 * DAY;
  await cleanUp(yard.backend);
  expect((await stacker.call('GET', stray)).status).toBe(404);
  expect((await stacker.call('GET', attached)).status).toBe(200);
  const files = await readdir(yard.settings.MEDIA_DIR, { recursive: true });
  expect(files.join()).not.toContain(stray.split('/').at(-1));
  // This code tells a phone that was away for longer to send its photos again.
  expect(await attemptRecord(stacker, next, 'gate_in', { photoUrls: [stray] })).toMatchObject(
    refusal(400, 'photo_missing'),
  );
});

test('an upload whose media row cannot be inserted leaves no files', async ({ ownYard }) => {
  const yard = await ownYard();
  await yard.sql('alter table media add constraint reject_inserts check (false)');

  const response = await yard.stacker.call('POST', '/media', photoForm(await plainPhoto()));

  expect(response.status).toBe(500);
  const entries = await readdir(yard.settings.MEDIA_DIR, { recursive: true, withFileTypes: true });
  expect(entries.filter((entry) => entry.isFile())).toEqual([]);
});

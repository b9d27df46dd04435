import fc from 'fast-check';
import { expect } from 'vitest';
import { JSON_TYPE, photoForm } from '../../support/caller';
import { turnedPhoto } from '../../support/photos';
import { changesScene, documentedRoutes, sceneFor, sendExample } from '../../support/routes';
import { test } from '../fixture';

const ALWAYS_TRIED = ['a\0b', '\uD800', null, 1e308];

const ODD_TIMES = [
  ...[
    '2027-02-30T10:00:00Z',
    '2027-01-01T24:00:00Z',
    '2016-12-31T23:59:60Z',
    '2027-01-01T10:00:00+99:99',
  ],
  ...[
    '0000-01-01T00:00:00Z',
    '2999-12-31T23:59:59.9999999-23:59',
    '+275760-09-13T00:00:00Z',
    '2000-01-01T00:00:00+23:59',
  ],
];

const oddValue = fc.oneof(
  fc.constantFrom(undefined, true, [], [null], ['\0'], {}, JSON.parse('{"__proto__":{}}')),
  fc.constantFrom(0, -1, 1.5, 2 ** 31, 2 ** 53, 1e21, '9'.repeat(400), '1e3', 'NaN'),
  fc.constantFrom(
    '',
    ' ',
    '%',
    '\\',
    `'"`,
    '{a,b}',
    'constructor',
    'ﷺ'.repeat(80),
    'x'.repeat(5000),
  ),
  fc.constantFrom('00000000-0000-0000-0000-000000000000', '/api/media/not-an-id', ...ODD_TIMES),
  fc.string({ unit: 'binary' }),
  fc.uuid(),
);

const NOT_JSON_OBJECTS = [
  '',
  '{',
  'null',
  '[]',
  '"text"',
  '{"a":1e999}',
  '\uFEFF{}',
  Buffer.from([0xff, 0xfe, 0]),
];
const CONTENT_TYPES = [
  'text/plain',
  'multipart/form-data',
  'application/json;',
  'APPLICATION/JSON',
];
const USES_UP_ITS_CALLER = ['POST /auth/logout', 'DELETE /users/me'];

/** The path to every value in a request, such as `['body', 'marks', '0', 'face']`. */
function placesIn(part, path = []) {
  if (typeof part !== 'object' || !part) return [];
  return Object.keys(part).flatMap((key) => [
    [...path, key],
    ...placesIn(part[key], [...path, key]),
  ]);
}

function replaced(part, [key, ...deeper], value) {
  const copy = Array.isArray(part) ? [...part] : { ...part };
  copy[key] = deeper.length > 0 ? replaced(part?.[key], deeper, value) : value;
  return copy;
}

function expectCalm({ status, body }, story: string) {
  expect(status, story.slice(0, 200)).toBeLessThan(500);
  if (status >= 400)
    expect(body, story).toMatchObject({ code: expect.any(String), message: expect.any(String) });
}

/** Someone for whom the good request succeeds, so that a bad one gets as deep as it can. */
async function entitledTo(route: string, yard) {
  const requestBy = await sceneFor(route, yard);
  for (const caller of [yard.manager, yard.customer, yard.admin, yard.transport, yard.stacker]) {
    if ((await sendExample(route, caller, await requestBy(caller))).status < 300) return caller;
  }
  throw new Error(`${route} has no example that succeeds`);
}

/** Lists of changes to a good request: the worst values in each place, then random ones. */
function spoilings(example, seed: number) {
  const places = placesIn(example).filter(({ length }) => length > 1);
  if (places.length === 0) return [];
  const worst = places.flatMap((place) =>
    [...ALWAYS_TRIED, ...(/(At|Time)$/.test(place.at(-1)) ? ODD_TIMES : [])].map((value) => [
      [place, value],
    ]),
  );
  const random = fc.array(fc.tuple(fc.constantFrom(...places), oddValue), {
    minLength: 1,
    maxLength: 2,
  });
  return [...worst, ...fc.sample(random, { seed, numRuns: places.length * 8, unbiased: true })];
}

async function tryOddInput(route: string, yard, seed: number) {
  const caller = await entitledTo(route, yard);
  const freshExample = async () => (await sceneFor(route, yard))(caller);
  let example = await freshExample();
  for (const changes of spoilings(example, seed)) {
    const request = changes.reduce(
      (sofar, [place, value]) => replaced(sofar, place, value),
      example,
    );
    const answer = await sendExample(route, caller, request);
    expectCalm(answer, `${route} with ${JSON.stringify(changes)}`);
    if (changesScene(route, answer.status)) example = await freshExample();
  }
}

const routesOf = async (yard) =>
  Object.keys((await documentedRoutes(yard)).operations).filter(
    (route) => !USES_UP_ITS_CALLER.includes(route),
  );

test(
  'no odd value in any path, query or field of any route gives a 500',
  { timeout: 180_000 },
  async ({ yard }) => {
    await Promise.all((await routesOf(yard)).map((route, seed) => tryOddInput(route, yard, seed)));
    expect(yard.logLines).toEqual([]);
  },
);

test('no broken body, content type or address gives a 500', async ({ yard }) => {
  const { id } = await yard.assignedOrder();
  for (const route of await routesOf(yard)) {
    const [method, template] = route.split(' ');
    const send = (value: string, body?, headers?) =>
      yard.manager.send(method, template.replace(/{\w+}/g, value), body, headers);
    expectCalm(await send('%E0%A4%A'), route);
    if (method === 'GET') continue;
    for (const body of NOT_JSON_OBJECTS)
      expectCalm(await send(id, body, JSON_TYPE), `${route} with ${body}`);
    for (const type of CONTENT_TYPES)
      expectCalm(await send(id, '{}', { 'content-type': type }), `${route} as ${type}`);
    expectCalm(await send(id), `${route} with no body`);
  }
});

test('no damage to a photo’s bytes gives a 500', async ({ yard }) => {
  const photo = await turnedPhoto(6, 64, 48);
  const damage = fc.array(fc.tuple(fc.nat(photo.length - 1), fc.nat(255)), { minLength: 1 });
  for (const changes of fc.sample(damage, { seed: 11, numRuns: 40 })) {
    const bytes = Object.assign(Buffer.from(photo), Object.fromEntries(changes));
    expectCalm(
      await yard.stacker.call('POST', '/media', photoForm(bytes)),
      JSON.stringify(changes),
    );
  }
});

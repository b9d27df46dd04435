import { expect } from 'vitest';
import { z } from 'zod';
import { Caller } from '../../support/caller';
import { changesScene, documentedRoutes, sceneFor, sendExample } from '../../support/routes';
import { attemptRecord, listAll, place, record } from '../../support/steps';
import { truckingOrder } from '../../support/yard';
import { DENIED, test as base } from '../fixture';

// Every order, photo, fault and notification belongs to `customer`, `stacker` and `trucker`.
// The "other" people hold the same roles and have no part in any of them.
const CUSTOMERS = ['customer', 'otherCustomer'];
const DRIVERS = ['stacker', 'trucker', 'otherStacker', 'otherTrucker'];
const MANAGERS = ['manager', 'transport'];
const SIGNED_IN = [...CUSTOMERS, ...DRIVERS, ...MANAGERS, 'admin'];
const ANYONE = ['nobody', ...SIGNED_IN];
const ON_THE_ORDER = ['customer', 'stacker', 'trucker', 'manager', 'admin'];

const ALLOWED = {
  'GET /yard': ANYONE,
  'GET /health': ANYONE,
  'POST /auth/otp/request': ANYONE,
  'POST /auth/otp/verify': ANYONE,
  'POST /auth/login': ANYONE,
  'POST /auth/logout': SIGNED_IN,
  'GET /users/me': SIGNED_IN,
  'PATCH /users/me': SIGNED_IN,
  'DELETE /users/me': CUSTOMERS,
  'GET /users': ['admin'],
  'PATCH /users/{id}': ['admin'],
  'GET /price-rules': SIGNED_IN,
  'PUT /price-rules/{containerType}/{opType}': ['admin'],
  'DELETE /price-rules/{containerType}/{opType}': ['admin'],
  'POST /orders': CUSTOMERS,
  'GET /orders': SIGNED_IN,
  'GET /counts/orders': SIGNED_IN,
  'GET /orders/{id}': ON_THE_ORDER,
  'GET /jobs': DRIVERS,
  'POST /orders/accept': ['manager'],
  'POST /orders/{id}/accept': ['manager'],
  'POST /orders/{id}/assign': ['manager'],
  'POST /orders/{id}/decline': ['manager'],
  'POST /orders/{id}/quote': ['transport'],
  'POST /orders/{id}/confirm': ['customer'],
  'POST /orders/{id}/cancel': ['customer'],
  'POST /orders/{id}/release': ['manager'],
  'GET /inbox': MANAGERS,
  'GET /counts/inbox': MANAGERS,
  'GET /orders/{id}/review': ['manager'],
  'GET /orders/{id}/drivers': ['manager'],
  'POST /orders/{id}/milestones': ['manager', 'stacker'],
  'POST /orders/{id}/hand-ins': ['manager', 'stacker', 'trucker'],
  'POST /orders/{id}/milestones/{milestoneId}/correct': ['manager'],
  'POST /orders/{id}/milestones/{milestoneId}/set-aside': ['manager'],
  'GET /orders/{id}/receipt': ON_THE_ORDER,
  'POST /orders/{id}/faults': ['manager', 'customer'],
  'PATCH /faults/{id}': ['customer'],
  'DELETE /faults/{id}': ['manager'],
  'POST /media': SIGNED_IN,
  'GET /media/{id}': ON_THE_ORDER,
  'GET /media/{id}/thumbnail': ON_THE_ORDER,
  'GET /notifications': SIGNED_IN,
  'GET /counts/notifications': SIGNED_IN,
  'POST /notifications/read': SIGNED_IN,
  'POST /notifications/{id}/read': ['customer'],
};

const test = base.extend({
  people: [
    async ({ yard }, provide) =>
      provide({
        ...yard,
        otherCustomer: await yard.addPerson('customer', 'Other Customer'),
        otherStacker: await yard.addPerson('stacker_driver', 'Other Stacker'),
        otherTrucker: await yard.addPerson('truck_driver', 'Other Trucker'),
      }),
    { scope: 'file' },
  ],
  document: [async ({ yard }, provide) => provide(await documentedRoutes(yard)), { scope: 'file' }],
});

/** Two routes use up their caller's token or account, and so get a spare one. */
async function callerFor(route: string, yard, person) {
  if (route === 'DELETE /users/me' && person.user?.role === 'customer') {
    return yard.addPerson('customer', 'Dee Departing');
  }
  if (route !== 'POST /auth/logout' || !person.user) return person;
  const { sessions, db } = yard.backend;
  return new Caller(yard.url, (await sessions.open(db, person.user)).token);
}

/** The documented schema of an answer, made strict so that an undocumented field fails it. */
function schemaOf({ operations, schemas }, route: string, status: number) {
  const { responses } = operations[route];
  const json = responses[status < 300 ? status : 'default'].content['application/json'];
  if (!json) return z.instanceof(Buffer);
  const text = JSON.stringify({ ...json.schema, $defs: schemas }).replaceAll(
    'components/schemas',
    '$defs',
  );
  const close = (_, part) => (part?.properties ? { ...part, additionalProperties: false } : part);
  return z.fromJSONSchema(JSON.parse(text, close));
}

test('the table holds exactly the routes of the OpenAPI document', ({ document }) => {
  expect(Object.keys(ALLOWED).sort()).toEqual(Object.keys(document.operations).sort());
});

test.for(Object.entries(ALLOWED))(
  '%s serves only those entitled, and answers as documented',
  async ([route, allowed], { yard, people, document }) => {
    let requestBy = await sceneFor(route, yard);
    for (const name of ANYONE) {
      const caller = await callerFor(route, yard, people[name]);
      const { status, body } = await sendExample(route, caller, await requestBy(caller));
      const refused = name === 'nobody' ? 401 : 403;
      expect(status, name).toBeOneOf(allowed.includes(name) ? [200, 201] : [refused]);
      expect(schemaOf(document, route, status).safeParse(body).error, name).toBeUndefined();
      if (changesScene(route, status)) requestBy = await sceneFor(route, yard);
    }
  },
);

test('nobody’s lists or counts hold someone else’s order', async ({ people }) => {
  await people.assignedOrder();
  await people.assignedOrder(truckingOrder());
  const newcomer = await people.addPerson('customer', 'Nia Newcomer');
  for (const outsider of [newcomer, people.otherStacker, people.otherTrucker]) {
    expect([
      ...(await listAll(outsider, '/orders')),
      ...(await listAll(outsider, '/notifications')),
    ]).toEqual([]);
    expect(await outsider.ok('GET', '/counts/orders')).toEqual({ active: 0, in_yard: 0 });
  }
});

test('a trucking order is closed to container managers', async ({ yard }) => {
  const { manager, transport } = yard;
  await place(yard.customer, truckingOrder());
  const order = await yard.assignedOrder(truckingOrder());
  const [photo] = (await record(yard.trucker, order, 'truck_load')).photoUrls;

  for (const path of [
    photo,
    ...['', '/review', '/drivers'].map((part) => `/orders/${order.id}${part}`),
  ]) {
    expect(await manager.call('GET', path)).toMatchObject(DENIED);
    expect((await transport.call('GET', path)).status).toBe(200);
  }
  expect(await attemptRecord(manager, order, 'truck_setdown')).toMatchObject(DENIED);
  for (const list of ['/orders', '/inbox']) {
    expect((await listAll(manager, list)).map(({ kind }) => kind)).not.toContain('trucking');
  }
});

/** One good request for every route, in a scene that is set for it to succeed. */
import { photoForm } from './caller';
import { plainPhoto } from './photos';
import { perform, place, record, view } from './steps';
import { inHours, PASSWORD, recordBy, truckingOrder, yardOrder } from './yard';

const PAIR = { containerType: '45HQ', opType: 'loaded_storage' };
const reason = 'A good reason';

const submitted = (yard) => place(yard.customer);
const assigned = (yard) => yard.assignedOrder(yardOrder({ opType: 'pickup_distribute' }));
const unquoted = (yard) => place(yard.customer, truckingOrder());
const quoted = async (yard) =>
  perform(yard.transport, await unquoted(yard), 'quote', { amount: 800 });

/** Completed by both drivers, with a Damaged gate-in and its draft fault. */
async function completed(yard) {
  const order = await assigned(yard);
  await record(yard.trucker, order, 'station_pickup');
  const gateIn = await record(yard.stacker, order, 'gate_in', { condition: 'damaged' });
  return { ...(await view(yard.manager, order)), milestoneId: gateIn.id };
}

const draft = async (yard) => (await completed(yard)).faults[0];
const photo = async (yard) => ({ id: (await draft(yard)).photoUrls[0].split('/').at(-1) });
const costedFault = async (yard) =>
  perform(yard.manager, await assigned(yard), 'faults', { description: 'Dent', estCost: 9 });

async function notification(yard) {
  await assigned(yard);
  return (await yard.customer.ok('GET', '/notifications')).items[0];
}

const newAddress = async (yard) => ({
  email: (await yard.addPerson('customer', 'Nel Newcomer')).user.email,
});

async function codeForm(yard) {
  const { email } = await newAddress(yard);
  await yard.nobody.ok('POST', '/auth/otp/request', { email });
  return { email, code: yard.lastCode(email), displayName: 'Nel', password: PASSWORD };
}

const gateInForm = (yard, caller) =>
  recordBy(caller.token ? caller : yard.stacker, 'gate_in', {
    condition: 'damaged',
    marks: [{ face: 'left', kind: 'dent', photoIndex: 0 }],
    photoDetails: [{ label: 'left', source: 'camera' }],
    sealNo: 'S1',
    reason,
  });

const PAGE = { query: { limit: 20, cursor: '' } };
const search = (filters) => ({ query: { ...PAGE.query, q: '', ...filters } });

/** `on` gives the values for the path. It and `body` can be functions of the yard. */
const EXAMPLES = {
  'POST /auth/otp/request': { body: newAddress },
  'POST /auth/otp/verify': { body: codeForm },
  'POST /auth/login': {
    body: async (yard) => ({ ...(await newAddress(yard)), password: PASSWORD }),
  },
  'PATCH /users/me': { body: { displayName: 'New Name', notificationsEnabled: true } },
  'GET /users': search({ role: 'customer' }),
  'PATCH /users/{id}': {
    on: (yard) => yard.addPerson('customer', 'Nel Newhire'),
    body: { role: 'truck_driver' },
  },
  'PUT /price-rules/{containerType}/{opType}': {
    on: PAIR,
    body: { basePrice: '1', perDayStorage: 2 },
  },
  'DELETE /price-rules/{containerType}/{opType}': { on: PAIR },
  'POST /orders': {
    body: () => yardOrder({ id: crypto.randomUUID(), notes: 'Ring first', expectedAmount: '115' }),
  },
  'GET /orders': { on: assigned, ...search({ status: 'assigned', shelf: 'active' }) },
  'GET /orders/{id}': { on: completed },
  'GET /jobs': { on: assigned, ...PAGE },
  'POST /orders/accept': {
    body: async (yard) => ({ ids: [(await submitted(yard)).id, yard.admin.id] }),
  },
  'POST /orders/{id}/accept': {
    on: submitted,
    body: (yard) => ({ drivers: { stacker_driver: yard.stacker.id } }),
  },
  'POST /orders/{id}/assign': {
    on: async (yard) => perform(yard.manager, await submitted(yard), 'accept'),
    body: (yard) => ({ driverId: yard.stacker.id }),
  },
  'POST /orders/{id}/decline': {
    on: submitted,
    body: { reason, suggestedTime: inHours(9), expectedStatus: 'submitted' },
  },
  'POST /orders/{id}/quote': { on: unquoted, body: { amount: '800' } },
  'POST /orders/{id}/confirm': { on: quoted, body: { amount: '800' } },
  'POST /orders/{id}/cancel': { on: submitted, body: { reason } },
  'POST /orders/{id}/release': {
    on: completed,
    body: () => ({ releasedAt: inHours(0), note: 'Own truck' }),
  },
  'GET /inbox': {
    on: submitted,
    ...search({ segment: 'new', sort: 'waiting', containerType: '20GP' }),
  },
  'GET /orders/{id}/review': { on: assigned },
  'GET /orders/{id}/drivers': { on: assigned },
  'POST /orders/{id}/milestones': {
    on: (yard) => yard.assignedOrder(yardOrder({ opType: 'storage_deliver' })),
    body: gateInForm,
  },
  'POST /orders/{id}/hand-ins': { on: completed, body: gateInForm },
  'POST /orders/{id}/milestones/{milestoneId}/correct': {
    on: completed,
    body: () => ({
      reason,
      occurredAt: inHours(0),
      condition: 'dirty',
      description: 'Mud',
      yardSlot: 'B2',
    }),
  },
  'POST /orders/{id}/milestones/{milestoneId}/set-aside': { on: completed, body: { reason } },
  'GET /orders/{id}/receipt': { on: completed },
  'POST /orders/{id}/faults': {
    on: assigned,
    body: () => ({ id: crypto.randomUUID(), description: 'Dent', photoUrls: [], estCost: null }),
  },
  'PATCH /faults/{id}': {
    on: costedFault,
    body: { status: 'approved', customerNote: 'Yes', expectedAmount: 9 },
  },
  'DELETE /faults/{id}': { on: draft },
  'POST /media': { body: async () => photoForm(await plainPhoto()) },
  'GET /media/{id}': { on: photo },
  'GET /media/{id}/thumbnail': { on: photo },
  'GET /notifications': { on: assigned, ...PAGE },
  'POST /notifications/{id}/read': { on: notification },
};

const resolve = (part, ...given) => (typeof part === 'function' ? part(...given) : part);

/**
 * Sets a scene with the yard's own people in it, and returns what makes each caller's request
 * there. A route that is not listed takes no input.
 */
export async function sceneFor(route: string, yard) {
  const { on, body, query = {} } = EXAMPLES[route] ?? {};
  const subject = await resolve(on, yard);
  const names = Array.from(route.matchAll(/{(\w+)}/g), ([, name]) => name);
  const params = Object.fromEntries(names.map((name) => [name, subject[name]]));
  return async (caller) => ({ params, query, body: await resolve(body, yard, caller) });
}

/** A scene serves any number of reads and refusals, and one change. */
export const changesScene = (route: string, status: number) =>
  status < 300 && !route.startsWith('GET');

export function sendExample(route: string, caller, { params, query, body }) {
  const [method, template] = route.split(' ');
  const path = template.replace(/{(\w+)}/g, (_, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  return caller.call(method, `${path}?${new URLSearchParams(query)}`, body);
}

/** Each operation of the server's OpenAPI document, under a name such as `GET /orders/{id}`. */
export async function documentedRoutes(yard) {
  const { paths, components } = await yard.nobody.ok('GET', '/openapi.json');
  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => [
      `${method.toUpperCase()} ${path}`,
      operation,
    ]),
  );
  return { operations: Object.fromEntries(operations), schemas: components.schemas };
}

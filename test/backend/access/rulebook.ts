/**
 * docs/rules.md written out a second time, with nothing taken from domain/. Each move says who may
 * make it, when it is possible, when it is a harmless repeat, and what it does to a plain order.
 */
import { randomUUID } from 'node:crypto';

export const SEQUENCES = {
  empty_storage: ['gate_in'],
  loaded_storage: ['gate_in'],
  pickup_distribute: ['station_pickup', 'gate_in'],
  storage_deliver: ['gate_in', 'gate_out', 'station_delivery'],
  trucking: ['truck_load', 'truck_setdown'],
};

const DRIVERS = {
  stacker_driver: ['stacker', 'otherStacker'],
  truck_driver: ['trucker', 'otherTrucker'],
};
const MILESTONES = [...new Set(Object.values(SEQUENCES).flat())];
const TIME = '2025-01-01T08:00:00.000Z';

export const newOrder = (id: string, service: string) => ({
  id,
  service,
  manager: service === 'trucking' ? 'transport' : 'manager',
  decision: 'submitted',
  quote: service === 'trucking' ? null : '115.00',
  endedBy: null,
  seats: { stacker_driver: null, truck_driver: null },
  everSeated: [],
  records: [],
  faults: [],
  released: false,
});

const roleFor = (type: string) => (type.startsWith('gate_') ? 'stacker_driver' : 'truck_driver');
const stepsLeft = (order) => SEQUENCES[order.service].slice(order.records.length);
const isIn = (order, ...statuses) => statuses.includes(statusOf(order));
const isAgreed = (order) => isIn(order, 'accepted', 'confirmed', 'assigned', 'in_progress');
const isBlocked = (order) =>
  order.faults.some(({ status }) => ['awaiting_customer', 'approved'].includes(status));
const post = (order, action: string, body = {}) => ['POST', `/orders/${order.id}/${action}`, body];

export function statusOf(order) {
  if (stepsLeft(order).length === 0) return 'completed';
  if (order.records.length > 0) return 'in_progress';
  return Object.values(order.seats).some(Boolean) ? 'assigned' : order.decision;
}

export const officeOf = (order) => [order.manager, 'admin'];
export const readersOf = (order) => [...officeOf(order), 'customer', ...Object.values(order.seats)];

function decisions(order) {
  const trucking = order.service === 'trucking';
  const becomes = (patch) => () => Object.assign(order, patch);
  const ending = (name: string, by: string, ...statuses) => ({
    name,
    by: [by],
    possible: isIn(order, ...statuses),
    repeat: order.endedBy === by,
    request: () => post(order, name, { reason: 'No longer wanted' }),
    apply: becomes({ decision: 'cancelled', endedBy: by }),
  });
  return [
    ending('cancel', 'customer', 'submitted', 'quoted'),
    ending('decline', order.manager, 'submitted', 'accepted', 'quoted', 'confirmed'),
    {
      name: 'accept',
      by: [order.manager],
      possible: !trucking && isIn(order, 'submitted'),
      repeat: order.decision === 'accepted',
      request: () => post(order, 'accept'),
      apply: becomes({ decision: 'accepted' }),
    },
    ...['800.00', '900.00'].flatMap((amount) => [
      {
        name: 'quote',
        by: trucking ? ['transport'] : [],
        possible: isIn(order, 'submitted', 'quoted'),
        repeat: order.quote === amount && !order.endedBy,
        request: () => post(order, 'quote', { amount }),
        apply: becomes({ decision: 'quoted', quote: amount }),
      },
      {
        name: 'confirm',
        by: ['customer'],
        possible: order.quote === amount && isIn(order, 'quoted'),
        repeat: order.quote === amount && order.decision === 'confirmed',
        request: () => post(order, 'confirm', { amount }),
        apply: becomes({ decision: 'confirmed' }),
      },
    ]),
    {
      name: 'release',
      by: [order.manager],
      possible:
        isIn(order, 'completed') && order.records.at(-1).type === 'gate_in' && !isBlocked(order),
      repeat: order.released,
      request: () => post(order, 'release', { releasedAt: TIME }),
      apply: becomes({ released: true }),
    },
  ];
}

function seatings(order) {
  return Object.entries(DRIVERS).flatMap(([role, names]) =>
    [...names, null].map((driver) => ({
      name: driver ? 'assign' : 'remove driver',
      by: [order.manager],
      possible: isAgreed(order) && stepsLeft(order).map(roleFor).includes(role),
      repeat: isAgreed(order) && order.seats[role] === driver,
      request: ({ people }) =>
        post(order, 'assign', { drivers: { [role]: driver && people[driver].id } }),
      apply() {
        order.seats[role] = driver;
        order.everSeated.push(driver);
      },
    })),
  );
}

function recordings(order, type: string, condition?: string) {
  const by = [order.manager, order.seats[roleFor(type)]];
  const possible =
    isIn(order, 'assigned', 'in_progress') &&
    stepsLeft(order)[0] === type &&
    !(type === 'gate_out' && isBlocked(order));
  const sending =
    (action: string) =>
    ({ photo }) =>
      post(order, action, {
        id: randomUUID(),
        type,
        condition,
        occurredAt: TIME,
        photoUrls: [photo],
        reason: 'Offline',
      });
  return [
    {
      name: `record ${type}`,
      by,
      possible,
      request: sending('milestones'),
      apply({ id }) {
        order.records.push({ id, type });
        if (condition === 'damaged')
          order.faults.push({ status: 'open', estCost: null, draft: true, milestoneId: id });
      },
    },
    {
      name: 'hand in',
      by: [order.manager, ...order.everSeated],
      possible: (author: string) => !(possible && by.includes(author)),
      request: sending('hand-ins'),
      apply() {},
    },
  ];
}

function settingAside(order, { id }) {
  return {
    name: 'set aside',
    by: [order.manager],
    possible: order.records.at(-1).id === id && !order.released,
    request: () => post(order, `milestones/${id}/set-aside`, { reason: 'Wrong box' }),
    apply() {
      order.records.pop();
      order.faults = order.faults.filter((fault) => !fault.draft || fault.milestoneId !== id);
    },
  };
}

function raising(order, estCost: string | null) {
  return {
    name: 'raise fault',
    by: estCost ? [order.manager] : [order.manager, 'customer'],
    possible: !isIn(order, 'submitted', 'cancelled'),
    request: () => post(order, 'faults', { description: 'Dent', estCost }),
    apply: ({ id }) =>
      order.faults.push({
        id,
        status: estCost ? 'awaiting_customer' : 'open',
        estCost,
        draft: false,
      }),
  };
}

function repairs(order, fault) {
  const { status, draft } = fault;
  const step = (name: string, body, possible: boolean, repeat: boolean, outcome = {}) => ({
    name,
    by: [order.manager],
    possible,
    repeat,
    request: () => ['PATCH', `/faults/${fault.id}`, body],
    apply: () => Object.assign(fault, body, outcome, { draft: false }),
  });
  const awaiting = status === 'awaiting_customer';
  const costStands = awaiting || status === 'approved';
  return [
    ...['approved', 'rejected'].map((answer) => ({
      ...step(`answer ${answer}`, { status: answer }, awaiting, status === answer),
      by: draft ? [] : ['customer'],
    })),
    ...['0.00', '50.00'].map((estCost) =>
      step(
        'give cost',
        { estCost },
        status !== 'repaired',
        costStands && fault.estCost === estCost,
        { status: 'awaiting_customer' },
      ),
    ),
    step('leave without cost', { estCost: null }, awaiting || draft, status === 'open' && !draft, {
      status: 'open',
    }),
    step(
      'mark repaired',
      { status: 'repaired' },
      ['approved', 'open'].includes(status),
      status === 'repaired',
    ),
    {
      ...step('discard', {}, draft, false),
      request: () => ['DELETE', `/faults/${fault.id}`],
      apply: () => order.faults.splice(order.faults.indexOf(fault), 1),
    },
  ];
}

/** Everything that anyone might try on the order as it stands. */
export const movesOn = (order) => [
  ...decisions(order),
  ...seatings(order),
  ...MILESTONES.flatMap((type) => recordings(order, type, type === 'gate_in' ? 'good' : undefined)),
  ...recordings(order, 'gate_in', 'damaged'),
  ...order.records.map((record) => settingAside(order, record)),
  ...[null, '50.00'].map((estCost) => raising(order, estCost)),
  ...order.faults.flatMap((fault) => repairs(order, fault)),
];

export function verdictOn({ by, repeat, possible }, who: string) {
  if (!by.includes(who)) return 'denied';
  if (repeat) return 'repeated';
  return (typeof possible === 'function' ? possible(who) : possible) ? 'done' : 'refused';
}

import { expect, test } from 'vitest';
import {
  daysStored,
  decisionDue,
  quoteOrder,
  releaseContainer,
  statusName,
  whereaboutsOf,
} from '@/domain';
import {
  admin,
  after,
  by,
  customer,
  manager,
  minutesOn,
  NOW,
  stacker,
  submitted,
  transport,
  withCostedFault,
} from './story';

const DAY = 24 * 60;

test.for([
  ['empty_storage', [], 'expected', 'Assigned'],
  ['empty_storage', ['gate_in'], 'in_yard', 'Completed · In yard'],
  ['loaded_storage', ['gate_in'], 'in_yard', 'Completed · In yard'],
  ['pickup_distribute', ['station_pickup'], 'on_road', 'In progress'],
  ['pickup_distribute', ['station_pickup', 'gate_in'], 'in_yard', 'Completed · In yard'],
  ['storage_deliver', ['gate_in'], 'in_yard', 'In progress'],
  ['storage_deliver', ['gate_in', 'gate_out'], 'on_road', 'In progress'],
  ['storage_deliver', ['gate_in', 'gate_out', 'station_delivery'], 'delivered', 'Completed'],
  ['trucking', ['truck_load'], 'on_road', 'In progress'],
  ['trucking', ['truck_load', 'truck_setdown'], 'delivered', 'Completed'],
] as const)('%s after %j is %s and reads %s', ([service, milestones, place, name]) => {
  const order = after(service, ...milestones);
  expect([whereaboutsOf(order), statusName(order)]).toEqual([place, name]);
});

test('a new trucking order reads Awaiting quote', () => {
  expect([submitted('trucking'), submitted()].map(statusName)).toEqual([
    'Awaiting quote',
    'Submitted',
  ]);
});

test('a released container has left the yard, and its order stays Completed', () => {
  const { order } = releaseContainer(after('empty_storage', 'gate_in'), by(manager), {
    releasedAt: NOW,
  });
  expect([whereaboutsOf(order), statusName(order), daysStored(order, NOW)]).toEqual([
    'left_yard',
    'Completed',
    null,
  ]);
});

test.for([
  [-4, 1],
  [0, 1],
  [DAY, 1],
  [DAY + 1, 2],
  [30 * DAY, 30],
])('%i minutes from the gate-in count as %i days stored', ([minutes, days]) => {
  expect(daysStored(after('empty_storage', 'gate_in'), minutesOn(minutes))).toBe(days);
});

test('no days are counted before the gate-in or after the gate-out', () => {
  expect(daysStored(submitted(), NOW)).toBeNull();
  expect(daysStored(after('storage_deliver', 'gate_in', 'gate_out'), NOW)).toBeNull();
});

test('a decision is shown as due only to the person who must make it', () => {
  const waitingOn = (order) =>
    [customer, manager, transport, stacker, admin].filter((person) => decisionDue(order, person));
  const quoted = quoteOrder(submitted('trucking'), by(transport), { amount: '800' }).order;
  expect(waitingOn(submitted())).toEqual([manager]);
  expect(waitingOn(submitted('trucking'))).toEqual([transport]);
  expect(waitingOn(quoted)).toEqual([customer]);
  expect(waitingOn(after('empty_storage'))).toEqual([]);
  expect(waitingOn(withCostedFault(after('empty_storage')))).toEqual([customer]);
});

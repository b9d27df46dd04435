import { describe, expect, test } from 'vitest';
import { acceptOrder, suggestDriver, turnOf } from '@/domain';
import {
  admin,
  after,
  assigned,
  by,
  customer,
  manager,
  stacker,
  submitted,
  transport,
  trucker,
  withCostedFault,
} from './story';

describe('the suggested driver', () => {
  const load = (id: string, activeJobs: number, more = {}) => ({
    ...stacker,
    id,
    activeJobs,
    clash: false,
    ...more,
  });
  const among = (...drivers) => suggestDriver(Object.freeze(drivers), 'stacker_driver')?.id;

  test('is the least busy of the role, and the first listed in a tie', () => {
    expect(
      among(load('truck', 0, { role: 'truck_driver' }), load('a', 3), load('b', 1), load('c', 1)),
    ).toBe('b');
  });

  test('is, among the least busy, one who is free at that hour', () => {
    expect(among(load('a', 1, { clash: true }), load('b', 1))).toBe('b');
    expect(among(load('a', 2), load('b', 1, { clash: true }))).toBe('b');
  });

  test('is nobody when the role has no drivers', () => {
    expect(among(load('truck', 0, { role: 'truck_driver' }))).toBeUndefined();
  });
});

describe('whose turn it is', () => {
  const ready = (type: string) => ({ type, objection: null });
  const held = (type: string, words: string) => ({
    type,
    objection: { code: expect.any(String), message: expect.stringContaining(words) },
  });

  test('a driver whose turn has not come is told what the job waits for', () => {
    expect(turnOf(assigned('storage_deliver'), trucker)).toEqual(
      held('station_delivery', 'Waiting for the gate-in'),
    );
    expect(turnOf(after('storage_deliver', 'gate_in'), trucker)).toEqual(
      held('station_delivery', 'Waiting for the gate-out'),
    );
    expect(turnOf(after('storage_deliver', 'gate_in', 'gate_out'), trucker)).toEqual(
      ready('station_delivery'),
    );
  });

  test('the stacker driver may capture the gate-in before the pickup has synced', () => {
    expect(turnOf(assigned('pickup_distribute'), stacker)).toEqual(ready('gate_in'));
  });

  test('the next milestone can be captured behind one in the outbox', () => {
    expect(turnOf(assigned('trucking'), trucker, ['truck_load'])).toEqual(ready('truck_setdown'));
    expect(turnOf(assigned('storage_deliver'), stacker, ['gate_in'])).toEqual(ready('gate_out'));
    expect(turnOf(assigned('storage_deliver'), manager, ['gate_in', 'gate_out'])).toEqual(
      ready('station_delivery'),
    );
  });

  test('a record that is both synced and still in the outbox counts once', () => {
    expect(turnOf(after('storage_deliver', 'gate_in'), manager, ['gate_in'])).toEqual(
      ready('gate_out'),
    );
  });

  test('a driver whose records are all made or queued has no turn', () => {
    expect(turnOf(assigned(), stacker, ['gate_in'])).toBeNull();
    expect(turnOf(after('storage_deliver', 'gate_in'), stacker, ['gate_out'])).toBeNull();
    expect(turnOf(after('pickup_distribute', 'station_pickup'), trucker)).toBeNull();
  });

  test('a fault that the device knows of holds the gate-out, and never the gate-in', () => {
    const order = withCostedFault(assigned('storage_deliver'));
    expect(turnOf(order, stacker)).toEqual(ready('gate_in'));
    expect(turnOf(order, stacker, ['gate_in'])).toEqual(
      held('gate_out', '“Bent door” is waiting for the customer’s decision'),
    );
  });

  test('nobody has a turn before the order is Assigned', () => {
    expect(turnOf(acceptOrder(submitted(), by(manager)).order, manager)).toBeNull();
  });

  test('only the order’s own drivers and its kind of manager have turns', () => {
    const people = [
      customer,
      admin,
      transport,
      trucker,
      { ...stacker, id: 'other' },
      stacker,
      manager,
    ];
    expect(people.filter((person) => turnOf(assigned(), person))).toEqual([stacker, manager]);
  });
});

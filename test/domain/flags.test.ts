import { expect, test } from 'vitest';
import { flagsFor } from '@/domain';
import { after, minutesOn, NOW, submitted } from './story';

const other = (facts) => ({
  id: 'other',
  reference: 'GT-9',
  status: 'completed',
  gateInAt: null,
  inYard: false,
  arrivedDamaged: false,
  ...facts,
});
const visit = (minutes: number, arrivedDamaged: boolean) =>
  other({ gateInAt: minutesOn(minutes), arrivedDamaged });
const kindsOf = (order, others = [], now = NOW) =>
  flagsFor(order, others, now).map(({ kind }) => kind);

test('closed orders for the same container raise no flag', () => {
  expect(kindsOf(submitted(), [other({ status: 'cancelled' }), visit(-900, false)])).toEqual([]);
});

test('a wrong check digit is flagged with the right one', () => {
  expect(flagsFor(submitted('empty_storage', { containerNo: 'CSQU3054384' }), [], NOW)).toEqual([
    { kind: 'check_digit', text: 'Wrong check digit: expected 3', orderId: null },
  ]);
});

test.for(['submitted', 'accepted', 'quoted', 'confirmed', 'assigned', 'in_progress'])(
  'the same container on an order that is %s is flagged, with a link',
  (status) => {
    expect(flagsFor(submitted(), [other({ status })], NOW)).toEqual([
      { kind: 'open_order', text: 'Also on open order GT-9', orderId: 'other' },
    ]);
  },
);

test.for(['completed', 'in_progress'])(
  'a container in the yard on an order that is %s is flagged once',
  (status) => {
    expect(flagsFor(submitted(), [other({ status, inYard: true })], NOW)).toEqual([
      { kind: 'in_yard', text: 'Still in the yard on GT-9', orderId: 'other' },
    ]);
  },
);

test('a planned time that has passed is flagged until work begins', () => {
  expect(kindsOf(submitted(), [], minutesOn(120))).toEqual([]);
  expect(kindsOf(submitted(), [], minutesOn(121))).toEqual(['overdue']);
  expect(kindsOf(after('storage_deliver', 'gate_in'), [], minutesOn(121))).toEqual([]);
});

test('damage is flagged only from the container’s last gate-in', () => {
  expect(flagsFor(submitted(), [visit(-10, true), visit(-900, false)], NOW)).toEqual([
    { kind: 'past_damage', text: 'Damaged at last gate-in on GT-9', orderId: 'other' },
  ]);
  expect(kindsOf(submitted(), [visit(-10, false), visit(-900, true)])).toEqual([]);
  expect(kindsOf(after('storage_deliver', 'gate_in'), [visit(-900, true)])).toEqual([]);
});

test('an order can carry every flag at once', () => {
  const order = submitted('empty_storage', { containerNo: 'ABCD1234567' });
  const others = [other({ status: 'accepted' }), { ...visit(-10, true), inYard: true }];
  expect(kindsOf(order, others, minutesOn(121))).toEqual([
    'check_digit',
    'open_order',
    'in_yard',
    'overdue',
    'past_damage',
  ]);
});

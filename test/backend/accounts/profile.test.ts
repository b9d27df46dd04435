import { expect } from 'vitest';
import { idsOf, listAll, perform, place, record, times, view } from '../../support/steps';
import { inHours, yardOrder } from '../../support/yard';
import { badField, SIGNED_OUT, test, wrongState } from '../fixture';
import { askForCode, logIn, verify } from './sign-in';

test('people change their own name and toggle, and nothing else', async ({ yard }) => {
  const person = await yard.addPerson('customer', 'Old Name');
  const order = await place(person);
  const wanted = { displayName: '山田 運送', notificationsEnabled: false };
  await person.ok('PATCH', '/users/me', { ...wanted, role: 'admin', email: 'other@example.com' });

  expect(
    await person.call('PATCH', '/users/me', { displayName: ' ', notificationsEnabled: true }),
  ).toMatchObject(badField('displayName'));
  expect(await person.ok('GET', '/users/me')).toEqual({ ...person.user, ...wanted });
  expect(await listAll(yard.manager, '/inbox', { q: '山田' })).toMatchObject([
    { id: order.id, customerName: '山田 運送' },
  ]);
  expect(idsOf(await listAll(yard.manager, '/inbox', { q: 'old name' }))).toEqual([]);
});

test('a customer with nothing open or in the yard can delete their account', async ({ yard }) => {
  const { manager, stacker } = yard;
  const person = await yard.addPerson('customer', 'Dee Departing');
  const { email } = person.user;
  const order = await place(person);
  expect(await person.call('DELETE', '/users/me')).toMatchObject(wrongState());
  await perform(manager, order, 'accept', { driverId: stacker.id });
  await record(stacker, order, 'gate_in');
  expect(await person.call('DELETE', '/users/me')).toMatchObject(wrongState());
  await perform(manager, order, 'release', { releasedAt: inHours(0) });

  await askForCode(yard, email);
  await person.ok('DELETE', '/users/me');
  expect(await person.call('GET', '/users/me')).toMatchObject(SIGNED_OUT);
  expect(await logIn(yard, email)).toMatchObject(SIGNED_OUT);
  expect(
    await yard.sql('select email, phone, password_hash from users where id = $1', [person.id]),
  ).toEqual([{ email: null, phone: null, password_hash: null }]);
  expect(await yard.sql('select from sign_in_codes where address = $1', [email])).toEqual([]);
  expect(idsOf(await listAll(yard.admin, '/users'))).not.toContain(person.id);
  expect((await view(manager, order)).customerName).toBe('Dee Departing');

  const { user } = (await verify(yard, email, await askForCode(yard, email))).body;
  expect(user.id).not.toBe(person.id);
});

test('an order and a deletion at the same moment never both succeed', async ({ yard }) => {
  await times(8, async () => {
    const person = await yard.addPerson('customer', 'Rae Racer');
    const answers = await Promise.all([
      person.call('POST', '/orders', yardOrder()),
      person.call('DELETE', '/users/me'),
    ]);
    expect(answers.map(({ status }) => status)).toBeOneOf([
      [201, 409],
      [401, 200],
      [403, 200],
    ]);
  });
});

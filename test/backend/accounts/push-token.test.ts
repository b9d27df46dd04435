import { expect } from 'vitest';
import { test } from '../fixture';

async function createUserWithPushToken(yard, pushToken: string) {
  const user = await yard.addPerson('customer', 'Pat Push');
  await user.ok('PATCH', '/users/me', { pushToken });
  return user;
}

async function readStoredPushToken(yard, user) {
  const [row] = await yard.sql('select push_token from users where id = $1', [user.id]);
  return row.push_token;
}

test('a registered push token is returned with the account', async ({ yard }) => {
  const user = await createUserWithPushToken(yard, 'device-1');
  expect((await user.ok('GET', '/users/me')).pushToken).toBe('device-1');
});

test('registering a push token removes it from the device’s previous user', async ({ yard }) => {
  const previousUser = await createUserWithPushToken(yard, 'device-2');
  await createUserWithPushToken(yard, 'device-2');
  expect(await readStoredPushToken(yard, previousUser)).toBeNull();
});

test.for([
  ['POST', '/auth/logout'],
  ['DELETE', '/users/me'],
])('%s %s clears the push token', async ([method, path], { yard }) => {
  const user = await createUserWithPushToken(yard, 'device-3');
  await user.ok(method, path);
  expect(await readStoredPushToken(yard, user)).toBeNull();
});

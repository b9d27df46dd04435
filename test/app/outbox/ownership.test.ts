import { afterEach, expect, vi } from 'vitest';
import { sendInBackground } from '@/lib/outbox/background';
import { beginSession, restoreSession } from '@/lib/session';
import { openWorkspace } from '@/lib/workspace';
import { useSession } from '@/store/session';
import { test } from '../../backend/fixture';
import { perform, view } from '../../support/steps';
import { PASSWORD } from '../../support/yard';
import { newDevice, noSignal, outboxOf } from '../support/outbox';

afterEach(() => {
  vi.useRealTimers();
  useSession.setState({ session: undefined });
});

const LOCKED = new Error('User interaction is not allowed');
const signedIn = () => useSession.getState().session?.viewer.id;

async function savedOffline(yard) {
  const driver = await yard.addPerson('stacker_driver', 'Dee Driver');
  const order = await yard.assignedOrder();
  await perform(yard.manager, order, 'assign', { driverId: driver.id });
  const phone = outboxOf(driver);
  phone.faults.all = noSignal;
  const saved = await phone.capture(order);
  delete phone.faults.all;

  async function signIn({ token }) {
    await beginSession(phone.device, token);
    return openWorkspace(phone.services, useSession.getState().session);
  }
  const arrived = async () => (await view(yard.customer, order)).milestones.length;
  return { driver, phone, saved, signIn, arrived };
}

test('a network error signs nobody out', async ({ yard }) => {
  const { driver, phone, saved, signIn } = await savedOffline(yard);
  phone.faults.all = noSignal;
  await (await signIn(driver)).sender.flush();
  expect(signedIn()).toBe(driver.id);
  expect(await phone.logbook.list()).toEqual([saved]);
});

test('a record outlives a 401, and goes when its author signs in again', async ({ yard }) => {
  const { driver, phone, saved, signIn, arrived } = await savedOffline(yard);
  await driver.ok('POST', '/auth/logout', {});
  await (await signIn(driver)).sender.flush();
  expect(phone.device.token).toBeNull();
  expect(await phone.logbook.list()).toEqual([saved]);

  const login = { email: driver.user.email, password: PASSWORD };
  await (await signIn(await yard.nobody.ok('POST', '/auth/login', login))).sender.flush();
  expect(await arrived()).toBe(1);
});

test('the next person on a shared phone neither sees nor sends it', async ({ yard }) => {
  const { driver, phone, saved, signIn, arrived } = await savedOffline(yard);
  await (await signIn(driver)).leave();
  const next = await signIn(yard.manager);
  await next.sender.flush();
  await sendInBackground(phone.services);
  expect(await next.logbook.list()).toEqual([]);
  expect(await arrived()).toBe(0);
  expect(await phone.logbook.list()).toEqual([saved]);
});

test('a background run that cannot read the keychain leaves it for the next', async ({ yard }) => {
  const { phone, arrived } = await savedOffline(yard);
  vi.spyOn(phone.device.tokens, 'read').mockRejectedValueOnce(LOCKED);
  await expect(sendInBackground(phone.services)).rejects.toBe(LOCKED);
  await sendInBackground(phone.services);
  expect(await arrived()).toBe(1);
});

test('a token that cannot be read at start is taken up as soon as it can', async ({ yard }) => {
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  const device = newDevice(yard.stacker.token);
  const read = vi.spyOn(device.tokens, 'read').mockRejectedValue(LOCKED);
  await restoreSession(device);
  await vi.advanceTimersByTimeAsync(5_000);
  expect(useSession.getState().session).toBeNull();

  read.mockRestore();
  await vi.advanceTimersByTimeAsync(1_000);
  expect(signedIn()).toBe(yard.stacker.id);
});

test('a slow read of the keychain does not undo a sign-in', async ({ yard }) => {
  const device = newDevice();
  device.tokens.read = () => beginSession(device, yard.stacker.token).then(() => null);
  await restoreSession(device);
  expect(signedIn()).toBe(yard.stacker.id);
});

test('a garbled token leads to Sign in', async () => {
  await restoreSession(newDevice('garbled'));
  expect(useSession.getState().session).toBeNull();
});

import { expect } from 'vitest';
import { Caller } from '../../support/caller';
import {
  attempt,
  idsOf,
  listAll,
  perform,
  place,
  record,
  times,
  toldOf,
  view,
} from '../../support/steps';
import { inHours, yardOrder } from '../../support/yard';
import { DENIED, SIGNED_OUT, test, wrongState } from '../fixture';
import { logIn } from './sign-in';

const giveRole = (admin, person, role: string) =>
  admin.call('PATCH', `/users/${person.id}`, { role });

async function signedInAgain(yard, person) {
  const { token, user } = (await logIn(yard, person.user.email)).body;
  return new Caller(yard.url, token, user);
}

test('a role change ends the person’s tokens and sockets, and they return in the new role', async ({
  yard,
}) => {
  const person = await yard.addPerson('customer', 'Nel Newhire');
  const line = await person.listen();
  expect((await giveRole(yard.admin, person, 'container_manager')).body.role).toBe(
    'container_manager',
  );

  expect(await person.call('GET', '/orders')).toMatchObject(SIGNED_OUT);
  expect(await line.closed).toBe(4401);
  expect((await (await signedInAgain(yard, person)).call('GET', '/inbox')).status).toBe(200);
});

test('giving someone the role that they hold signs nobody out', async ({ yard }) => {
  expect((await giveRole(yard.admin, yard.stacker, 'stacker_driver')).status).toBe(200);
  expect((await yard.stacker.call('GET', '/jobs')).status).toBe(200);
});

test('a former driver’s unfinished jobs return to Needs driver, and their records stay', async ({
  yard,
}) => {
  const { manager, customer } = yard;
  const driver = await yard.addPerson('stacker_driver', 'Lee Leaver');
  const job = async (opType: string) =>
    perform(manager, await place(customer, yardOrder({ opType })), 'accept', {
      driverId: driver.id,
    });
  const [waiting, begun, done] = [
    await job('empty_storage'),
    await job('storage_deliver'),
    await job('empty_storage'),
  ];
  await record(driver, begun, 'gate_in');
  await record(driver, done, 'gate_in');

  await giveRole(yard.admin, driver, 'truck_driver');
  expect(await listAll(manager, '/inbox', { segment: 'needs_driver' })).toMatchObject([
    { id: waiting.id, status: 'accepted', driverId: null, missingDrivers: ['stacker_driver'] },
    { id: begun.id, status: 'in_progress', driverId: null },
  ]);
  expect(await toldOf(manager, waiting)).toContain('Needs driver');
  expect((await view(customer, done)).milestones).toMatchObject([{ recordedByName: 'Lee Leaver' }]);

  const returned = await signedInAgain(yard, driver);
  expect(await listAll(returned, '/orders')).toEqual([]);
  expect(await returned.call('GET', `/orders/${done.id}`)).toMatchObject(DENIED);
});

test('nobody is left holding a job after losing the role at the same moment', async ({
  ownYard,
}) => {
  const yard = await ownYard();
  await times(8, async () => {
    const driver = await yard.addPerson('stacker_driver', 'Rae Racer');
    const order = await place(yard.customer);
    const [changed] = await Promise.all([
      giveRole(yard.admin, driver, 'customer'),
      attempt(yard.manager, order, 'accept', { driverId: driver.id }),
    ]);
    const { driverId } = await view(yard.manager, order);
    expect([changed.status, driverId]).toBeOneOf([
      [200, null],
      [409, driver.id],
    ]);
  });
});

test('a customer is not made staff while an order is open or a container is in the yard', async ({
  yard,
}) => {
  const { admin, manager, stacker } = yard;
  const person = await yard.addPerson('customer', 'Bo Busy');
  const order = await place(person);
  expect(await giveRole(admin, person, 'truck_driver')).toMatchObject(wrongState());

  await perform(manager, order, 'accept', { driverId: stacker.id });
  await record(stacker, order, 'gate_in');
  expect(await giveRole(admin, person, 'admin')).toMatchObject(wrongState());

  await perform(manager, order, 'release', { releasedAt: inHours(0) });
  expect((await giveRole(admin, person, 'truck_driver')).status).toBe(200);
});

test('the admin leaves the role only by handing it over, to one person', async ({ ownYard }) => {
  const yard = await ownYard();
  const { admin, manager, transport } = yard;
  expect(await giveRole(admin, admin, 'customer')).toMatchObject(wrongState());

  const answers = await Promise.all(
    [manager, transport].map((heir) => giveRole(admin, heir, 'admin')),
  );
  const heirs = answers.filter(({ status }) => status === 200).map(({ body }) => body.id);
  expect(heirs).toHaveLength(1);
  expect(idsOf(await yard.sql(`select id from users where role = 'admin'`))).toEqual(heirs);
  expect(await admin.call('GET', '/users')).toMatchObject(SIGNED_OUT);
  expect((await signedInAgain(yard, admin)).user.role).toBe('customer');
});

test('the admin finds people by name, email or role, a page at a time', async ({ ownYard }) => {
  const { admin, stacker, trucker } = await ownYard();
  const names = (await listAll(admin, '/users', { limit: 2 })).map(
    ({ displayName }) => displayName.split(' ')[0],
  );
  expect(names).toEqual(['Ada', 'Cora', 'Mona', 'Sam', 'Tess', 'Theo']);
  expect(await listAll(admin, '/users', { q: 'sam st' })).toEqual([stacker.user]);
  expect(await listAll(admin, '/users', { q: trucker.user.email.toUpperCase() })).toEqual([
    trucker.user,
  ]);
  expect(await listAll(admin, '/users', { role: 'truck_driver' })).toEqual([trucker.user]);
  expect(await listAll(admin, '/users', { q: '%' })).toEqual([]);
});

test('a customer who has become staff is told nothing more of their old orders', async ({
  yard,
}) => {
  const { admin, manager, stacker } = yard;
  const person = await yard.addPerson('customer', 'Nel Newhire');
  const order = await perform(manager, await place(person), 'accept', { driverId: stacker.id });
  await record(stacker, order, 'gate_in');
  await perform(manager, order, 'release', { releasedAt: inHours(0) });
  await giveRole(admin, person, 'truck_driver');

  await perform(manager, order, 'faults', { description: 'Dent' });
  expect(await toldOf(await signedInAgain(yard, person), order)).toEqual([]);
});

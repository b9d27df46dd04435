import { expect, vi } from 'vitest';
import { mailReminders } from '@/backend/chores/reminders';
import { perform, place } from '../../support/steps';
import { truckingOrder, yardOrder } from '../../support/yard';
import { test } from '../fixture';

/** Runs the reminders this many minutes from now, and returns the orders in each person's mail. */
async function remindAt(minutes: number, yard, backends = [yard.backend]) {
  yard.clock.aheadBy = minutes * 60_000;
  await Promise.all(backends.map(mailReminders));
  return yard.mail
    .splice(0)
    .map(({ to, text }) => [to, ...text.match(/GT-\d+/g)])
    .sort();
}

const digest = (person, ...orders) => [
  person.user.email,
  ...orders.map(({ reference }) => reference),
];

test('orders still waiting after 10 minutes go to their managers in one digest, each once', async ({
  ownYard,
}) => {
  const yard = await ownYard();
  const { customer, manager, transport } = yard;
  const colleague = await yard.addPerson('container_manager', 'Cole League');
  const waiting = [await place(customer), await place(customer)];
  const trucking = await place(customer, truckingOrder());
  await perform(manager, await place(customer), 'accept');
  await perform(customer, await place(customer), 'cancel');

  expect(await remindAt(9, yard)).toEqual([]);
  const late = await place(customer, truckingOrder());
  expect(await remindAt(10, yard)).toEqual([
    digest(manager, ...waiting),
    digest(transport, trucking),
    digest(colleague, ...waiting),
  ]);
  expect(await remindAt(11, yard)).toEqual([]);
  expect(await remindAt(20, yard)).toEqual([digest(transport, late)]);
});

test('an order is mailed once by two servers together, and not again after a restart', async ({
  ownYard,
}) => {
  const yard = await ownYard();
  const order = await place(yard.customer);
  const both = [yard.backend, (await yard.addServer()).backend];
  expect(await remindAt(10, yard, both)).toEqual([digest(yard.manager, order)]);
  expect(await remindAt(11, yard, [(await yard.addServer()).backend])).toEqual([]);
});

test('a digest that the mail server did not take goes next time, and holds up no other', async ({
  ownYard,
}) => {
  const yard = await ownYard();
  const [stored, trucked] = [
    await place(yard.customer),
    await place(yard.customer, truckingOrder()),
  ];
  const failing = vi.spyOn(yard.services.mailer, 'send').mockImplementation(async (message) => {
    if (message.to === yard.manager.user.email) throw new Error('Connection refused');
    yard.mail.push(message);
  });
  expect(await remindAt(10, yard)).toEqual([digest(yard.transport, trucked)]);
  failing.mockRestore();
  expect(await remindAt(11, yard)).toEqual([digest(yard.manager, stored)]);
});

test('the toggle silences reminders, and never sign-in codes', async ({ ownYard }) => {
  const yard = await ownYard();
  const { email } = await yard.manager.ok('PATCH', '/users/me', { notificationsEnabled: false });
  await place(yard.customer);
  expect(await remindAt(10, yard)).toEqual([]);
  await yard.nobody.ok('POST', '/auth/otp/request', { email });
  expect(yard.mail).toMatchObject([{ to: email }]);
});

test('a digest links each order, names the yard’s zone and keeps a name on its own line', async ({
  ownYard,
}) => {
  const yard = await ownYard({ env: { TIME_ZONE: 'Asia/Tokyo', REMINDER_MINUTES: '0' } });
  await yard.customer.ok('PATCH', '/users/me', { displayName: '<b>A & B</b>\r\nBcc: x' });
  const order = await place(yard.customer, yardOrder({ plannedTime: '2099-03-01T16:30:00Z' }));
  await mailReminders(yard.backend);

  const entry = `For <b>A & B</b> Bcc: x, planned 2 Mar 2099, 01:30 (Asia/Tokyo)\nhttp://yard.example.com/order/${order.id}`;
  expect(yard.mail).toEqual([
    {
      to: yard.manager.user.email,
      subject: 'Test Yard: 1 order waiting for you',
      text: expect.stringContaining(entry),
    },
  ]);
});

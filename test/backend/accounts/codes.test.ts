import { expect } from 'vitest';
import { Caller } from '../../support/caller';
import { times } from '../../support/steps';
import { PASSWORD } from '../../support/yard';
import { badField, SIGNED_OUT, test } from '../fixture';
import { askForCode, logIn, newEmail, otherThan, verify } from './sign-in';

const WRONG_CODE = badField('code', 'wrong or has expired');

test('a mailed code makes a customer, who then signs in by password', async ({ yard }) => {
  await yard.nobody.ok('POST', '/auth/otp/request', { email: ' Nina@Example.COM ' });
  const code = yard.lastCode('nina@example.com');
  const { body } = await verify(yard, 'NINA@example.com', code, {
    displayName: 'Nina',
    role: 'admin',
  });

  expect(body.user).toMatchObject({
    displayName: 'Nina',
    role: 'customer',
    email: 'nina@example.com',
  });
  const claims = JSON.parse(String(Buffer.from(body.token.split('.')[1], 'base64url')));
  expect(claims).toMatchObject({ sub: body.user.id, role: 'customer' });
  expect((await logIn(yard, ' nina@EXAMPLE.com')).body.user).toEqual(body.user);
});

test('a code works once, even when sent twice at the same moment', async ({ yard }) => {
  const email = newEmail();
  const code = await askForCode(yard, email);
  const answers = await times(4, () => verify(yard, email, code));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
});

test.for([
  [4, 200],
  [5, 400],
])('after %i wrong tries the right code gets %i', async ([wrongTries, status], { yard }) => {
  const email = newEmail();
  const code = await askForCode(yard, email);
  await times(wrongTries, () => verify(yard, email, otherThan(code)));
  expect((await verify(yard, email, code)).status).toBe(status);
});

test('a code is good for 10 minutes', async ({ ownYard }) => {
  const yard = await ownYard();
  const [prompt, late] = [newEmail(), newEmail()];
  const codes = [await askForCode(yard, prompt), await askForCode(yard, late)];
  yard.clock.aheadBy = 9 * 60_000;
  expect((await verify(yard, prompt, codes[0])).status).toBe(200);
  yard.clock.aheadBy = 10 * 60_000;
  expect(await verify(yard, late, codes[1])).toMatchObject(WRONG_CODE);
});

test('a new code voids the last, and works for its own address only', async ({ yard }) => {
  const [email, neighbour] = [newEmail(), newEmail()];
  const [first, second] = [await askForCode(yard, email), await askForCode(yard, email)];
  await askForCode(yard, neighbour);
  expect(await verify(yard, email, first)).toMatchObject(WRONG_CODE);
  expect(await verify(yard, neighbour, second)).toMatchObject(WRONG_CODE);
  expect((await verify(yard, email, second)).status).toBe(200);
});

test('a password that is too short does not use up the code', async ({ yard }) => {
  const email = newEmail();
  const code = await askForCode(yard, email);
  expect(await verify(yard, email, code, { password: 'short' })).toMatchObject(
    badField('password'),
  );
  expect((await verify(yard, email, code)).status).toBe(200);
});

test('codes and passwords are stored hashed', async ({ yard }) => {
  const email = newEmail();
  await verify(yard, email, await askForCode(yard, email));
  const stored = await yard.sql(
    'select code_hash, password_hash from sign_in_codes join users on email = address where email = $1',
    [email],
  );
  expect(stored).toEqual([
    {
      code_hash: expect.stringMatching(/^[\da-f]{64}$/),
      password_hash: expect.stringMatching(/^\$argon2id\$/),
    },
  ]);
});

test('no answer reveals whether an account exists', async ({ yard }) => {
  const answersFor = async (email: string) =>
    [
      await logIn(yard, email, 'not the password'),
      await yard.nobody.call('POST', '/auth/otp/request', { email }),
      await verify(yard, email, otherThan(yard.lastCode(email))),
    ].map(({ status, body }) => ({ status, body }));
  expect(await answersFor(newEmail())).toEqual(await answersFor(yard.manager.user.email));
});

test('a reset keeps the account, and ends its old password, tokens and sockets', async ({
  yard,
}) => {
  const driver = await yard.addPerson('truck_driver', 'Fay Forgetful');
  const { email } = driver.user;
  const line = await driver.listen();
  const form = { password: 'a new password', displayName: 'Someone Else' };
  const { body } = await verify(yard, email, await askForCode(yard, email), form);

  expect(await new Caller(yard.url, body.token).ok('GET', '/users/me')).toEqual(driver.user);
  expect(await line.closed).toBe(4401);
  expect(await driver.call('GET', '/users/me')).toMatchObject(SIGNED_OUT);
  expect(await logIn(yard, email, PASSWORD)).toMatchObject(SIGNED_OUT);
  expect((await logIn(yard, email, form.password)).status).toBe(200);
});

test('an accented password works from a keyboard that composes it differently', async ({
  yard,
}) => {
  const email = newEmail();
  await verify(yard, email, await askForCode(yard, email), { password: 'caf\u00E9 au lait' });
  expect((await logIn(yard, email, 'cafe\u0301 au lait')).status).toBe(200);
});

test.for([
  ['(202) 555-0141', '+12025550141'],
  ['202.555.0142', '+12025550142'],
  [' 1-202-555-0143 ', '+12025550143'],
  ['\u202A+1 202\u2011555\u20110144\u202C', '+12025550144'],
  ['＋１ ２０２ ５５５ ０１４５', '+12025550145'],
  ['+44 (0)20 7946 0958', '+442079460958'],
  ['(+44) 20/7946 0959', '+442079460959'],
])('the phone number %j is the account of %s', async ([typed, phone], { yard }) => {
  async function signInAs(spelling: string) {
    await yard.nobody.ok('POST', '/auth/otp/request', { phone: spelling });
    const form = { phone: spelling, code: yard.lastCode(phone) };
    return (await yard.nobody.ok('POST', '/auth/otp/verify', form)).user;
  }
  const user = await signInAs(typed);
  expect(user).toMatchObject({ phone, email: null, role: 'customer' });
  expect(await signInAs(phone)).toEqual(user);
});

test.for(['', 'call me', '12345', '555-0143', '202 555 0143 7777'])(
  'no code is sent to the phone number %j',
  async (phone, { yard }) => {
    expect(await yard.nobody.call('POST', '/auth/otp/request', { phone })).toMatchObject(
      badField('phone'),
    );
  },
);

test('a server with no SMS sender says so', async ({ yard, ownYard }) => {
  const { nobody } = await ownYard({ outside: { sms: undefined } });
  expect((await yard.nobody.ok('GET', '/yard')).phoneSignIn).toBe(true);
  expect((await nobody.ok('GET', '/yard')).phoneSignIn).toBe(false);
  expect(await nobody.call('POST', '/auth/otp/request', { phone: '+12025550143' })).toMatchObject(
    badField('phone', 'Sign in by email'),
  );
});

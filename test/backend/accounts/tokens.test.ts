import { randomUUID } from 'node:crypto';
import { createDecoder, createSigner } from 'fast-jwt';
import { expect } from 'vitest';
import { Caller, JSON_TYPE } from '../../support/caller';
import { place } from '../../support/steps';
import { PASSWORD } from '../../support/yard';
import { refusal, SIGNED_OUT, test } from '../fixture';
import { askForCode, logIn, newEmail, verify } from './sign-in';

const encoded = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');

const SPOILED = {
  'has expired': ({ claims, key }) => createSigner({ key })({ ...claims, exp: claims.iat - 1 }),
  'another server signed': ({ claims }) => createSigner({ key: randomUUID() })(claims),
  'names no stored session': ({ claims, key }) =>
    createSigner({ key })({ ...claims, sid: randomUUID() }),
  'has an altered role': ({ claims, parts }) =>
    `${parts[0]}.${encoded({ ...claims, role: 'admin' })}.${parts[2]}`,
  'is unsigned': ({ parts }) => `${encoded({ alg: 'none' })}.${parts[1]}.`,
  'has no header': ({ parts }) => `${encoded(null)}.${parts[1]}.${parts[2]}`,
  'is cut short': ({ parts }) => parts.join('.').slice(0, -5),
  'is not a token': () => 'undefined',
};

test.for(Object.entries(SPOILED))(
  'a token that %s opens neither the API nor a socket',
  async ([, spoil], { yard }) => {
    const { token } = yard.customer;
    const spoiled = spoil({
      claims: createDecoder()(token),
      parts: token.split('.'),
      key: yard.settings.JWT_SECRET,
    });
    const caller = new Caller(yard.url, spoiled);
    expect(await caller.call('GET', '/orders')).toMatchObject(SIGNED_OUT);
    expect(await (await caller.listen()).closed).toBe(4401);
  },
);

test('signing out ends that token and its socket on every server, and no other', async ({
  yard,
}) => {
  const desk = yard.manager;
  const phone = new Caller(yard.url, (await logIn(yard, desk.user.email)).body.token);
  const elsewhere = phone.at((await yard.addServer()).url);
  const [deskLine, phoneLine] = [await desk.listen(), await elsewhere.listen()];
  await elsewhere.ok('GET', '/inbox');

  await phone.ok('POST', '/auth/logout');
  expect(await elsewhere.call('GET', '/inbox')).toMatchObject(SIGNED_OUT);
  expect(await phoneLine.closed).toBe(4401);

  await place(yard.customer);
  await yard.caughtUp(deskLine);
  expect(deskLine.events).toHaveLength(2);
  expect((await desk.call('GET', '/inbox')).status).toBe(200);
});

test('a socket that does not sign in hears nothing and is closed', async ({ yard }) => {
  const line = await yard.nobody.connect();
  await place(yard.customer);
  expect(await line.closed).toBe(1008);
  expect(line.events).toEqual([]);
});

test('no code, password or token reaches the log, even when requests fail', async ({ ownYard }) => {
  const yard = await ownYard();
  yard.services.log.level = 'trace';
  const email = newEmail();
  const first = await askForCode(yard, email);
  const { token } = (await verify(yard, email, first)).body;
  await new Caller(yard.url, token).listen();
  await logIn(yard, email, `${PASSWORD}?`);
  await yard.nobody.send('POST', '/auth/login', `{"password":"${PASSWORD}"`, JSON_TYPE);

  // PostgreSQL quotes the whole row when a check fails.
  await yard.sql('alter table users add check (false) not valid');
  const second = await askForCode(yard, email);
  expect(await verify(yard, email, second)).toMatchObject(refusal(500, 'server_error'));

  const log = yard.logLines.join();
  expect(log).toContain('A request failed');
  expect(log).not.toMatch(new RegExp(`\\b(${first}|${second})\\b|${PASSWORD}|${token}|argon2id`));
});

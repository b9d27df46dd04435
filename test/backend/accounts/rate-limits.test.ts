import { expect } from 'vitest';
import { times } from '../../support/steps';
import { PASSWORD } from '../../support/yard';
import { refusal, test as base } from '../fixture';
import { askForCode, logIn, newEmail, verify } from './sign-in';

const TOO_MANY = refusal(429, 'rate_limited');
const countOf = (answers, status: number) =>
  answers.filter((answer) => answer.status === status).length;
const from = (address: string) => ({ 'x-forwarded-for': address });

const test = base.extend({
  /** Gives each of two servers on one database in turn. */
  either: [
    async ({ yard }, provide) => {
      const second = { nobody: yard.nobody.at((await yard.addServer()).url) };
      await provide((turn: number) => (turn % 2 ? yard : second));
    },
    { scope: 'file' },
  ],
});

test.for([
  ['email', ['busy@example.com', ' BUSY@example.com', 'Busy@Example.com']],
  ['phone', ['+12025550199', '(202) 555-0199', '202 555 0199']],
] as const)(
  'one %s gets 5 codes an hour from all servers, however it is typed',
  async ([kind, spellings], { yard, either }) => {
    const answers = await times(12, (turn) =>
      either(turn).nobody.call('POST', '/auth/otp/request', { [kind]: spellings[turn % 3] }),
    );
    expect([countOf(answers, 200), countOf(answers, 429)]).toEqual([5, 7]);
    expect([...yard.mail, ...yard.texts].filter(({ to }) => to === spellings[0])).toHaveLength(5);

    const refused = answers.find(({ status }) => status === 429);
    expect(refused.body.message).toMatch(/^Too many codes. Try again in (59|60) minutes$/);
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(3500);
  },
);

test('after 20 wrong codes in a day, not even a fresh one is checked', async ({ yard, either }) => {
  const email = newEmail();
  const answers = await times(26, (turn) => verify(either(turn), email, '000000'));
  expect([countOf(answers, 400), countOf(answers, 429)]).toEqual([20, 6]);
  expect(await verify(yard, email, await askForCode(yard, email))).toMatchObject(TOO_MANY);
});

test('10 wrong passwords stop the guessing on all servers, until a reset', async ({
  yard,
  either,
}) => {
  const { email } = (await yard.addPerson('customer', 'Gil Guessed')).user;
  // Without TRUST_PROXY, a forwarded address counts for nothing.
  const answers = await times(14, (turn) =>
    logIn(either(turn), email, 'wrong', from(`192.0.2.${turn}`)),
  );
  expect([countOf(answers, 401), countOf(answers, 429)]).toEqual([10, 4]);
  expect(await logIn(yard, email)).toMatchObject(TOO_MANY);

  await verify(yard, email, await askForCode(yard, email));
  expect((await logIn(yard, email)).status).toBe(200);
});

test('right passwords do not count against anyone', async ({ yard }) => {
  for (let turn = 0; turn < 11; turn += 1) {
    expect((await logIn(yard, yard.stacker.user.email)).status).toBe(200);
  }
});

test.for([
  ['192.0.2.N, 203.0.113.9', '203.0.113.10'],
  ['::ffff:203.0.113.9', '::ffff:203.0.113.10'],
  ['2001:db8::N:1', '2001:db8:0:1::1'],
])(
  'behind a proxy, wrong passwords from %s stop that place, and not the owner at %s',
  async ([guesser, owner], { ownYard }) => {
    const yard = await ownYard({ env: { TRUST_PROXY: 'true' } });
    const { email } = yard.manager.user;
    const guess = (turn: number, password = 'wrong') =>
      logIn(yard, email, password, from(guesser.replace('N', `${turn}`)));
    expect(countOf(await times(10, guess), 401)).toBe(10);
    expect(await guess(10, PASSWORD)).toMatchObject(TOO_MANY);
    expect((await logIn(yard, email, PASSWORD, from(owner))).status).toBe(200);
  },
);

test('one account takes 50 wrong passwords an hour from all places together', async ({
  ownYard,
}) => {
  const yard = await ownYard({ env: { TRUST_PROXY: 'true' } });
  const answers = await times(53, (turn) =>
    logIn(yard, yard.admin.user.email, 'wrong', from(`192.0.2.${turn}`)),
  );
  expect([countOf(answers, 401), countOf(answers, 429)]).toEqual([50, 3]);
});

test('50 people behind one address can each ask twice, sign up and mistype a password', async ({
  yard,
}) => {
  const statuses = await times(50, async () => {
    const email = newEmail();
    await askForCode(yard, email);
    const signedUp = await verify(yard, email, await askForCode(yard, email));
    return [signedUp.status, (await logIn(yard, email, 'a slip')).status];
  });
  expect(statuses).toEqual(Array(50).fill([200, 401]));
  expect((await logIn(yard, yard.manager.user.email)).status).toBe(200);
});

test('one network is sent at most 300 codes an hour', async ({ ownYard }) => {
  const { nobody, mail } = await ownYard();
  const ask = () => nobody.call('POST', '/auth/otp/request', { email: newEmail() });
  for (let round = 0; round < 10; round += 1) await times(30, ask);
  expect(await ask()).toMatchObject(TOO_MANY);
  expect(mail).toHaveLength(300);
});

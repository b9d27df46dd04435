import { execFile } from 'node:child_process';
import { expect } from 'vitest';
import { askForCode, verify } from './accounts/sign-in';
import { SIGNED_OUT, test } from './fixture';

function run(script: string, args: string[], settings = {}) {
  const env = { ...process.env, ...settings };
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', `backend/${script}.ts`, ...args],
      { env },
      (error, stdout, stderr) => resolve({ code: error?.code ?? 0, output: stdout + stderr }),
    );
  });
}

test('make-admin makes a new address the one admin, who sets a password by mailed code', async ({
  yard,
}) => {
  const { DATABASE_URL } = yard.settings;
  const email = 'owner@example.com';
  expect(await run('make-admin', [' Owner@Example.com'], { DATABASE_URL })).toEqual({
    code: 0,
    output: expect.stringContaining(`${email} is the admin`),
  });

  const { body } = await verify(yard, email, await askForCode(yard, email), {
    displayName: 'Olu Owner',
  });
  expect(body.user).toMatchObject({ role: 'admin', displayName: 'Olu Owner' });
  expect(await yard.sql(`select email from users where role = 'admin'`)).toEqual([{ email }]);
  expect(await yard.admin.call('GET', '/users')).toMatchObject(SIGNED_OUT);
});

test('make-admin without an address says how it is used', async () => {
  expect(await run('make-admin', [])).toEqual({
    code: 1,
    output: expect.stringContaining('Usage'),
  });
});

test('a missing setting stops the server with its name', async () => {
  expect(await run('main', [], { JWT_SECRET: '' })).toEqual({
    code: 1,
    output: expect.stringContaining('JWT_SECRET is not set'),
  });
});

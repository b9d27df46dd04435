import { expect } from 'vitest';
import { smtpMailer } from '@/backend/mail/smtp';
import { openSmtpServer } from '../../support/smtp';
import { refusal, test as base } from '../fixture';
import { verify } from './sign-in';

const email = "ann.o'neil+yard@example.com";
const codeIn = ({ text }) => /\d{6}/.exec(text)[0];
const ask = (yard) => yard.nobody.call('POST', '/auth/otp/request', { email });

const test = base.extend({
  mailing: async ({ ownYard, onTestFinished }, provide) => {
    const smtp = await openSmtpServer();
    onTestFinished(smtp.close);
    const mailer = smtpMailer(smtp.url, 'Hafen Süd <yard@example.com>');
    await provide({
      smtp,
      yard: await ownYard({ env: { COMPANY_NAME: 'Hafen Süd' }, outside: { mailer } }),
    });
  },
});

test('a code sent through an SMTP server signs its reader up', async ({
  mailing: { smtp, yard },
}) => {
  await ask(yard);
  expect(smtp.received).toEqual([
    {
      from: { name: 'Hafen Süd', address: 'yard@example.com' },
      to: [email],
      subject: 'Your Hafen Süd sign-in code',
      text: expect.stringContaining('good for 10 minutes'),
      html: false,
    },
  ]);
  expect((await verify(yard, email, codeIn(smtp.received[0]))).body.user.email).toBe(email);
});

test('a code that the mail server refuses is reported, not logged and not counted', async ({
  mailing: { smtp, yard },
}) => {
  smtp.refusing = true;
  for (let tries = 0; tries < 5; tries += 1) {
    expect(await ask(yard)).toMatchObject(refusal(503, 'unavailable'));
  }
  const log = yard.logLines.join();
  expect(log).toContain('Refused');
  expect(log).not.toMatch(new RegExp(`\\b(${smtp.received.map(codeIn).join('|')})\\b|p(@|%40)ss`));

  smtp.refusing = false;
  expect((await ask(yard)).status).toBe(200);
});

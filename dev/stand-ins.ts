import type { SmsSender } from '@/backend/auth/sms';
import type { Mailer } from '@/backend/mail/mailer';

export const localMailbox: Mailer = {
  send: async ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}`),
};

export const localSms: SmsSender = {
  send: async ({ to, text }) => console.log(`\nText message to ${to}: ${text}\n`),
};

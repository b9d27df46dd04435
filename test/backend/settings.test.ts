import { expect, test } from 'vitest';
import { readSettings } from '@/backend/settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://127.0.0.1/yard',
  JWT_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Yard <yard@example.com>',
  MEDIA_DIR: 'photos',
  PUBLIC_URL: 'https://yard.example.com/',
};

test('every missing setting is named at once', () => {
  const lines = Object.keys(REQUIRED).map((name) => `${name} is not set`);
  expect(() => readSettings({ JWT_SECRET: '  ' })).toThrow(lines.join('\n'));
});

test('by default the server stays on loopback, trusts no proxy and reminds after 10 minutes', () => {
  expect(readSettings(REQUIRED)).toMatchObject({
    HOST: '127.0.0.1',
    TRUST_PROXY: false,
    REMINDER_MINUTES: 10,
    PUBLIC_URL: 'https://yard.example.com',
  });
});

test('settings ignore case and surrounding spaces', () => {
  const typed = {
    CURRENCY: 'eur ',
    PHONE_REGION: 'de',
    TRUST_PROXY: 'TRUE',
    TIME_ZONE: ' Europe/Berlin\r',
  };
  expect(readSettings({ ...REQUIRED, ...typed })).toMatchObject({
    CURRENCY: 'EUR',
    PHONE_REGION: 'DE',
    TRUST_PROXY: true,
    TIME_ZONE: 'Europe/Berlin',
  });
});

test.for([
  ['JWT_SECRET', 's'.repeat(31)],
  ['DATABASE_URL', 'mysql://127.0.0.1/yard'],
  ['SMTP_URL', 'mail.example.com'],
  ['MAIL_FROM', 'Harbour Yard'],
  ['PUBLIC_URL', 'yard.example.com'],
  ['PUBLIC_URL', 'https://example.com/yard'],
  ['PORT', 'eighty'],
  ['CURRENCY', '€'],
  ['TIME_ZONE', 'Europe/Hamburg'],
  ['TIME_ZONE', 'BST'],
  ['TIME_ZONE', 'CET'],
  ['TIME_ZONE', '+02:00'],
  ['PHONE_REGION', 'UK'],
  ['TRUST_PROXY', 'perhaps'],
])('%s=%s is refused by name', ([name, value]) => {
  expect(() => readSettings({ ...REQUIRED, [name]: value })).toThrow(new RegExp(`^${name}: `));
});

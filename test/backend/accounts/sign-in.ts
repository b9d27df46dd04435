import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../../support/yard';

export const newEmail = () => `${randomUUID()}@example.com`;

export const otherThan = (code: string) => (code === '000000' ? '111111' : '000000');

export async function askForCode(yard, email: string) {
  await yard.nobody.ok('POST', '/auth/otp/request', { email });
  return yard.lastCode(email);
}

export const verify = ({ nobody }, email: string, code: string, more = {}) =>
  nobody.call('POST', '/auth/otp/verify', { email, code, password: PASSWORD, ...more });

export const logIn = ({ nobody }, email: string, password = PASSWORD, headers = {}) =>
  nobody.call('POST', '/auth/login', { email, password }, headers);

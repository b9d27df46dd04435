import {
  fieldValue,
  formValue,
  invalid,
  readDisplayName,
  readEmail,
  readForm,
  readNewPassword,
  readSignInCode,
  Refusal,
} from '@/domain';
import type { Backend } from '../backend';
import { inTransaction } from '../db/connect';
import { codeMail, codeText } from '../mail/letters';
import { createUser, lockUser, passwordHashOf, renameUser, setPasswordHash } from '../users/sql';
import { readAddress, type TypedAddress } from './address';
import { issueCode, redeemCode } from './codes';
import { hashPassword, passwordMatches } from './passwords';
import type { Allowances } from './rate-limits';
import { endSessionsOf, type SignedIn } from './sessions';

export interface CodeForm extends TypedAddress {
  code: string;
  displayName?: string;
  password?: string;
}

function passwordGuesses(email: string, network: string): Allowances {
  return { wrongPasswordsFromOnePlace: `${email} ${network}`, wrongPasswords: email };
}

/** Sends a code whether or not the address has an account, so the answer reveals neither. */
export async function sendCode(
  backend: Backend,
  typed: TypedAddress,
  network: string,
): Promise<void> {
  const { kind, value: to } = readAddress(typed, backend.settings.PHONE_REGION);
  const { sms, mailer, rateLimits, yard } = backend;
  if (kind === 'phone' && !sms) {
    throw new Refusal(
      invalid({ phone: 'This yard does not send text messages. Sign in by email' }),
    );
  }
  await rateLimits.spend({ codesFromNetwork: network, codesToAddress: to });
  const code = await issueCode(backend, to);
  try {
    if (kind === 'email') await mailer.send({ to, ...codeMail(yard, code) });
    else await sms?.send({ to, text: codeText(yard, code) });
  } catch (error) {
    // A sender's error may quote the message.
    backend.log.error(
      { reason: String(error).replaceAll(code, '******') },
      'A sign-in code could not be sent',
    );
    await rateLimits.refund({ codesToAddress: to });
    throw new Refusal({
      code: 'unavailable',
      message: 'The code could not be sent. Try again shortly',
    });
  }
}

/** Signs in by phone, or by email sets the password: for a new account or a forgotten one alike. */
export async function signInWithCode(
  backend: Backend,
  form: CodeForm,
  network: string,
): Promise<SignedIn> {
  const address = readAddress(form, backend.settings.PHONE_REGION);
  const { code, displayName, password } = formValue(
    readForm<{ code: string; displayName: string | null; password: string | null }>({
      code: readSignInCode(form.code),
      displayName: form.displayName?.trim() ? readDisplayName(form.displayName) : { value: null },
      password: address.kind === 'email' ? readNewPassword(form.password ?? '') : { value: null },
    }),
  );

  const guess = { failedSignInsFromNetwork: network, wrongCodes: address.value };
  await backend.rateLimits.spend(guess);
  if (!(await redeemCode(backend, address.value, code))) {
    throw new Refusal(invalid({ code: 'That code is wrong or has expired' }));
  }
  await backend.rateLimits.refund(guess);
  await backend.rateLimits.clear(passwordGuesses(address.value, network));

  const passwordHash = password && (await hashPassword(password));
  return inTransaction(backend.db, async (db) => {
    let user = (await lockUser(db, address)) ?? (await createUser(db, address, displayName));
    if (passwordHash) {
      // An account made on the command line gets its name from its owner's first sign-in.
      const unclaimed = !(await passwordHashOf(db, address.value));
      if (unclaimed && displayName) user = await renameUser(db, user, displayName);
      await setPasswordHash(db, user.id, passwordHash);
      await endSessionsOf(db, user.id);
    }
    return backend.sessions.open(db, user);
  });
}

export async function signInWithPassword(
  backend: Backend,
  form: { email: string; password: string },
  network: string,
): Promise<SignedIn> {
  const email = fieldValue('email', readEmail(form.email));
  const guess = { failedSignInsFromNetwork: network, ...passwordGuesses(email, network) };
  const wrong = new Refusal({ code: 'unauthenticated', message: 'Wrong email or password' });
  await backend.rateLimits.spend(guess);
  const stored = await passwordHashOf(backend.db, email);
  if (!(await passwordMatches(stored, form.password))) throw wrong;
  await backend.rateLimits.refund(guess);

  return inTransaction(backend.db, async (db) => {
    const user = await lockUser(db, { kind: 'email', value: email });
    // The password may have been reset while it was being checked.
    if (!user || (await passwordHashOf(db, email)) !== stored) throw wrong;
    return backend.sessions.open(db, user);
  });
}

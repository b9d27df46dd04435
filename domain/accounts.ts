import { LIMITS } from './limits';
import type { Person, Viewer } from './people';
import type { Reading } from './reading';
import { ACCESS_DENIED, type Objection, wrongState } from './refusal';
import { characterCount, dropSeparators, oneLine, plainCharacters, readRequiredText } from './text';

const EMAIL = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)+$/;

export function readEmail(typed: string): Reading<string> {
  const value = plainCharacters(typed).trim().toLowerCase();
  return value.length <= LIMITS.emailLength && EMAIL.test(value)
    ? { value }
    : { problem: 'Enter an email address, such as name@company.com' };
}

export function readDisplayName(typed: string): Reading<string> {
  return readRequiredText(oneLine(typed), 'Enter your name', LIMITS.nameLength);
}

export function readNewPassword(typed: string): Reading<string> {
  const length = characterCount(typed);
  if (length < LIMITS.passwordMinLength) {
    return { problem: `Use a password of at least ${LIMITS.passwordMinLength} characters` };
  }
  return length > LIMITS.passwordLength
    ? { problem: `Use a password of at most ${LIMITS.passwordLength} characters` }
    : { value: typed };
}

export function readSignInCode(typed: string): Reading<string> {
  const value = dropSeparators(plainCharacters(typed));
  return /^\d{6}$/.test(value) ? { value } : { problem: 'Enter the 6 digits of the code' };
}

/** `hasBusiness` is whether they have an open order, or a container in the yard. */
export function objectionToDeletingAccount(viewer: Viewer, hasBusiness: boolean): Objection | null {
  if (viewer.role !== 'customer') return ACCESS_DENIED;
  return hasBusiness ? wrongState('You still have an open order or a container in the yard') : null;
}

export function objectionToChangingRole(person: Person, hasBusiness: boolean): Objection | null {
  if (person.role === 'admin') {
    return wrongState('There is always one admin. Hand the role over to someone else instead');
  }
  return person.role === 'customer' && hasBusiness
    ? wrongState(`${person.displayName} still has an open order or a container in the yard`)
    : null;
}

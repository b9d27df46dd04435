import { hash, verify } from '@node-rs/argon2';

/** Keyboards differ in how they compose an accented letter, so both forms are one password. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Takes as long when there is no password to compare with, so timing reveals no account. */
export function passwordMatches(
  stored: string | null | undefined,
  typed: string,
): Promise<boolean> {
  return stored ? verify(stored, typed.normalize('NFKC')) : hashPassword(typed).then(() => false);
}

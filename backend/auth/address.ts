import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { fieldValue, invalid, plainCharacters, readEmail, Refusal } from '@/domain';

/** Where a code is sent: an email in lower case, or a phone number in E.164. */
export interface Address {
  kind: 'email' | 'phone';
  value: string;
}

export interface TypedAddress {
  email?: string;
  phone?: string;
}

export function readAddress({ email, phone }: TypedAddress, region: CountryCode): Address {
  if (phone === undefined)
    return { kind: 'email', value: fieldValue('email', readEmail(email ?? '')) };
  if (email !== undefined)
    throw new Refusal(invalid({ phone: 'Give an email or a phone number, not both' }));

  const number = parsePhoneNumberFromString(plainCharacters(phone), region);
  if (!number?.isPossible()) {
    throw new Refusal(invalid({ phone: 'Enter a whole phone number, such as +1 202 555 0143' }));
  }
  return { kind: 'phone', value: number.number };
}

import { phoneDigits } from './fieldRules';
import type { Worker } from './records';
import { nameKey } from './text';

// Seoul, a forwarding number, any other area or mobile code, then a company's line.
const KOREAN_NUMBER = /^(?:(02|050\d|0[13-9]\d)(\d{3,4})|(1[568]\d\d))(\d{4})$/;

/** What to dial. Null when the contact is anything more or less than one phone number. */
export function numberToDial(contact: string): string | null {
  const digits = phoneDigits(contact);
  return KOREAN_NUMBER.test(digits) || /^\+\d{8,15}$/.test(digits) ? digits : null;
}

/** A Korean number gets its hyphens. Anything else stays as it was typed. */
export function formatContact(contact: string): string {
  return KOREAN_NUMBER.exec(phoneDigits(contact))?.slice(1).filter(Boolean).join('-') ?? contact;
}

export function isSamePerson(one: Pick<Worker, 'name' | 'contact'>, other: Worker): boolean {
  return (
    nameKey(one.name) === nameKey(other.name) &&
    nameKey(phoneDigits(one.contact)) === nameKey(phoneDigits(other.contact))
  );
}

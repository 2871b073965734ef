import { groupDigits, withoutInvisibles } from './text';

// Korean Windows writes ₩ as a backslash.
const WON_BEFORE = String.raw`(?:\+ *)?(?:(?:[₩\\]|KRW|W|일?금) *)?`;
const DIGITS = String.raw`(\d+|\d{1,3}(?:,\d{3})+|\d{1,3}(?: \d{3})+)`;
const WON_AFTER = '(?: *(?:원정?|won|KRW|₩))?';
const AMOUNT = new RegExp(`^${WON_BEFORE}${DIGITS}(?:\\.00| *(만))?${WON_AFTER}$`, 'i');
// "180000,50" has a decimal comma. Dropping it would store a hundred times the amount.
const DECIMALS = /\.|,\d{1,2}\D*$/;
const TWO_AMOUNTS = /\d\D*\s\D*\d/;
const FULL_WIDTH = /[\uFF01-\uFF5E\uFFE6]/g;
const LONGEST_AMOUNT = 40;

function plainForm(text: string): string {
  return withoutInvisibles(text)
    .replace(FULL_WIDTH, (wide) => wide.normalize('NFKC'))
    .replace(/\p{Space_Separator}/gu, ' ')
    .trim();
}

/** Whole won from what people type or paste. Empty is 0; anything but one clear amount is null. */
export function parseWon(text: string): number | null {
  const plain = plainForm(text);
  if (plain === '') return 0;
  const [, digits, tenThousands] = (plain.length <= LONGEST_AMOUNT && AMOUNT.exec(plain)) || [];
  if (digits === undefined) return null;
  return Number(digits.replace(/\D/g, '')) * (tenThousands ? 10_000 : 1);
}

/** Whether more digits would make it an amount, as with "1,2" on the way to "1,250". */
export function isUnfinishedWon(text: string): boolean {
  return ['0', '00', '000'].some((more) => parseWon(text + more) !== null);
}

/** Names the reason that `parseWon` gave null. */
export function whyNotWon(text: string): string {
  const plain = plainForm(text).slice(0, LONGEST_AMOUNT);
  if (/^\D*[-−]/.test(plain)) return 'An amount cannot be negative';
  if (/[십백천만억]/.test(plain)) return 'Write the whole amount in digits, like 180,000';
  if (TWO_AMOUNTS.test(plain)) return 'Enter one amount, like 180,000';
  if (DECIMALS.test(plain)) return 'Use whole won with no decimals, like 180,000';
  if (/^[\d,]+$/.test(plain)) return 'Enter one amount in groups of three, like 180,000';
  return 'Use digits only, like 180,000';
}

export function formatWon(amount: number): string {
  return `${amount < 0 ? '−' : ''}₩${groupDigits(Math.abs(amount))}`;
}

/** What a money field starts with. Zero is left empty so that typing replaces it. */
export function wonAsInput(amount: number): string {
  return amount === 0 ? '' : groupDigits(amount);
}

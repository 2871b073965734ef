import { groupDigits } from './text';

const AMOUNT = /^₩?([\d,]*\d[\d,]*)(?:\.00)?원?$/;
// "180000,50" has a decimal comma. Dropping it would store a hundred times the amount.
const DECIMAL_COMMA = /,\d{1,2}원?$/;
// Banking apps and spreadsheets wrap copied amounts in invisible direction marks.
const SPACING = /[\s\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;
const FULL_WIDTH = /[\uFF01-\uFF5E\uFFE6]/g;
const LONGEST_AMOUNT = 40;

function plainForm(text: string): string {
  return text.replace(SPACING, '').replace(FULL_WIDTH, (wide) => wide.normalize('NFKC'));
}

/** Whole won from what people type or paste. Empty is 0; anything unclear is null. */
export function parseWon(text: string): number | null {
  const plain = plainForm(text);
  if (plain === '') return 0;
  if (plain.length > LONGEST_AMOUNT || DECIMAL_COMMA.test(plain)) return null;
  const digits = AMOUNT.exec(plain)?.[1];
  return digits === undefined ? null : Number(digits.replace(/,/g, ''));
}

/** Names the reason that `parseWon` gave null. */
export function whyNotWon(text: string): string {
  const plain = plainForm(text);
  if (/^₩?[-−]/.test(plain)) return 'An amount cannot be negative';
  if (/[십백천만억]/.test(plain)) return 'Write the whole amount in digits, like 180,000';
  if (plain.includes('.') || DECIMAL_COMMA.test(plain)) {
    return 'Use whole won with no decimals, like 180,000';
  }
  return 'Use digits only, like 180,000';
}

export function formatWon(amount: number): string {
  return `${amount < 0 ? '−' : ''}₩${groupDigits(Math.abs(amount))}`;
}

/** What a money field starts with. Zero is left empty so that typing replaces it. */
export function wonAsInput(amount: number): string {
  return amount === 0 ? '' : groupDigits(amount);
}

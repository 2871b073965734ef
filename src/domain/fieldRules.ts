import { number, string, type NumberSchema, type StringSchema } from 'yup';

import { formatWon, isUnfinishedWon, parseWon, whyNotWon } from './money';
import {
  characterCount,
  cleanLine,
  cleanText,
  groupDigits,
  isBlank,
  withoutInvisibles,
} from './text';
import { UNFINISHED } from './validation';

/** Works on the original value, so that a number in a backup is refused and not turned to text. */
export function storedText(tidy: (text: string) => string = String): StringSchema<string> {
  return string()
    .transform((_cast, original: unknown) =>
      typeof original === 'string' ? tidy(original) : original,
    )
    .typeError('This must be text')
    .nonNullable('This is missing')
    .defined('This is missing');
}

function limitedText(tidy: (text: string) => string, limit: number): StringSchema<string> {
  return storedText(tidy).test({
    message: `Use at most ${groupDigits(limit)} characters`,
    test: (text) => characterCount(text) <= limit,
  });
}

export const paragraphs = (limit: number): StringSchema<string> => limitedText(cleanText, limit);

export const optionalLine = (limit: number): StringSchema<string> => limitedText(cleanLine, limit);

export function requiredLine(limit: number, whenEmpty: string): StringSchema<string> {
  return optionalLine(limit).test(UNFINISHED, whenEmpty, (text) => !isBlank(text));
}

/** A name in a backup. Bandal 1.0 took one with nothing visible in it, so that must still open. */
export function storedName(limit: number): StringSchema<string> {
  return optionalLine(limit).min(1, 'This is empty');
}

export function wholeNumber(least: number): NumberSchema<number> {
  return number()
    .transform((_cast, original: unknown) => original)
    .typeError('This must be a number')
    .required('This is missing')
    .integer('This must be a whole number')
    .min(least, `This must be ${least} or more`)
    .max(Number.MAX_SAFE_INTEGER, 'This is too large');
}

export function storedWon(most: number): NumberSchema<number> {
  return wholeNumber(0).max(most, `The most is ${formatWon(most)}`);
}

export function typedWon(most: number): NumberSchema<number> {
  return storedWon(most)
    .transform((_cast, typed: string) => parseWon(typed) ?? 0)
    .test((_amount, context) => {
      const typed = context.originalValue as string;
      if (parseWon(typed) !== null) return true;
      const type = isUnfinishedWon(typed) ? UNFINISHED : 'format';
      return context.createError({ type, message: whyNotWon(typed) });
    });
}

export const newPassword = limitedText((text) => text.normalize('NFC'), 20).test(
  UNFINISHED,
  'Use 4 to 20 characters',
  (text) => characterCount(text) >= 4,
);

export const passwordConfirmation = storedText((text) => text.normalize('NFC')).test(
  (text, context) => {
    const { password } = context.parent as { password: string };
    const type = password.startsWith(text) ? UNFINISHED : 'mismatch';
    const message = text === '' ? 'Type the password again' : 'Passwords do not match';
    return text === password || context.createError({ type, message });
  },
);

export const givenPassword = storedText().test(
  UNFINISHED,
  'Enter your password',
  (text) => text !== '',
);

/** Without the punctuation that contacts apps add, and with Korea's +82 as the leading 0. */
export function phoneDigits(text: string): string {
  return withoutInvisibles(text)
    .normalize('NFKC')
    .replace(/[\s\p{Dash}.()[\]]/gu, '')
    .replace(/^\+820?/, '0');
}

export const mobileNumber = storedText(phoneDigits).test((digits, { createError }) => {
  if (digits.includes('+')) {
    const type = '+82'.startsWith(digits) ? UNFINISHED : 'country';
    return createError({ type, message: 'Leave out the country code, like 010-1234-5678' });
  }
  const type = /^\d{0,9}$/.test(digits) ? UNFINISHED : 'format';
  return (
    /^\d{10,11}$/.test(digits) ||
    createError({ type, message: 'Use 10 or 11 digits, like 010-1234-5678' })
  );
});

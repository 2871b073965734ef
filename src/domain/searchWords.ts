import {
  assemble,
  canBeChoseong,
  combineCharacter,
  disassemble,
  hasBatchim,
  removeLastCharacter,
} from 'es-hangul';

import { LIMITS } from './formRules';
import { characterCount, cleanLine, withoutInvisibles } from './text';

/** Folded text, and after it one letter within the range `next`, if there is one. */
export interface Spelling {
  text: string;
  next?: [first: string, last: string];
}

/** A word matches where any one of its spellings does. */
export type SearchWord = Spelling[];

const IGNORED = /[\s\p{Dash}'‘’ʼ`′\u0300-\u036F]/gu;
// Unicode does not decompose these.
const PLAIN_LETTERS: Record<string, string> = {
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ø: 'o',
  ı: 'i',
  ß: 'ss',
  ς: 'σ',
};
// 고 can still become 굏, which is four vowels of 28 endings further on.
const FURTHEST_GROWTH = 4 * 28;
// What a phone's twelve-key Hangul pad shows while a vowel is being built.
const VOWEL_DOTS = /[ㆍᆞᆢ]+$/;

/**
 * The form in which text is compared: no case, accents, letter width, spaces, hyphens or
 * apostrophes. Jobs store theirs, so a change here needs a migration.
 */
export function fold(text: string): string {
  return withoutInvisibles(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(/[đðłøıßς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .normalize('NFC');
}

/** None when no stored text could hold what was typed. */
function typedWords(typed: string): string[] {
  const line = cleanLine(typed);
  return characterCount(line) > LIMITS.jobDetails
    ? []
    : line.split(/\s/).filter((word) => fold(word) !== '');
}

const asTyped = (word: string): SearchWord => [{ text: fold(word) }];

export function exactWords(typed: string): SearchWord[] {
  return typedWords(typed).map(asTyped);
}

/** The syllables whose typing starts with those keys. Unicode keeps them side by side. */
function syllablesFrom(keys: string): Spelling['next'] {
  const initial = keys.charAt(0);
  if (!canBeChoseong(initial)) return undefined;
  const [first, last] = [combineCharacter(initial, 'ㅏ'), combineCharacter(initial, 'ㅣ', 'ㅎ')];
  if (keys === initial) return [first, last];

  const start = assemble([...keys]);
  const following = Array.from({ length: FURTHEST_GROWTH }, (_, offset) =>
    String.fromCharCode(start.charCodeAt(0) + offset),
  );
  const grown = following.filter(
    (syllable) => syllable <= last && disassemble(syllable).startsWith(keys),
  );
  return [start, grown.at(-1) ?? start];
}

/** The words if the last Hangul letter is half-typed, as in 욕ㅅ, 욗 or 욕시. Null if it cannot be. */
export function halfTypedWords(typed: string): SearchWord[] | null {
  const words = typedWords(typed);
  const word = (words.pop() ?? '').replace(VOWEL_DOTS, '');
  const [stem, letter] = [word.slice(0, -1), word.slice(-1)];
  const keys = disassemble(letter);
  if (!/[가-힣]/.test(letter) && !canBeChoseong(letter)) return null;

  const spellings: SearchWord = [{ text: fold(stem), next: syllablesFrom(keys) }];
  // A consonant can also stand alone, as in ㄱ자.
  if (canBeChoseong(letter)) spellings.push(...asTyped(word));
  // A final consonant may turn out to start the next syllable.
  if (hasBatchim(letter)) {
    spellings.push({
      text: fold(stem + removeLastCharacter(letter)),
      next: syllablesFrom(keys.slice(-1)),
    });
  }
  return [...words.map(asTyped), spellings];
}

/** Finds the word in folded text. */
export function patternOf(word: SearchWord): RegExp {
  const spellings = word.map(
    ({ text, next }) =>
      text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&') + (next ? `[${next.join('-')}]` : ''),
  );
  return new RegExp(spellings.join('|'));
}

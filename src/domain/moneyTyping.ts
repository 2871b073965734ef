import { parseWon } from './money';
import { groupDigits } from './text';

export interface TypedAmount {
  text: string;
  caret: number;
  /** Where the selected text starts, if there is any. It ends at the caret. */
  selectionStart?: number;
}

const digitsOf = (text: string): string => text.replace(/\D/g, '');

/** Splits the new text around what was typed. The old caret says which of two equal digits went. */
function locateEdit(
  before: TypedAmount,
  text: string,
): Record<'head' | 'removed' | 'inserted' | 'tail', string> {
  const old = before.text;
  const selectionStart = before.selectionStart ?? Infinity;
  const shortest = Math.min(old.length, text.length);
  const longestTail = Math.min(shortest, old.length - before.caret);
  let tail = 0;
  while (tail < longestTail && old[old.length - 1 - tail] === text[text.length - 1 - tail]) tail++;
  const forwardDelete =
    text === old.slice(0, before.caret) + old.slice(before.caret + 1) &&
    tail < old.length - before.caret;
  if (forwardDelete) tail = old.length - before.caret - 1;
  let head = 0;
  while (head < Math.min(shortest - tail, selectionStart) && old[head] === text[head]) head++;
  return {
    head: text.slice(0, head),
    removed: old.slice(head, old.length - tail),
    inserted: text.slice(head, text.length - tail),
    tail: text.slice(text.length - tail),
  };
}

function grouped(digitsBeforeCaret: string, digitsAfterCaret: string): TypedAmount {
  // Zeros stay while the caret is before them: "500" loses its 5 on the way to "600".
  const leading = digitsBeforeCaret.replace(/^0+(?=\d)/, '');
  const text = groupDigits(leading + digitsAfterCaret);
  let caret = 0;
  while (digitsOf(text.slice(0, caret)).length < leading.length) caret++;
  return { text, caret };
}

/**
 * Regroups a money field after one edit, keeping the caret beside the same digit. Text that is
 * not clearly an amount is left as it came, so that the form can say what is wrong with it.
 */
export function regroupAmount(before: TypedAmount, text: string): TypedAmount {
  const { head, removed, inserted, tail } = locateEdit(before, text);
  const asItCame = { text, caret: text.length - tail.length };

  const wasGrouped = before.text === groupDigits(digitsOf(before.text));
  const selected = before.selectionStart !== undefined;
  const onlyDigits = /^[\d,]{0,30}$/.test(text);

  // A quick thumb adds its digit before the phone has taken the last regrouping.
  const outran = /\d$/.test(text) && digitsOf(text).slice(0, -1) === digitsOf(before.text);
  if (wasGrouped && onlyDigits && outran && !selected && tail === '')
    return grouped(digitsOf(text), '');

  if (inserted.length > 1 || (!wasGrouped && /^\d+$/.test(text))) {
    const amount = parseWon(text);
    if (!Number.isSafeInteger(amount) || text.trim() === '') return asItCame;
    const digits = String(amount);
    const split = Math.max(0, digits.length - digitsOf(tail).length);
    return grouped(digits.slice(0, split), digits.slice(split));
  }

  // Only the field's own commas may move. One that was typed could part two numbers.
  if (!wasGrouped || !onlyDigits || inserted === ',') return asItCame;
  if (removed !== ',' || inserted !== '' || selected)
    return grouped(digitsOf(head + inserted), digitsOf(tail));
  // Deleting a comma would only put it back, so the digit beyond it goes.
  return before.caret > head.length
    ? grouped(digitsOf(head).slice(0, -1), digitsOf(tail))
    : grouped(digitsOf(head), digitsOf(tail).slice(1));
}

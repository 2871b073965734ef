import { fold, patternOf, type SearchWord } from './searchWords';

export interface TextRun {
  text: string;
  matched: boolean;
}

/** The text on one line with each word marked, from at most `lead` letters before the first. */
export function highlight(text: string, words: SearchWord[], lead = Infinity): TextRun[] | null {
  const patterns = words.map(patternOf);
  const whole = fold(text);
  if (!patterns.some((pattern) => pattern.test(whole))) return null;

  const letters = [...text.replace(/\n/g, ' ')];
  const folded = letters.map(fold);
  const letterAt = folded.flatMap((part, index) => Array<number>(part.length).fill(index));
  const matched = letters.map(() => false);
  for (const pattern of patterns) {
    const found = pattern.exec(folded.join(''));
    if (found)
      matched.fill(
        true,
        letterAt[found.index],
        Number(letterAt[found.index + found[0].length - 1]) + 1,
      );
  }

  const start = Math.max(0, matched.indexOf(true) - lead);
  const runs: TextRun[] = start > 0 ? [{ text: '…', matched: false }] : [];
  for (const [offset, letter] of letters.slice(start).entries()) {
    const run = runs.at(-1);
    if (run && run.matched === matched[start + offset]) run.text += letter;
    else runs.push({ text: letter, matched: matched[start + offset] === true });
  }
  return runs;
}

// iOS cuts stored text at a NUL, and UTF-8 decoders drop U+FEFF, so neither would survive.
const UNSTORABLE = /[\0\uFEFF]/g;
const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
// Web pages paste these, and a search typed with plain spaces would miss them.
const NO_BREAK_SPACES = /[\u00A0\u202F]/g;
const LINE_BREAKS = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;

/** The stored form of text that may have several lines. Never apply it to a field being typed in. */
export function cleanText(text: string): string {
  return text
    .replace(UNSTORABLE, '')
    .replace(SURROGATES, (units) => (units.length === 2 ? units : '\uFFFD'))
    .replace(LINE_BREAKS, '\n')
    .replace(NO_BREAK_SPACES, ' ')
    .normalize('NFC');
}

/** The stored form of a name or title. */
export function cleanLine(text: string): string {
  return cleanText(text)
    .replace(/[\n\t]+/g, ' ')
    .trim();
}

/** Banking and contacts apps wrap what they copy in direction marks, soft hyphens and the like. */
export function withoutInvisibles(text: string): string {
  return text.replace(/\p{Default_Ignorable_Code_Point}/gu, '');
}

export function isBlank(text: string): boolean {
  return withoutInvisibles(text).trim() === '';
}

/** Equal for two ways to type one name. Accents count, since Hùng and Hưng are two people. */
export function nameKey(name: string): string {
  return withoutInvisibles(name).normalize('NFKC').toLowerCase().replace(/\s/g, '');
}

export function characterCount(text: string): number {
  return text.replace(SURROGATES, '.').length;
}

export function groupDigits(digits: string | number): string {
  return String(digits).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 job", "1,200 jobs". */
export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${groupDigits(count)} ${count === 1 ? singular : plural}`;
}

/** "a, b and c", of the parts that apply. */
export function listOf(parts: (string | false)[]): string {
  const present = parts.filter((part) => part !== false);
  return [present.slice(0, -1).join(', '), present.at(-1)].filter(Boolean).join(' and ');
}

/** "2 jobs, 1 worker and 3 documents", from counts by plural name. Empty if all are zero. */
export function countsInWords(counts: Record<string, number>): string {
  return listOf(
    Object.entries(counts).map(
      ([plural, count]) => count > 0 && countOf(count, plural.slice(0, -1)),
    ),
  );
}

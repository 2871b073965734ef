export interface Excerpt {
  before: string;
  match: string;
  after: string;
}

/** The text on one line around the first match, with at most `lead` characters before it. */
export function excerptAround(text: string, term: string, lead: number): Excerpt | null {
  const line = text.replace(/\n/g, ' ');
  const found = new RegExp(term.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'), 'i').exec(line);
  if (found === null) return null;
  const before = [...line.slice(0, found.index)];
  return {
    before: (before.length > lead ? ['…', ...before.slice(-lead)] : before).join(''),
    match: found[0],
    after: line.slice(found.index + found[0].length),
  };
}

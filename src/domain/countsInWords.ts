import { countOf } from './text';

/** "2 jobs, 1 worker and 3 documents", from counts by plural name. Empty if all are zero. */
export function countsInWords(counts: Record<string, number>): string {
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([plural, count]) => countOf(count, plural.slice(0, -1)))
    .join(', ')
    .replace(/(.*), /, '$1 and ');
}

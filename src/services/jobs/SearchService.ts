import type { SearchTotals } from '../../domain/figures';
import type { PageRequest } from '../../domain/ports/repositories';
import type { LoggedJob } from '../../domain/records';
import { exactWords, halfTypedWords, type SearchWord } from '../../domain/searchWords';
import { cleanLine } from '../../domain/text';
import type { Context } from '../context';

const SUGGESTIONS = 4;

export class SearchService {
  constructor(private readonly context: Context) {}

  /**
   * Settles what a query means, once for its list, totals and photos. The last letter counts as
   * half-typed only when nothing matches, so that 방수 does not bring in 방순.
   */
  async wordsOf(typed: string): Promise<SearchWord[]> {
    const exact = exactWords(typed);
    const halfTyped = halfTypedWords(typed);
    if (halfTyped === null) return exact;
    return this.context.database.read(({ search }) => search.narrowestMatching(exact, halfTyped));
  }

  async jobs(words: SearchWord[], page: PageRequest, onlyWithPhotos = false): Promise<LoggedJob[]> {
    if (words.length === 0) return [];
    return this.context.database.read(({ search }) => search.jobs(words, page, onlyWithPhotos));
  }

  /** Null for an empty query. */
  async totals(words: SearchWord[]): Promise<SearchTotals | null> {
    if (words.length === 0) return null;
    return this.context.database.read(({ search }) => search.totals(words));
  }

  async suggestNames(typed: string): Promise<string[]> {
    const namesFor = async (words: SearchWord[] | null): Promise<string[]> =>
      words?.length
        ? this.context.database.read(({ search }) => search.jobNames(words, SUGGESTIONS + 1))
        : [];
    const exact = await namesFor(exactWords(typed));
    const names = exact.length > 0 ? exact : await namesFor(halfTypedWords(typed));
    return names.filter((name) => name !== cleanLine(typed)).slice(0, SUGGESTIONS);
  }
}

import { useCallback, useEffect, useMemo, useState } from 'react';

import type { SearchTotals } from '../../domain/figures';
import type { LoggedJob } from '../../domain/records';
import type { SearchWord } from '../../domain/searchWords';
import { useJobPages } from '../../hooks/useJobPages';
import { useLiveQuery, type QueryStatus } from '../../hooks/useLiveQuery';
import { useServices } from '../../hooks/useServices';

// Totals read every match, so they wait for the list and for a pause in typing.
const PAUSE_MS = 250;

interface Search {
  words: SearchWord[];
  /** Undefined while there is nothing to show yet. */
  jobs: LoggedJob[] | undefined;
  loadMore: () => void;
  /** Undefined until those of this very query are in. */
  totals: SearchTotals | undefined;
  reads: QueryStatus[];
}

export function useSearch(typed: string, onlyWithPhotos: boolean): Search {
  const { search } = useServices();
  const meaning = useLiveQuery(useCallback(() => search.wordsOf(typed), [search, typed]));
  // Equal words stay one object, so that coming back to the screen keeps the scroll position.
  const wordsKey = JSON.stringify(meaning.latest ?? []);
  const words = useMemo(() => JSON.parse(wordsKey) as SearchWord[], [wordsKey]);
  const pages = useJobPages(
    useCallback(
      (page) => search.jobs(words, page, onlyWithPhotos),
      [search, words, onlyWithPhotos],
    ),
  );

  const [settled, setSettled] = useState<SearchWord[]>([]);
  const listed = meaning.data !== undefined && pages.loaded !== undefined;
  useEffect(() => {
    if (!listed) return;
    const timer = setTimeout(() => setSettled(words), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [listed, words, typed]);
  const totals = useLiveQuery(useCallback(() => search.totals(settled), [search, settled]));

  // The last results stay until the next arrive, so the list does not blink at each letter.
  const latest = (pages.loaded ?? pages.latest)?.jobs.filter(
    (job) => !onlyWithPhotos || job.photos.length > 0,
  );
  return {
    words,
    jobs: listed || latest?.length ? latest : undefined,
    loadMore: pages.loadMore,
    totals: (settled === words && totals.data) || undefined,
    reads: [meaning, pages, totals],
  };
}

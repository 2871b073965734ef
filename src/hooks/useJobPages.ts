import { useCallback, useRef, useState } from 'react';

import { useLiveQuery, type QueryStatus } from './useLiveQuery';
import type { PageRequest } from '../domain/ports/repositories';
import type { LoggedJob } from '../domain/records';

const PAGE = 30;

type ReadPage = (page: PageRequest) => Promise<LoggedJob[]>;

interface Loaded {
  jobs: LoggedJob[];
  hasMore: boolean;
}

export interface JobPages extends QueryStatus {
  /** Undefined until the first page is in. */
  loaded: Loaded | undefined;
  /** The last first page, even of an earlier `readPage`. */
  latest: Loaded | undefined;
  loadMore: () => void;
}

async function load(readPage: ReadPage, before: LoggedJob[], count: number): Promise<Loaded> {
  const page = await readPage({ after: before.at(-1) ?? null, limit: count + 1 });
  return { jobs: [...before, ...page.slice(0, count)], hasMore: page.length > count };
}

/** A long list of jobs, read as far as it has been scrolled. `readPage` must be memoised. */
export function useJobPages(readPage: ReadPage, atLeast = 0): JobPages {
  // A fresh read goes as deep as the last, so that coming back keeps the scroll position.
  const depths = useRef(new WeakMap<ReadPage, number>());
  const {
    data: base,
    latest,
    failed,
    reload,
  } = useLiveQuery(
    useCallback(
      () => load(readPage, [], depths.current.get(readPage) ?? atLeast + PAGE),
      [readPage, atLeast],
    ),
  );
  const [longer, setLonger] = useState<{ base: Loaded; loaded: Loaded }>();
  const loaded = longer && longer.base === base ? longer.loaded : base;

  const loadMore = (): void => {
    if (!base || !loaded?.hasMore) return;
    depths.current.set(readPage, loaded.jobs.length + PAGE);
    load(readPage, loaded.jobs, PAGE).then((more) => setLonger({ base, loaded: more }), reload);
  };
  return { loaded, latest, loadMore, failed, reload };
}

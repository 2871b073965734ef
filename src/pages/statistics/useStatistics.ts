import { useCallback } from 'react';

import { monthOf } from '../../domain/dates';
import type { Totals } from '../../domain/figures';
import type { WorkerPay } from '../../domain/payday';
import { periodProblem, wholeMonth, type Period } from '../../domain/period';
import type { Month } from '../../domain/records';
import { useJobPages, type JobPages } from '../../hooks/useJobPages';
import { useLiveQuery, type QueryStatus } from '../../hooks/useLiveQuery';
import { useRetainedState } from '../../hooks/useRetainedState';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';

export interface Statistics {
  period: Period;
  problem: string | null;
  /** Also clears the results, so that Print never describes another period. */
  setPeriod: (period: Period) => void;
  query: () => void;
  busy: boolean;
  totals: Totals | undefined;
  view: 'jobs' | 'workers';
  setView: (view: Statistics['view']) => void;
  pages: JobPages;
  workers: WorkerPay[] | undefined;
  reads: QueryStatus[];
}

/** Given a month, it starts with that one queried. */
export function useStatistics(month: Month | undefined): Statistics {
  const { statistics } = useServices();
  const thisMonth = monthOf(useToday());
  const [view, setView] = useRetainedState<Statistics['view']>('view', 'jobs');
  const [{ period, queried }, setRequest] = useRetainedState('request', {
    period: wholeMonth(month ?? thisMonth),
    queried: month !== undefined,
  });
  const totals = useLiveQuery(
    useCallback(
      async () => (queried ? statistics.totals(period) : undefined),
      [statistics, period, queried],
    ),
  );
  const pages = useJobPages(
    useCallback(
      async (page) => (queried ? statistics.jobs(period, page) : []),
      [statistics, period, queried],
    ),
  );
  const wantsWorkers = queried && view === 'workers';
  const workers = useLiveQuery(
    useCallback(
      async () => (wantsWorkers ? statistics.byWorker(period) : undefined),
      [statistics, period, wantsWorkers],
    ),
  );
  return {
    view,
    setView,
    workers: workers.data,
    period,
    pages,
    problem: periodProblem(period),
    setPeriod: (changed) => setRequest({ period: changed, queried: false }),
    query: () => setRequest({ period, queried: true }),
    busy: queried && !totals.data && !totals.failed,
    totals: totals.data,
    reads: [totals, pages, workers],
  };
}

import { useCallback } from 'react';

import { monthOf } from '../../domain/dates';
import type { Totals } from '../../domain/figures';
import { periodProblem, wholeMonth, type Period } from '../../domain/period';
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
  pages: JobPages;
  reads: QueryStatus[];
}

export function useStatistics(): Statistics {
  const { statistics } = useServices();
  const thisMonth = wholeMonth(monthOf(useToday()));
  const [{ period, queried }, setRequest] = useRetainedState('request', {
    period: thisMonth,
    queried: false,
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
  return {
    period,
    pages,
    problem: periodProblem(period),
    setPeriod: (changed) => setRequest({ period: changed, queried: false }),
    query: () => setRequest({ period, queried: true }),
    busy: queried && !totals.data && !totals.failed,
    totals: totals.data,
    reads: [totals, pages],
  };
}

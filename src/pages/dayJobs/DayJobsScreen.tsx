import { CommonActions } from '@react-navigation/native';
import { useCallback, useMemo, type ReactElement } from 'react';

import { DayEditor } from './DayEditor';
import type { ShowDay } from './dayTypes';
import { LoadingScreen } from '../../components/frames/LoadingScreen';
import { formatDate } from '../../domain/dates';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import type { RouteParams, ScreenProps } from '../../routes/routeParams';

export function DayJobsScreen({ navigation, route }: ScreenProps<'DayJobs'>): ReactElement {
  const { date, jobId } = route.params;
  const { ledger } = useServices();
  const today = useToday();
  const query = useLiveQuery(useMemo(() => ledger.dayReader(date, jobId), [ledger, date, jobId]));
  const show = useCallback<ShowDay>(
    (shown, shownJobId) => {
      const [calendar, opened] = navigation.getState().routes;
      navigation.setParams({ date: shown, jobId: shownJobId });
      // Calendar follows a step to another date, but only from a day that was opened on it.
      if (opened?.key !== route.key || (opened.params as RouteParams['DayJobs']).date === shown)
        return;
      navigation.dispatch({
        ...CommonActions.setParams({ date: shown, chosenOn: today }),
        source: calendar?.key,
      });
    },
    [navigation, route.key, today],
  );

  if (!query.latest) return <LoadingScreen title={formatDate(date, 'withWeekday')} query={query} />;
  const { slot } = query.latest;
  const switching = !query.data && (slot.workDate !== date || slot.id !== jobId);
  return <DayEditor day={query.latest} requestedDate={date} switching={switching} show={show} />;
}

import { CommonActions } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, type ReactElement } from 'react';

import { DayEditor } from './DayEditor';
import type { ShowDay } from './dayTypes';
import { LoadingScreen } from '../../components/frames/LoadingScreen';
import { formatDate } from '../../domain/dates';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../routes/routeParams';

export function DayJobsScreen({ navigation, route }: ScreenProps<'DayJobs'>): ReactElement {
  const { date, jobId } = route.params;
  const { ledger } = useServices();
  const today = useToday();
  const query = useLiveQuery(useMemo(() => ledger.dayReader(date, jobId), [ledger, date, jobId]));
  const show = useCallback<ShowDay>(
    (date, jobId) => navigation.setParams({ date, jobId }),
    [navigation],
  );

  // Calendar follows along, so every way back arrives on the date last shown.
  useEffect(() => {
    const calendar = navigation.getState().routes[0];
    navigation.dispatch({
      ...CommonActions.setParams({ date, chosenOn: today }),
      source: calendar?.key,
    });
  }, [navigation, date, today]);

  if (!query.latest) return <LoadingScreen title={formatDate(date, 'withWeekday')} query={query} />;
  const { slot } = query.latest;
  const switching = !query.data && (slot.workDate !== date || slot.id !== jobId);
  return <DayEditor day={query.latest} requestedDate={date} switching={switching} show={show} />;
}

import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BackupReminder } from './BackupReminder';
import { DayAgenda } from './DayAgenda';
import { FailedPhotoRow } from './FailedPhotoRow';
import { Greeting } from './Greeting';
import { MonthFigures } from './MonthFigures';
import { PillBar } from './PillBar';
import { IconButton } from '../../components/buttons/IconButton';
import { MonthCalendar } from '../../components/calendar/MonthCalendar';
import { Card } from '../../components/cards/Card';
import { Screen } from '../../components/frames/Screen';
import { ReadFailure } from '../../components/notices/ReadFailure';
import { monthOf } from '../../domain/dates';
import type { JobSlot, WorkDate } from '../../domain/records';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../routes/routeParams';

export function CalendarScreen({ navigation, route }: ScreenProps<'Calendar'>): ReactElement {
  const { ledger } = useServices();
  const today = useToday();
  // A choice lasts for the day it was made on, so tonight's job is not logged under last night's date.
  const selected = route.params?.chosenOn === today ? route.params.date : today;
  // The selection moves with the month, so Job Info never opens a date that is out of sight.
  const month = monthOf(selected);
  const monthView = useLiveQuery(useCallback(() => ledger.month(month), [ledger, month]));

  const select = (date: WorkDate): void => navigation.setParams({ date, chosenOn: today });
  const openDay = (date: WorkDate, jobId?: string): void =>
    navigation.navigate('DayJobs', { date, jobId });
  const openJob = ({ workDate, id }: JobSlot): void => openDay(workDate, id);

  return (
    <Screen
      header={
        <Greeting today={today}>
          <IconButton
            label="Search jobs"
            icon="search"
            onPress={() => navigation.navigate('Search')}
          />
          <IconButton
            label="Settings"
            icon="settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </Greeting>
      }
      footer={
        <PillBar
          destinations={[
            { label: 'Job Info', icon: 'job', onPress: () => openDay(selected) },
            { label: 'Workers', icon: 'crew', onPress: () => navigation.navigate('Workers') },
            {
              label: 'Documents',
              icon: 'document',
              onPress: () => navigation.navigate('Documents'),
            },
            {
              label: 'Statistics',
              icon: 'statistics',
              onPress: () => navigation.navigate('Statistics'),
            },
          ]}
        />
      }
    >
      <ReadFailure of={[monthView]} />
      <FailedPhotoRow onOpen={openJob} />
      <Card style={styles.calendar}>
        <MonthCalendar
          month={month}
          today={today}
          selected={[selected]}
          jobsPerDate={monthView.data?.jobsPerDate}
          onPressDate={(date) => (date === selected ? openDay(date) : select(date))}
          onMonthChange={(shown) => select(shown === monthOf(today) ? today : `${shown}-01`)}
          onToday={() => select(today)}
        />
      </Card>
      <BackupReminder onOpen={() => navigation.navigate('Backup')} />
      {monthView.latest?.logIsEmpty === false && (
        <MonthFigures
          month={month}
          totals={monthView.data?.totals}
          onPress={() => navigation.navigate('Statistics', { month })}
        />
      )}
      <DayAgenda date={selected} onOpen={openJob} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingHorizontal: 7, paddingTop: 4, paddingBottom: 8 },
});

import type { ReactElement } from 'react';

import { PeriodSummary } from './PeriodSummary';
import { useStatistics } from './useStatistics';
import { Button } from '../../components/buttons/Button';
import { TextLink } from '../../components/buttons/TextLink';
import { DatePicker } from '../../components/calendar/DatePicker';
import { Screen } from '../../components/frames/Screen';
import { ScreenHeader } from '../../components/frames/ScreenHeader';
import { Notice } from '../../components/notices/Notice';
import { JobRow } from '../../components/rows/JobRow';
import { RowList } from '../../components/rows/RowList';
import { Sheet } from '../../components/sheets/Sheet';
import { crewNames } from '../../domain/crew';
import { formatDate } from '../../domain/dates';
import type { Period } from '../../domain/period';
import { useAction } from '../../hooks/useAction';
import { useRetainedState } from '../../hooks/useRetainedState';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../routes/routeParams';

const NOT_PRINTED = { message: 'The report could not be made', detail: 'Please try again.' };

export function StatisticsScreen({ navigation }: ScreenProps<'Statistics'>): ReactElement {
  const service = useServices().statistics;
  const statistics = useStatistics();
  const { period, pages } = statistics;
  const printing = useAction(period);
  const [end, pickEnd] = useRetainedState<keyof Period | null>('picking', null);

  return (
    <Screen
      scrolls={false}
      header={<ScreenHeader title="Statistics" />}
      footer={
        <>
          <Notice says={printing.failure} icon="info" />
          <Button
            label="Print"
            icon="print"
            tone="onPage"
            disabled={!statistics.totals?.jobs}
            busy={printing.busy}
            onPress={() => printing.run(() => service.print(period), NOT_PRINTED)}
          />
        </>
      }
      sheet={
        end && (
          <Sheet title={end === 'from' ? 'First day' : 'Last day'} onClose={() => pickEnd(null)}>
            <DatePicker
              near={period[end]}
              selected={[period[end]]}
              onPressDate={(date) => {
                statistics.setPeriod({ ...period, [end]: date });
                pickEnd(null);
              }}
            />
            <TextLink label="Cancel" onPress={() => pickEnd(null)} />
          </Sheet>
        )
      }
    >
      <RowList
        rows={pages.loaded?.jobs}
        onEndReached={pages.loadMore}
        header={<PeriodSummary statistics={statistics} onPickEnd={pickEnd} />}
        renderRow={(job) => (
          <JobRow
            job={job}
            overline={[formatDate(job.workDate, 'plain'), crewNames(job.crew)]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => navigation.navigate('DayJobs', { date: job.workDate, jobId: job.id })}
          />
        )}
      />
    </Screen>
  );
}

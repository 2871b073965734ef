import type { ReactElement } from 'react';

import { PeriodSummary } from './PeriodSummary';
import { useStatistics } from './useStatistics';
import { Button } from '../../components/Button';
import { DatePicker } from '../../components/calendar/DatePicker';
import { JobRow } from '../../components/JobRow';
import { Notice } from '../../components/Notice';
import { RowList } from '../../components/RowList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Sheet } from '../../components/Sheet';
import { TextLink } from '../../components/TextLink';
import { crewNames } from '../../domain/crew';
import { formatDate } from '../../domain/dates';
import type { Period } from '../../domain/period';
import { useAction } from '../../hooks/useAction';
import { useKept } from '../../hooks/useKept';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../routes/routeParams';

const NOT_PRINTED = { message: 'The report could not be made', detail: 'Please try again.' };

export function StatisticsScreen({ navigation }: ScreenProps<'Statistics'>): ReactElement {
  const service = useServices().statistics;
  const statistics = useStatistics();
  const { period, pages } = statistics;
  const printing = useAction();
  const [end, pickEnd] = useKept<keyof Period | null>('picking', null);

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

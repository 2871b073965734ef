import type { ReactElement } from 'react';

import { PeriodSummary } from './PeriodSummary';
import { useStatistics } from './useStatistics';
import { Button } from '../../components/buttons/Button';
import { TextLink } from '../../components/buttons/TextLink';
import { DatePicker } from '../../components/calendar/DatePicker';
import { InfoCard } from '../../components/cards/InfoCard';
import { Screen } from '../../components/frames/Screen';
import { ScreenHeader } from '../../components/frames/ScreenHeader';
import { Notice } from '../../components/notices/Notice';
import { JobRow } from '../../components/rows/JobRow';
import { ListRow } from '../../components/rows/ListRow';
import { RowList } from '../../components/rows/RowList';
import { Sheet } from '../../components/sheets/Sheet';
import { crewNames } from '../../domain/crew';
import { formatDate, monthOf } from '../../domain/dates';
import { formatWon } from '../../domain/money';
import { payeeKey, payeeName, type WorkerPay } from '../../domain/payday';
import type { Period } from '../../domain/period';
import type { LoggedJob, Month } from '../../domain/records';
import { countOf } from '../../domain/text';
import { useAction } from '../../hooks/useAction';
import { useRetainedState } from '../../hooks/useRetainedState';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../routes/routeParams';

type Row = LoggedJob | (WorkerPay & { id: string });

const NOT_PRINTED = { message: 'The report could not be made', detail: 'Please try again.' };

export function StatisticsScreen({ navigation, route }: ScreenProps<'Statistics'>): ReactElement {
  const service = useServices().statistics;
  const statistics = useStatistics(route.params?.month);
  const { period, pages } = statistics;
  const printing = useAction(period);
  const [picking, setPicking] = useRetainedState<{ end: keyof Period; month: Month } | null>(
    'picking',
    null,
  );
  const byJob = statistics.view === 'jobs';

  const renderRow = (row: Row): ReactElement =>
    'crew' in row ? (
      <JobRow
        job={row}
        overline={[formatDate(row.workDate, 'plain'), crewNames(row.crew)]
          .filter(Boolean)
          .join(' · ')}
        onPress={() => navigation.navigate('DayJobs', { date: row.workDate, jobId: row.id })}
      />
    ) : (
      <ListRow
        title={payeeName(row)}
        caption={countOf(row.days, 'day')}
        amount={formatWon(row.total)}
        onPress={() => navigation.navigate('WorkerPay', { period, payee: row })}
      />
    );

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
        picking && (
          <Sheet
            title={picking.end === 'from' ? 'First day' : 'Last day'}
            onClose={() => setPicking(null)}
          >
            <DatePicker
              month={picking.month}
              selected={[period[picking.end]]}
              onMonthChange={(month) => setPicking({ ...picking, month })}
              onPressDate={(date) => {
                statistics.setPeriod({ ...period, [picking.end]: date });
                setPicking(null);
              }}
            />
            <TextLink label="Cancel" onPress={() => setPicking(null)} />
          </Sheet>
        )
      }
    >
      <RowList<Row>
        rows={
          byJob
            ? pages.loaded?.jobs
            : statistics.workers?.map((pay) => ({ ...pay, id: payeeKey(pay) }))
        }
        onEndReached={byJob ? pages.loadMore : undefined}
        header={
          <PeriodSummary
            statistics={statistics}
            onPickEnd={(end) => setPicking({ end, month: monthOf(period[end]) })}
          />
        }
        empty={
          !byJob && statistics.totals?.jobs ? (
            <InfoCard icon="crew" title="No workers on these jobs" />
          ) : undefined
        }
        renderRow={renderRow}
      />
    </Screen>
  );
}

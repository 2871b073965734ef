import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/cards/Card';
import { Figures } from '../../components/cards/Figures';
import { InfoCard } from '../../components/cards/InfoCard';
import { Screen } from '../../components/frames/Screen';
import { ScreenHeader } from '../../components/frames/ScreenHeader';
import { Notice } from '../../components/notices/Notice';
import { ReadFailure } from '../../components/notices/ReadFailure';
import { ListRow } from '../../components/rows/ListRow';
import { RowList } from '../../components/rows/RowList';
import { formatDate, formatDateRange } from '../../domain/dates';
import { formatWon } from '../../domain/money';
import { payeeKey, payeeName, payOn } from '../../domain/payday';
import { groupDigits } from '../../domain/text';
import { useAction } from '../../hooks/useAction';
import { useJobPages } from '../../hooks/useJobPages';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../routes/routeParams';
import { layout } from '../../theme/layout';

const NOT_SHARED = { message: 'The message could not be shared', detail: 'Please try again.' };

/** One worker's dates, jobs and pay in a period. */
export function WorkerPayScreen({ navigation, route }: ScreenProps<'WorkerPay'>): ReactElement {
  const { period, payee } = route.params;
  const { statistics } = useServices();
  const sharing = useAction();
  const pages = useJobPages(
    useCallback((page) => statistics.jobs(period, page, payee), [statistics, period, payee]),
  );
  const everyone = useLiveQuery(
    useCallback(() => statistics.byWorker(period), [statistics, period]),
  );
  const pay = everyone.data?.find((other) => payeeKey(other) === payeeKey(payee));

  return (
    <Screen
      scrolls={false}
      header={
        <ScreenHeader
          title={payeeName(pay ?? payee)}
          caption={formatDateRange(period.from, period.to)}
        />
      }
      footer={
        <>
          <Notice says={sharing.failure} icon="info" />
          <Button
            label="Share"
            icon="export"
            disabled={!pay}
            busy={sharing.busy}
            onPress={() =>
              pay && sharing.run(() => statistics.shareStatement(period, pay), NOT_SHARED)
            }
          />
        </>
      }
    >
      <RowList
        compact
        rows={pages.loaded?.jobs}
        onEndReached={pages.loadMore}
        header={
          <View style={layout.stack}>
            <ReadFailure of={[pages, everyone]} />
            {pay && (
              <Card>
                <Figures
                  figures={[
                    { label: 'Days', value: groupDigits(pay.days) },
                    { label: 'Total', value: formatWon(pay.total) },
                  ]}
                />
              </Card>
            )}
          </View>
        }
        empty={<InfoCard icon="crew" title="No work in this period" />}
        renderRow={(job) => (
          <ListRow
            icon={null}
            title={job.name}
            caption={formatDate(job.workDate, 'withWeekday')}
            amount={formatWon(payOn(job, payee))}
            onPress={() => navigation.navigate('Participants', { jobId: job.id })}
          />
        )}
      />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Statistics } from './useStatistics';
import { Button } from '../../components/buttons/Button';
import { Segments } from '../../components/buttons/Segments';
import { Card } from '../../components/cards/Card';
import { Figures, moneyFigures, type Figure } from '../../components/cards/Figures';
import { InfoCard } from '../../components/cards/InfoCard';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { FieldPair } from '../../components/fields/FieldPair';
import { InView } from '../../components/frames/InView';
import { Notice } from '../../components/notices/Notice';
import { ReadFailure } from '../../components/notices/ReadFailure';
import { formatDate } from '../../domain/dates';
import { formatMargin, profitOf, type Totals } from '../../domain/figures';
import type { Period } from '../../domain/period';
import { groupDigits } from '../../domain/text';
import { layout } from '../../theme/layout';

const FIRST_ROWS = 170;

function periodFigures(totals: Totals): Figure[] {
  return [
    ...moneyFigures(totals),
    { label: 'Jobs', value: groupDigits(totals.jobs) },
    { label: 'Margin', value: formatMargin(totals), color: profitOf(totals) < 0 ? 'loss' : 'text' },
  ];
}

interface Props {
  statistics: Statistics;
  onPickEnd: (end: keyof Period) => void;
}

/** The period's controls, and its totals once it has been queried. */
export function PeriodSummary({ statistics, onPickEnd }: Props): ReactElement {
  const { period, problem, totals } = statistics;
  return (
    <View style={layout.stack}>
      <Card>
        <FieldPair>
          <ChoiceField
            label="From"
            icon="calendar"
            value={formatDate(period.from, 'plain')}
            onPress={() => onPickEnd('from')}
          />
          <ChoiceField
            label="To"
            icon="calendar"
            value={formatDate(period.to, 'plain')}
            onPress={() => onPickEnd('to')}
          />
        </FieldPair>
        <Notice icon="info" says={problem !== null && { message: problem }} />
        <Button
          label="Query"
          icon="search"
          disabled={problem !== null}
          busy={statistics.busy}
          onPress={statistics.query}
        />
      </Card>
      <ReadFailure of={statistics.reads} />
      {totals?.jobs === 0 && (
        <InfoCard
          icon="statistics"
          title="No jobs in this period"
          caption="Choose other dates and query again."
        />
      )}
      {totals && totals.jobs > 0 && (
        <InView when={period} roomBelow={FIRST_ROWS} style={layout.stack}>
          <Card compact>
            <Figures figures={periodFigures(totals)} />
          </Card>
          <Segments
            value={statistics.view}
            onChange={statistics.setView}
            options={[
              { value: 'jobs', label: 'By job' },
              { value: 'workers', label: 'By worker' },
            ]}
          />
        </InView>
      )}
    </View>
  );
}

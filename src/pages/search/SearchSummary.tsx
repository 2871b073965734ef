import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Segments } from '../../components/buttons/Segments';
import { Card } from '../../components/cards/Card';
import { Figures, moneyFigures } from '../../components/cards/Figures';
import { formatDateRange } from '../../domain/dates';
import type { SearchTotals } from '../../domain/figures';
import { countOf } from '../../domain/text';
import { layout } from '../../theme/layout';

export type SearchView = 'jobs' | 'photos';

interface Props {
  totals: SearchTotals | undefined;
  view: SearchView;
  onView: (view: SearchView) => void;
}

/** The figures of all matches, and the switch between their jobs and their photos. */
export function SearchSummary({ totals, view, onView }: Props): ReactElement {
  const caption =
    totals?.first && totals.last
      ? `${countOf(totals.jobs, 'job')} · ${formatDateRange(totals.first, totals.last)}`
      : 'Adding up…';
  return (
    <View style={layout.stack}>
      <Card compact>
        <Figures caption={caption} figures={moneyFigures(totals)} />
      </Card>
      <Segments
        value={view}
        onChange={onView}
        options={[
          { value: 'jobs', label: 'Jobs' },
          {
            value: 'photos',
            label: 'Photos',
            count: totals?.photos,
          },
        ]}
      />
    </View>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { profitOf, totalsOf } from '../../domain/figures';
import { formatWon } from '../../domain/money';
import type { LoggedJob } from '../../domain/records';
import { countOf } from '../../domain/text';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { layout } from '../../theme/layout';
import { surfaces } from '../../theme/surfaces';
import { AppText } from '../AppText';
import { IconButton } from '../buttons/IconButton';
import { Tappable } from '../buttons/Tappable';
import { profitColor } from '../cards/Figures';
import { JobCover } from '../photos/JobCover';

// Below this width the profit gets a line of its own, so that no amount breaks in two.
const SIDE_BY_SIDE_WIDTH = 340;
const SIDE_BY_SIDE_WIDTH_WHEN_CROWDED = 380;

interface Props {
  job: LoggedJob;
  onPress: () => void;
  /** A line above the name, such as the date. */
  overline?: string;
  /** In place of the plain name. */
  title?: ReactNode;
  /** In place of income and labour. */
  caption?: ReactNode;
  selected?: boolean;
  onMore?: () => void;
}

export function JobRow({
  job,
  onPress,
  overline,
  title,
  caption,
  selected,
  onMore,
}: Props): ReactElement {
  const totals = totalsOf([job]);
  const profit = profitOf(totals);
  const money = `Income\u00A0${formatWon(totals.income)} · Labour\u00A0${formatWon(totals.labour)}`;
  const crowded = onMore && job.photos.length > 0;
  const stacked = useIsNarrow(crowded ? SIDE_BY_SIDE_WIDTH_WHEN_CROWDED : SIDE_BY_SIDE_WIDTH);
  // Where the income is not shown, a day of a longer job would read as a plain loss.
  const profitLabel = (
    <AppText variant="caption">{caption && job.income === 0 ? 'No income' : 'Profit'}</AppText>
  );
  const profitAmount = (
    <AppText variant="strong" color={profitColor(profit)} figures>
      {formatWon(profit)}
    </AppText>
  );

  return (
    <View style={[surfaces.row, styles.row, selected && surfaces.selected]}>
      <Tappable
        label={null}
        accessibilityState={{ selected }}
        onPress={onPress}
        accessibilityHint={job.photos.length > 0 ? countOf(job.photos.length, 'photo') : undefined}
        style={[layout.row, styles.body, onMore && styles.beforeMore]}
      >
        <JobCover photos={job.photos} />
        <View style={layout.fill}>
          {overline !== undefined && <AppText variant="caption">{overline}</AppText>}
          <View style={styles.line}>
            <AppText variant="strong" style={layout.fill}>
              {title ?? job.name}
            </AppText>
            {!stacked && profitAmount}
          </View>
          <View style={styles.line}>
            <AppText
              variant="caption"
              numberOfLines={caption ? 2 : undefined}
              inControl={!caption}
              style={layout.fill}
            >
              {caption ?? money}
            </AppText>
            {!stacked && profitLabel}
          </View>
          {stacked && (
            <View style={styles.line}>
              {profitLabel}
              {profitAmount}
            </View>
          )}
        </View>
      </Tappable>
      {onMore && (
        <IconButton label="More" icon="more" ground="clear" ink="secondary" onPress={onMore} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1, paddingHorizontal: 14, paddingVertical: 10 },
  beforeMore: { paddingRight: 0 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});

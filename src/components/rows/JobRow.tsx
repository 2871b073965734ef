import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { profitOf, totalsOf } from '../../domain/figures';
import { formatWon } from '../../domain/money';
import type { LoggedJob } from '../../domain/records';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { surfaces } from '../../theme/surfaces';
import { AppText } from '../AppText';
import { IconButton } from '../buttons/IconButton';
import { Tappable } from '../buttons/Tappable';
import { profitColor } from '../cards/Figures';

// Below this width the profit gets a line of its own, so that no amount breaks in two.
const SIDE_BY_SIDE_WIDTH = 340;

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
  const stacked = useIsNarrow(SIDE_BY_SIDE_WIDTH);
  const profitLabel = <AppText variant="caption">Profit</AppText>;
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
        style={[styles.body, onMore && styles.beforeMore]}
      >
        {overline !== undefined && <AppText variant="caption">{overline}</AppText>}
        <View style={styles.line}>
          <AppText variant="strong" style={styles.leading}>
            {title ?? job.name}
          </AppText>
          {!stacked && profitAmount}
        </View>
        <View style={styles.line}>
          <AppText
            variant="caption"
            numberOfLines={caption ? 2 : undefined}
            inControl={!caption}
            style={styles.leading}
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
      </Tappable>
      {onMore && (
        <IconButton
          label="Move or copy"
          icon="more"
          ground="clear"
          ink="secondary"
          onPress={onMore}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1, paddingHorizontal: 14, paddingVertical: 10 },
  beforeMore: { paddingRight: 0 },
  leading: { flex: 1, minWidth: 0 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});

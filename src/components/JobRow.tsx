import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { profitColor } from './Figures';
import { IconButton } from './IconButton';
import { Tappable } from './Tappable';
import { profitOf, totalsOf } from '../domain/figures';
import { formatWon } from '../domain/money';
import type { JobWithCrew } from '../domain/records';
import { surfaces } from '../theme/surfaces';

interface Props {
  job: JobWithCrew;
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
          <AppText variant="strong" style={styles.name}>
            {title ?? job.name}
          </AppText>
          <AppText variant="strong" color={profitColor(profit)} figures>
            {formatWon(profit)}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText variant="caption" numberOfLines={caption ? 2 : undefined} style={styles.name}>
            {caption ?? money}
          </AppText>
          <AppText variant="caption">Profit</AppText>
        </View>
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
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  name: { flexGrow: 1, flexBasis: 130, minWidth: 0 },
});

import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { profitOf, type Totals } from '../../domain/figures';
import { formatWon } from '../../domain/money';
import { sizes, type ColorName } from '../../theme/tokens';
import { fontScaleLimits } from '../../theme/typography';
import { AppText } from '../AppText';

export interface Figure {
  label: string;
  value: string;
  color?: ColorName;
}

const AROUND_FIGURES = 2 * (sizes.gutter + 16);
const DIGIT_WIDTH_EM = 0.62;
const CAPITAL_WIDTH = 7.9;
const COLUMN_GAP = 16;

export const profitColor = (profit: number): ColorName => (profit < 0 ? 'loss' : 'profit');

/** Income, labour and profit. Blank until the totals are known. */
export function moneyFigures(totals: Totals | undefined, labourLabel = 'Labour'): Figure[] {
  const won = (amount: number | undefined): string =>
    amount === undefined ? ' ' : formatWon(amount);
  const profit = totals && profitOf(totals);
  return [
    { label: 'Income', value: won(totals?.income) },
    { label: labourLabel, value: won(totals?.labour) },
    { label: 'Profit', value: won(profit), color: profitColor(profit ?? 0) },
  ];
}

/** The most columns, then the largest type, in which the longest figure stays on one line. */
function fit(figures: Figure[], room: number): { columns: number; fontSize: number } {
  for (const columns of [3, 2]) {
    const fontSize = [16, 15, 14, 13].find((size) =>
      figures.every(
        ({ label, value }) =>
          Math.max(label.length * CAPITAL_WIDTH, value.length * size * DIGIT_WIDTH_EM) <=
          (room + COLUMN_GAP) / columns - COLUMN_GAP,
      ),
    );
    if (fontSize) return { columns, fontSize };
  }
  return { columns: 1, fontSize: 15 };
}

interface Props {
  /** What the figures are of. */
  caption?: string;
  figures: Figure[];
}

export function Figures({ caption, figures }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, sizes.column) - AROUND_FIGURES;
  const { columns, fontSize } = fit(figures, room / Math.min(fontScale, fontScaleLimits.control));
  const minWidth = `${99.9 / columns}%` as const;

  return (
    <View style={styles.grid}>
      {caption !== undefined && (
        <AppText variant="caption" style={styles.caption}>
          {caption}
        </AppText>
      )}
      {figures.map(({ label, value, color = 'text' }) => (
        <View key={label} testID={`figure-${label}`} accessible style={[styles.cell, { minWidth }]}>
          <AppText variant="label" inControl>
            {label}
          </AppText>
          <AppText
            variant="section"
            color={color}
            style={[styles.value, { fontSize }]}
            figures
            inControl
          >
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Each cell ends in a gap, and the last column's lies in the card's padding.
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10, marginRight: -COLUMN_GAP },
  caption: { width: '100%', paddingRight: COLUMN_GAP, marginBottom: -7 },
  cell: { maxWidth: '100%' },
  value: { minHeight: 22 },
});

import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { profitOf, type Totals } from '../domain/figures';
import { formatWon } from '../domain/money';
import { sizes, type ColorName } from '../theme/tokens';
import { fontScaleLimits } from '../theme/typography';

export interface Figure {
  label: string;
  value: string;
  color?: ColorName;
}

const AROUND_FIGURES = 2 * (sizes.gutter + 16);
const DIGIT_WIDTH = 10;
const CAPITAL_WIDTH = 8.2;
const COLUMN_GAP = 6;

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

/** Up to three even columns, and fewer when the longest figure needs the room. */
export function Figures({ figures }: { figures: Figure[] }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const widest = Math.max(
    ...figures.flatMap(({ label, value }) => [
      label.length * CAPITAL_WIDTH,
      value.length * DIGIT_WIDTH,
    ]),
  );
  const needed = widest * Math.min(fontScale, fontScaleLimits.control) + COLUMN_GAP;
  const fitting = Math.floor((Math.min(width, sizes.column) - AROUND_FIGURES) / needed);
  const minWidth = `${Math.floor(100 / Math.max(1, Math.min(3, fitting)))}%` as const;

  return (
    <View style={styles.grid}>
      {figures.map(({ label, value, color = 'text' }) => (
        <View key={label} testID={`figure-${label}`} accessible style={[styles.cell, { minWidth }]}>
          <AppText variant="label" inControl>
            {label}
          </AppText>
          <AppText variant="section" color={color} style={styles.value} figures inControl>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10 },
  cell: { maxWidth: '100%' },
  value: { fontSize: 16, minHeight: 22 },
});

import { createContext, memo, useContext, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { formatDate } from '../../domain/dates';
import type { WorkDate } from '../../domain/records';
import { countOf } from '../../domain/text';
import { colors, radii } from '../../theme/tokens';
import { fonts } from '../../theme/typography';
import { AppText } from '../AppText';

export interface GridState {
  today: WorkDate;
  selected: WorkDate[];
  /** Dates that cannot be chosen, because they have the job already. */
  taken?: WorkDate[];
  /** Undefined until the month has been read. */
  jobsPerDate: Record<WorkDate, number> | undefined;
  cellHeight: number;
  onPressDate: (date: WorkDate) => void;
}

export const GridContext = createContext<GridState | null>(null);

interface CellProps {
  date: WorkDate;
  jobs: number | undefined;
  isToday: boolean;
  selected: boolean;
  taken: boolean;
  height: number;
  onPress: (date: WorkDate) => void;
}

const Cell = memo(function Cell({
  date,
  jobs,
  isToday,
  selected,
  taken,
  height,
  onPress,
}: CellProps) {
  const spokenJobs = jobs === undefined ? '' : `, ${jobs ? countOf(jobs, 'job') : 'no jobs'}`;
  return (
    <Pressable
      testID={`day-${date}`}
      role="button"
      aria-label={formatDate(date, 'spoken') + spokenJobs + (taken ? ', taken' : '')}
      disabled={taken}
      accessibilityState={{ selected }}
      accessibilityHint={isToday ? 'Today' : undefined}
      onPress={() => onPress(date)}
      style={({ pressed }) => [
        styles.cell,
        { minHeight: height },
        (isToday || pressed) && styles.today,
        selected && styles.selected,
        taken && styles.taken,
      ]}
    >
      <AppText
        color={isToday ? 'accentText' : 'text'}
        style={[(isToday || selected) && styles.bold, taken && styles.struck]}
        inControl
      >
        {Number(date.slice(-2))}
      </AppText>
      <View
        testID={jobs ? `mark-${date}` : undefined}
        style={[styles.markSpace, Boolean(jobs) && styles.mark]}
      />
    </Pressable>
  );
});

/** Only `dateString` is used: the library's timestamp is in UTC and can name another day. */
export function DayCell({ date }: { date?: { dateString: string } }): ReactElement | null {
  const grid = useContext(GridContext);
  if (!grid || !date) return null;
  const day = date.dateString;
  return (
    <Cell
      date={day}
      jobs={grid.jobsPerDate && (grid.jobsPerDate[day] ?? 0)}
      isToday={day === grid.today}
      selected={grid.selected.includes(day)}
      taken={grid.taken?.includes(day) ?? false}
      height={grid.cellHeight}
      onPress={grid.onPressDate}
    />
  );
}

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: colors.clear,
  },
  today: { backgroundColor: colors.field },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  taken: { opacity: 0.4 },
  struck: { textDecorationLine: 'line-through' },
  bold: { fontFamily: fonts.bold },
  markSpace: { width: 18, height: 9 },
  mark: { borderTopLeftRadius: 9, borderTopRightRadius: 9, backgroundColor: colors.mark },
});

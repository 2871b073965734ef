import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Calendar, type CalendarProps } from 'react-native-calendars';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { stepMonth } from '../../domain/dates';
import type { Month } from '../../domain/records';
import { useTapShield } from '../../feedback/TapShield';
import { colors, sizes } from '../../theme/tokens';
import { AppText } from '../AppText';
import { DayCell, GridContext, type GridState } from './DayCell';
import { MonthChooser } from './MonthChooser';
import { MonthHeader } from './MonthHeader';

const WEEKDAYS = [...'SMTWTFS'];
const WEEKDAYS_HEIGHT = 21;
const SWIPE_DISTANCE = 40;
const GRID_THEME: CalendarProps['theme'] = {
  calendarBackground: colors.clear,
  weekVerticalMargin: 0,
};

function Weekdays(): ReactElement {
  return (
    <View style={styles.weekdays} aria-hidden>
      {WEEKDAYS.map((letter, index) => (
        <AppText key={index} variant="caption" style={styles.weekday} inControl>
          {letter}
        </AppText>
      ))}
    </View>
  );
}

// Keyed by month: the library would follow a new date one frame late, under the new month's title.
const Grid = memo(function Grid({ month }: { month: Month }) {
  return (
    <Calendar
      key={month}
      current={`${month}-01`}
      customHeader={Weekdays}
      dayComponent={DayCell}
      hideExtraDays
      theme={GRID_THEME}
      style={styles.grid}
    />
  );
});

interface Props extends Omit<GridState, 'cellHeight'> {
  month: Month;
  onMonthChange: (month: Month) => void;
  onToday: () => void;
  /** As high as six weeks, so that in a sheet the arrows stay under the thumb. */
  fixedHeight?: boolean;
}

/** The month with its marks and controls, for the home screen and for every date picker. */
export function MonthCalendar({
  month,
  onMonthChange,
  onToday,
  fixedHeight,
  ...grid
}: Props): ReactElement {
  const [choosing, setChoosing] = useState(false);
  // Six weeks must fit above the bar on a short phone.
  const { height, fontScale } = useWindowDimensions();
  const cellHeight = height < 640 ? 44 : sizes.touch;
  const sixWeeks = 6 * cellHeight + WEEKDAYS_HEIGHT * Math.max(1, fontScale);
  useTapShield(String(choosing));

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-15, 15])
        .failOffsetY([-20, 20])
        .onEnd(({ translationX }, finished) => {
          const target = stepMonth(month, translationX < 0 ? 1 : -1);
          if (finished && target && Math.abs(translationX) > SWIPE_DISTANCE) onMonthChange(target);
        }),
    [month, onMonthChange],
  );

  const show = (target: Month): void => {
    setChoosing(false);
    onMonthChange(target);
  };

  return (
    <View>
      <MonthHeader
        month={month}
        choosing={choosing}
        onToggleChooser={() => setChoosing(!choosing)}
        onMonthChange={show}
        onToday={() => {
          setChoosing(false);
          onToday();
        }}
      />
      <View style={fixedHeight && { minHeight: sixWeeks }}>
        {choosing ? (
          <MonthChooser month={month} onChoose={show} />
        ) : (
          <GestureDetector gesture={swipe} touchAction="pan-y">
            <View testID="month-grid" collapsable={false}>
              <GridContext value={{ ...grid, cellHeight }}>
                <Grid month={month} />
              </GridContext>
            </View>
          </GestureDetector>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: 'row', paddingBottom: 4 },
  weekday: { flex: 1, textAlign: 'center' },
});

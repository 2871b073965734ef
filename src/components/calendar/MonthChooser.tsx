import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIRST_YEAR, formatDate, LAST_YEAR } from '../../domain/dates';
import type { Month } from '../../domain/records';
import { layout } from '../../theme/layout';
import { surfaces } from '../../theme/surfaces';
import { sizes } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Chip } from '../buttons/Chip';
import { StepButtons } from '../buttons/StepButtons';
import { Tappable } from '../buttons/Tappable';

interface Choice {
  label: string;
  text: string;
  current: boolean;
  onPress: () => void;
}

/** The twelve months of a year, with the years a decade at a time for a far jump. */
export function MonthChooser({
  month,
  onChoose,
}: {
  month: Month;
  onChoose: (month: Month) => void;
}): ReactElement {
  const [year, setYear] = useState(Number(month.slice(0, 4)));
  const [showsYears, setShowsYears] = useState(false);
  const decade = year - (year % 10);

  const yearChoice = (offset: number): Choice => ({
    label: String(decade + offset),
    text: String(decade + offset),
    current: decade + offset === year,
    onPress: () => {
      setYear(decade + offset);
      setShowsYears(false);
    },
  });
  const monthChoice = (offset: number): Choice => {
    const choice = `${year}-${String(offset + 1).padStart(2, '0')}`;
    return {
      label: formatDate(choice, 'shortMonth'),
      text: formatDate(choice, 'monthName'),
      current: choice === month,
      onPress: () => onChoose(choice),
    };
  };
  const choices = Array.from({ length: showsYears ? 10 : 12 }, (_, offset) =>
    (showsYears ? yearChoice : monthChoice)(offset),
  );
  const step = (by: number): number | null => {
    const target = year + by * (showsYears ? 10 : 1);
    return target >= FIRST_YEAR && target <= LAST_YEAR ? target : null;
  };

  return (
    <View>
      <View style={styles.header}>
        <AppText variant="section" style={layout.fill} inControl>
          {showsYears ? `${decade}s` : year}
        </AppText>
        {!showsYears && (
          <Chip label="Choose year" text="Year" onPress={() => setShowsYears(true)} />
        )}
        <StepButtons
          unit={showsYears ? 'years' : 'year'}
          ground="clear"
          step={step}
          onStep={setYear}
        />
      </View>
      <View style={styles.grid}>
        {choices.map(({ label, text, current, onPress }) => (
          <Tappable
            key={label}
            label={label}
            accessibilityState={{ selected: current }}
            onPress={onPress}
            style={[
              surfaces.row,
              surfaces.sunken,
              layout.centred,
              styles.choice,
              current && surfaces.selected,
            ]}
          >
            <AppText variant="strong" inControl>
              {text}
            </AppText>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 8 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, padding: 6 },
  choice: { flexGrow: 1, flexBasis: '22%', minHeight: sizes.button },
});

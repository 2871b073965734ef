import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate, stepMonth } from '../../domain/dates';
import type { Month } from '../../domain/records';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { layout } from '../../theme/layout';
import { sizes } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Chip } from '../buttons/Chip';
import { StepButtons } from '../buttons/StepButtons';
import { AreaButton, TapArea } from '../buttons/TapArea';
import { Icon } from '../Icon';

interface Props {
  month: Month;
  choosing: boolean;
  onToggleChooser: () => void;
  onMonthChange: (month: Month) => void;
  onToday: () => void;
}

export function MonthHeader({
  month,
  choosing,
  onToggleChooser,
  onMonthChange,
  onToday,
}: Props): ReactElement {
  const narrow = useIsNarrow();
  return (
    <View style={layout.tightRow}>
      <TapArea onPress={onToggleChooser} style={styles.title}>
        <AppText variant={narrow ? 'section' : 'title'} style={layout.shrink} inControl>
          {formatDate(month, narrow ? 'shortMonth' : 'month')}
        </AppText>
        <Icon name="down" color="secondary" size={14} />
        <AreaButton label="Choose month" aria-expanded={choosing} />
      </TapArea>
      <Chip label="Today" onPress={onToday} />
      <StepButtons
        unit="month"
        ground="clear"
        step={(by) => stepMonth(month, by)}
        onStep={onMonthChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: sizes.touch,
    paddingLeft: 8,
  },
});

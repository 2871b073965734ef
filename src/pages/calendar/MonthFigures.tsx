import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AreaButton, TapArea } from '../../components/buttons/TapArea';
import { Card } from '../../components/cards/Card';
import { Figures, moneyFigures } from '../../components/cards/Figures';
import { Icon } from '../../components/Icon';
import { formatDate } from '../../domain/dates';
import type { Totals } from '../../domain/figures';
import type { Month } from '../../domain/records';
import { countOf } from '../../domain/text';

interface Props {
  month: Month;
  totals: Totals | undefined;
  onPress: () => void;
}

export function MonthFigures({ month, totals, onPress }: Props): ReactElement {
  const name = formatDate(month, 'fullMonthName');
  return (
    <TapArea onPress={onPress}>
      <Card compact>
        <Figures
          caption={totals ? `${name} · ${countOf(totals.jobs, 'job')}` : name}
          figures={moneyFigures(totals)}
        />
        <View style={styles.arrow}>
          <Icon name="next" color="secondary" size={16} />
        </View>
      </Card>
      <AreaButton label={`Figures of ${name}`} />
    </TapArea>
  );
}

const styles = StyleSheet.create({
  arrow: { position: 'absolute', top: 11, right: 14 },
});

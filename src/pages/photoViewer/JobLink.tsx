import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Tappable } from '../../components/buttons/Tappable';
import { Icon } from '../../components/Icon';
import { formatDate } from '../../domain/dates';
import type { Job } from '../../domain/records';
import { layout } from '../../theme/layout';
import { colors, radii } from '../../theme/tokens';

export function JobLink({ job, onPress }: { job: Job; onPress: () => void }): ReactElement {
  return (
    <Tappable
      label={null}
      accessibilityHint="Opens the job"
      onPress={onPress}
      style={[layout.row, styles.link]}
    >
      <View style={layout.fill}>
        <AppText variant="strong" color="onDark" numberOfLines={1} inControl>
          {job.name}
        </AppText>
        <AppText variant="caption" color="onDarkSoft" inControl>
          {formatDate(job.workDate, 'withWeekday')}
        </AppText>
      </View>
      <Icon name="next" color="onDarkSoft" size={18} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radii.row,
    backgroundColor: colors.onDarkWash,
  },
});

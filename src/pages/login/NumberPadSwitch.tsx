import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Tappable } from '../../components/buttons/Tappable';
import { layout } from '../../theme/layout';
import { surfaces } from '../../theme/surfaces';
import { colors, sizes } from '../../theme/tokens';

export function NumberPadSwitch({
  isOn,
  onPress,
}: {
  isOn: boolean;
  onPress: () => void;
}): ReactElement {
  return (
    <Tappable
      label="Number pad"
      accessibilityState={{ selected: isOn }}
      aria-pressed={isOn}
      onPress={onPress}
      style={[layout.centred, surfaces.row, styles.key, isOn && [surfaces.selected, styles.on]]}
    >
      <AppText variant="section" color={isOn ? 'accentText' : 'heading'} inControl>
        123
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  key: { minHeight: sizes.button, paddingHorizontal: 18 },
  on: { backgroundColor: colors.accentWash },
});

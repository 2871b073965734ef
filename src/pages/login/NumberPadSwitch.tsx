import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Tappable } from '../../components/buttons/Tappable';
import { layout } from '../../theme/layout';
import { surfaces } from '../../theme/surfaces';
import { colors, sizes } from '../../theme/tokens';

// "123" is an icon here, as on a keyboard. As text it would have to be the button's spoken name.
const DIGITS_123 =
  'M1.5 5L5 2.5V15.5 M10 6C10 1.5 18 1.5 18 6C18 9 13 12 10 15.5H18 ' +
  'M22.8 5C24 1.5 30.3 1.8 30.3 5.7C30.3 8 28 8.8 26.3 8.8C28.5 8.8 30.7 9.8 30.7 12.2C30.7 16.3 23.5 16.6 22.5 13';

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
      <Svg width={32} height={18} viewBox="0 0 32 18" aria-hidden>
        <Path
          d={DIGITS_123}
          fill="none"
          stroke={isOn ? colors.accentText : colors.heading}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  key: { minHeight: sizes.button, paddingHorizontal: 18 },
  on: { backgroundColor: colors.accentWash },
});

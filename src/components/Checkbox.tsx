import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { layout } from '../theme/layout';
import { colors, radii, sizes } from '../theme/tokens';

interface Props {
  label: string;
  caption: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, caption, checked, onChange }: Props): ReactElement {
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      label={label}
      accessibilityHint={caption}
      onPress={() => onChange(!checked)}
      style={[layout.row, styles.target]}
    >
      {checked ? <Icon name="check" variant="Bold" size={28} /> : <View style={styles.ring} />}
      <View style={layout.fill}>
        <AppText variant="strong">{label}</AppText>
        <AppText variant="caption">{caption}</AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch },
  ring: {
    width: 24,
    height: 24,
    margin: 2,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.secondary,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../theme/layout';
import { colors, radii, sizes } from '../../theme/tokens';
import { AppText } from '../AppText';
import { AreaButton, TapArea } from '../buttons/TapArea';
import { Icon } from '../Icon';

interface Props {
  label: string;
  caption?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, caption, checked, onChange }: Props): ReactElement {
  return (
    <TapArea onPress={() => onChange(!checked)} style={[layout.row, styles.target]}>
      {checked ? <Icon name="check" variant="Bold" size={28} /> : <View style={styles.ring} />}
      <View style={layout.shrink}>
        <AreaButton role="checkbox" aria-checked={checked} label={label}>
          <AppText variant="strong">{label}</AppText>
        </AreaButton>
        {caption !== undefined && <AppText variant="caption">{caption}</AppText>}
      </View>
    </TapArea>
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

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Tappable } from './Tappable';
import { surfaces } from '../../theme/surfaces';
import { colors, radii, sizes } from '../../theme/tokens';

interface Props {
  label: string;
  /** Shown in place of the label. */
  text?: string;
  selected?: boolean;
  onPress: () => void;
}

export function Chip({ label, text = label, selected, onPress }: Props): ReactElement {
  return (
    <Tappable
      label={label}
      onPress={onPress}
      accessibilityState={{ selected }}
      style={styles.target}
    >
      <View style={[styles.pill, selected && surfaces.selected]}>
        <AppText variant="chip" color="accentText" numberOfLines={1} inControl>
          {text}
        </AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    paddingHorizontal: 11,
    paddingVertical: 6,
    borderWidth: 2,
    borderColor: colors.clear,
    borderRadius: radii.pill,
    backgroundColor: colors.accentWash,
  },
});

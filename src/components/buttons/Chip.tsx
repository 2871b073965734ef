import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Tappable } from './Tappable';
import { colors, radii, sizes } from '../../theme/tokens';

interface Props {
  label: string;
  /** Shown in place of the label. */
  text?: string;
  onPress: () => void;
}

export function Chip({ label, text = label, onPress }: Props): ReactElement {
  return (
    <Tappable label={label} onPress={onPress} style={styles.target}>
      <View style={styles.pill}>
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
    paddingHorizontal: 13,
    paddingVertical: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.accentWash,
  },
});

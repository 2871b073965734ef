import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Tappable } from '../../components/buttons/Tappable';
import { Icon, type IconName } from '../../components/Icon';
import { layout } from '../../theme/layout';
import { colors, radii, sizes } from '../../theme/tokens';

interface Destination {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** The first destination is the main action, and stands out. */
export function PillBar({ destinations }: { destinations: Destination[] }): ReactElement {
  return (
    <View style={styles.bar}>
      {destinations.map(({ label, icon, onPress }, index) => (
        <Tappable
          key={label}
          label={label}
          onPress={onPress}
          style={[layout.centred, styles.item, index === 0 && styles.main]}
        >
          <Icon name={icon} color="onDark" variant={index === 0 ? 'Bold' : 'Linear'} />
          <AppText
            variant={index === 0 ? 'chip' : 'caption'}
            color="onDark"
            maxFontSizeMultiplier={1.15}
            style={styles.label}
          >
            {label}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    minHeight: sizes.bar,
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.coffee,
    boxShadow: `0 6px 14px ${colors.shadow}`,
  },
  item: { flexGrow: 1, minWidth: 56, gap: 1, borderRadius: radii.pill },
  main: { minWidth: 64, backgroundColor: colors.onDarkWash },
  label: { fontSize: 12 },
});

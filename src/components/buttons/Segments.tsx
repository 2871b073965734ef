import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AreaButton, TapArea } from './TapArea';
import { groupDigits } from '../../domain/text';
import { layout } from '../../theme/layout';
import { colors, radii, sizes } from '../../theme/tokens';
import { AppText } from '../AppText';

interface Props<Value> {
  options: { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A switch between views of the same records. */
export function Segments<Value>({ options, value: current, onChange }: Props<Value>): ReactElement {
  return (
    <View style={styles.track}>
      {options.map(({ value, label, count }) => {
        const selected = value === current;
        const look = {
          variant: 'strong',
          color: selected ? 'accentText' : 'secondary',
          inControl: true,
        } as const;
        return (
          <TapArea
            key={label}
            onPress={() => onChange(value)}
            style={[layout.tightRow, layout.centred, styles.segment, selected && styles.current]}
          >
            <AreaButton label={label} accessibilityState={{ selected }}>
              <AppText {...look}>{label}</AppText>
            </AreaButton>
            {count !== undefined && <AppText {...look}>{groupDigits(count)}</AppText>}
          </TapArea>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.card },
  segment: {
    flex: 1,
    gap: 5,
    minHeight: sizes.touch,
    borderWidth: 4,
    borderColor: colors.card,
    borderRadius: radii.pill,
  },
  current: { backgroundColor: colors.accentWash },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { Tappable } from './Tappable';
import { layout } from '../../theme/layout';
import { sizes } from '../../theme/tokens';

export function TextLink({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Tappable label={label} onPress={onPress} style={[layout.centred, styles.target]}>
      <AppText variant="strong" color="accentText">
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({ target: { minHeight: sizes.touch, paddingHorizontal: 4 } });

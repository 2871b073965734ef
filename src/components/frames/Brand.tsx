import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { layout } from '../../theme/layout';
import { colors } from '../../theme/tokens';
import { AppText } from '../AppText';

export function Brand({ size = 64 }: { size?: number }): ReactElement {
  return (
    <View style={layout.row}>
      <Svg width={size} height={size} viewBox="0 0 88 88" aria-hidden>
        <Rect width={88} height={88} rx={20} fill={colors.card} />
        <Path d="M17 54a27 27 0 0 1 54 0z" fill={colors.mark} />
        <Rect x={17} y={59} width={54} height={6} rx={3} fill={colors.accent} />
      </Svg>
      <View style={layout.shrink}>
        <AppText variant="title">Bandal</AppText>
        <AppText variant="caption">Crew Work Log</AppText>
      </View>
    </View>
  );
}

import { useEffect, type ReactElement } from 'react';
import { Animated, StyleSheet, type ViewProps } from 'react-native';

import { useMotion } from '../../hooks/useMotion';
import { colors, radii } from '../../theme/tokens';

const RISE = 10;

export function Card({ style, compact, ...rest }: ViewProps & { compact?: boolean }): ReactElement {
  const [translateY, moveTo] = useMotion(RISE);
  useEffect(() => moveTo(0, 260), [moveTo]);
  return (
    <Animated.View
      style={[styles.card, compact && styles.compact, style, { transform: [{ translateY }] }]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 16, borderRadius: radii.card, backgroundColor: colors.card },
  compact: { paddingVertical: 10 },
});

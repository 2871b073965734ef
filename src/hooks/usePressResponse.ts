import { useMemo } from 'react';
import type { Animated, ViewStyle } from 'react-native';

import { useMotion } from './useMotion';

interface PressResponse {
  style: Animated.WithAnimatedObject<ViewStyle>;
  handlers: Record<'onPressIn' | 'onPressOut', () => void>;
}

/** A control sinks and dims a little under the thumb, and fades when disabled. */
export function usePressResponse(disabled?: boolean | null): PressResponse {
  const [depth, moveTo] = useMotion(0);
  return useMemo(() => {
    const between = (...outputRange: number[]): Animated.AnimatedInterpolation<number> =>
      depth.interpolate({ inputRange: [0, 1], outputRange });
    return {
      style: {
        opacity: disabled ? between(0.45, 0.45) : between(1, 0.8),
        transform: [{ scale: between(1, 0.97) }],
      },
      handlers: { onPressIn: () => moveTo(1, 80), onPressOut: () => moveTo(0, 160) },
    };
  }, [depth, moveTo, disabled]);
}

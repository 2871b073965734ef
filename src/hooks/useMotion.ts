import { useCallback, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

type MoveTo = (toValue: number, duration: number) => void;

/** An animated value and the way to move it. With Reduce Motion it jumps to the end. */
export function useMotion(initial: number): [Animated.Value, MoveTo] {
  const reduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(initial));
  const moveTo = useCallback<MoveTo>(
    (toValue, duration) => {
      if (reduced) return value.setValue(toValue);
      Animated.timing(value, {
        toValue,
        duration,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start();
    },
    [value, reduced],
  );
  return [value, moveTo];
}

import type { ReactElement, ReactNode } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { usePressResponse } from '../../hooks/usePressResponse';

export const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** Required, so that no control is nameless. Null has a screen reader say all the text inside. */
  label: string | null;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Tappable({ label, onPress, style, ...rest }: TappableProps): ReactElement {
  const response = usePressResponse(rest.disabled);
  return (
    <AnimatedPressable
      role="button"
      aria-label={label ?? undefined}
      onPress={() => onPress()}
      style={[style, response.style]}
      {...response.handlers}
      {...rest}
    />
  );
}

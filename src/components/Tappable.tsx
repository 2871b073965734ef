import type { ReactElement, ReactNode } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { usePressResponse } from '../hooks/usePressResponse';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** Required, so that no control is nameless to a screen reader. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Tappable({ label, onPress, style, ...rest }: TappableProps): ReactElement {
  const response = usePressResponse(rest.disabled);
  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={[style, response.style]}
      {...response.handlers}
      {...rest}
    />
  );
}

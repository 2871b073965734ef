import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { AnimatedPressable } from './Tappable';
import { usePressResponse } from '../../hooks/usePressResponse';

const PressContext = createContext<PressableProps | null>(null);

interface AreaProps {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * A surface that a thumb can tap anywhere, but that holds more than a name. A screen reader meets
 * its `AreaButton` and then the rest as text, so a value or caption is never swallowed by a label.
 */
export function TapArea({ onPress, disabled, style, children }: AreaProps): ReactElement {
  const response = usePressResponse(disabled);
  const press = { onPress: () => onPress(), disabled, ...response.handlers };
  return (
    <AnimatedPressable accessible={false} tabIndex={-1} style={[style, response.style]} {...press}>
      <PressContext value={press}>{children}</PressContext>
    </AnimatedPressable>
  );
}

interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  /** The visible title. Without one, the button covers the whole area. */
  children?: ReactNode;
}

/** Outside a `TapArea` it is just its title. */
export function AreaButton({ label, children, ...rest }: ButtonProps): ReactNode {
  const press = useContext(PressContext);
  if (press === null) return children;
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={children ? styles.aroundTitle : styles.overArea}
      {...press}
      {...rest}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  aroundTitle: { paddingVertical: 14, marginVertical: -14 },
  overArea: { position: 'absolute', inset: 0, zIndex: 1 },
});

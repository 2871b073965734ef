import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useScrollIntoView } from '../../hooks/useScrollIntoView';

interface Props extends ViewProps {
  when: unknown;
  /** How much of what follows should come into sight with it. */
  roomBelow?: number;
}

/** A view that scrolls into sight each time that `when` gets a new value that is not false. */
export function InView({ when, roomBelow, ...rest }: Props): ReactElement {
  const view = useScrollIntoView(when, roomBelow);
  return <View ref={view} collapsable={false} {...rest} />;
}

import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useScrollIntoView } from '../../hooks/useScrollIntoView';

/** A view that scrolls into sight each time that `when` gets a new value that is not false. */
export function InView({ when, ...rest }: ViewProps & { when: unknown }): ReactElement {
  const view = useScrollIntoView(when);
  return <View ref={view} collapsable={false} {...rest} />;
}

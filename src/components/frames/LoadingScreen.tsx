import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import type { QueryStatus } from '../../hooks/useLiveQuery';
import { colors } from '../../theme/tokens';
import { ReadFailure } from '../notices/ReadFailure';

/** Stands in for an editor until its record is read, so that nothing is typed over unread text. */
export function LoadingScreen({
  title,
  query,
}: {
  title: string;
  query: QueryStatus;
}): ReactElement {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {query.failed ? (
        <ReadFailure of={[query]} />
      ) : (
        <ActivityIndicator aria-label="Loading" color={colors.accent} />
      )}
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { Notice } from './Notice';
import type { QueryStatus } from '../../hooks/useLiveQuery';
import { Button } from '../buttons/Button';

/** Draws nothing unless one of the queries failed. */
export function ReadFailure({ of: queries }: { of: QueryStatus[] }): ReactElement {
  const failed = queries.filter((query) => query.failed);
  return (
    <Notice icon="info" says={failed.length > 0 && { message: 'This could not be loaded' }}>
      <Button
        label="Try again"
        tone="onPage"
        onPress={() => failed.forEach(({ reload }) => reload())}
      />
    </Notice>
  );
}

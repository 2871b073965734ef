import type { ReactElement } from 'react';

import { AppText } from '../AppText';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (message === undefined) return null;
  return (
    <AppText variant="caption" color="loss" role="alert" aria-live="polite">
      {message}
    </AppText>
  );
}

import type { ReactElement, ReactNode } from 'react';

import { Card } from './Card';
import { Emblem, type EmblemProps } from './Emblem';

/** A card that opens with an icon and a sentence: an empty list, or a section with its controls. */
export function InfoCard({
  children,
  ...emblem
}: EmblemProps & { children?: ReactNode }): ReactElement {
  return (
    <Card>
      <Emblem {...emblem} />
      {children}
    </Card>
  );
}

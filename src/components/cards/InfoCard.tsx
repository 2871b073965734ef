import type { ReactElement, ReactNode } from 'react';

import { Card } from './Card';
import { RowContent, type RowContentProps } from '../rows/RowContent';

/** A card that opens with an icon and a sentence: an empty list, or a section with its controls. */
export function InfoCard({
  children,
  ...content
}: RowContentProps & { children?: ReactNode }): ReactElement {
  return (
    <Card>
      <RowContent {...content} />
      {children}
    </Card>
  );
}

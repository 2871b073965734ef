import type { ReactElement } from 'react';

import { Checkbox } from '../../components/fields/Checkbox';
import { formatWon } from '../../domain/money';

interface Props {
  income: number;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

/** Off by default, so that a job of several days is not counted once for each. */
export function IncomeChoice({ income, ...choice }: Props): ReactElement | null {
  if (income === 0) return null;
  return (
    <Checkbox
      label="Copy the income too"
      caption={`Only if ${formatWon(income)} is paid again`}
      {...choice}
    />
  );
}

import type { ReactElement } from 'react';

import { IconButton } from './IconButton';
import type { ColorName } from '../../theme/tokens';

interface Props<Value> {
  unit: 'day' | 'month' | 'year' | 'years' | 'photo';
  /** The value one step back or on. Null past the end. */
  step: (by: -1 | 1) => Value | null;
  onStep: (value: Value) => void;
  ground?: ColorName;
  ink?: ColorName;
}

/** Previous and Next. */
export function StepButtons<Value>({ unit, step, onStep, ...look }: Props<Value>): ReactElement {
  const button = (word: string, icon: 'previous' | 'next', target: Value | null): ReactElement => (
    <IconButton
      label={`${word} ${unit}`}
      icon={icon}
      disabled={target === null}
      onPress={() => target !== null && onStep(target)}
      {...look}
    />
  );
  return (
    <>
      {button('Previous', 'previous', step(-1))}
      {button('Next', 'next', step(1))}
    </>
  );
}

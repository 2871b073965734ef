import type { ReactElement, ReactNode } from 'react';

import { TroubleScreen } from './TroubleScreen';
import { useAction } from '../../hooks/useAction';
import type { OpenProblem } from '../../services/launch';

const ADVICE: Record<OpenProblem, string> = {
  damaged: 'Its file is damaged. Nothing has been erased.',
  newer: 'It was saved by a newer Bandal. Update the app. Your records are untouched.',
  full: 'This phone’s storage is full. Free some space, but do not remove Bandal.',
  unavailable: 'Your records are untouched. If this goes on, restart the phone.',
};

interface Props {
  problem: OpenProblem;
  cause: string;
  onRetry: () => Promise<void>;
  sheet?: ReactNode;
  children?: ReactNode;
}

export function OpenFailedScreen({ problem, onRetry, ...rest }: Props): ReactElement {
  const { run, busy } = useAction();
  return (
    <TroubleScreen
      title="The log could not be opened"
      caption={ADVICE[problem]}
      busy={busy}
      onRetry={() => run(onRetry)}
      {...rest}
    />
  );
}

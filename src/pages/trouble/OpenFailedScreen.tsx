import type { ReactElement } from 'react';

import { TroubleScreen } from './TroubleScreen';
import { Button } from '../../components/buttons/Button';
import { InfoCard } from '../../components/cards/InfoCard';
import { useAction } from '../../hooks/useAction';
import type { Launcher, OpenProblem } from '../../services/launch';

const ADVICE: Record<OpenProblem, string> = {
  damaged: 'Its file is damaged. Nothing has been erased.',
  newer: 'It was saved by a newer Bandal. Update the app. Your records are untouched.',
  full: 'This phone’s storage is full. Free some space, but do not remove Bandal.',
  unavailable: 'Your records are untouched. If this goes on, restart the phone.',
};

export function OpenFailedScreen({
  problem,
  cause,
  launcher,
}: {
  problem: OpenProblem;
  cause: string;
  launcher: Launcher;
}): ReactElement {
  const { run, busy } = useAction();
  return (
    <TroubleScreen
      title="The log could not be opened"
      caption={ADVICE[problem]}
      cause={cause}
      busy={busy}
      onRetry={() => run(() => launcher.open())}
    >
      {problem === 'damaged' && (
        <InfoCard
          icon="backup"
          title="Restore a backup"
          caption="The damaged log and its photos are kept aside on this phone."
        >
          <Button label="Restore" tone="onCard" onPress={() => run(() => launcher.startOver())} />
        </InfoCard>
      )}
    </TroubleScreen>
  );
}

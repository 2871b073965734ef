import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { InfoCard } from '../../components/InfoCard';
import { Screen } from '../../components/Screen';
import { Welcome } from '../../components/Welcome';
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
  launcher,
}: {
  problem: OpenProblem;
  launcher: Launcher;
}): ReactElement {
  const { run, busy } = useAction();
  return (
    <Screen
      footer={
        <Button
          label="Try again"
          icon="repeat"
          busy={busy}
          onPress={() => run(() => launcher.open())}
        />
      }
    >
      <Welcome title="The log could not be opened" caption={ADVICE[problem]} airy />
      {problem === 'damaged' && (
        <InfoCard
          icon="backup"
          title="Restore a backup"
          caption="The damaged log and its photos are kept aside on this phone."
        >
          <Button label="Restore" tone="onCard" onPress={() => run(() => launcher.startOver())} />
        </InfoCard>
      )}
    </Screen>
  );
}

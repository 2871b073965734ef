import { useState, type ReactElement } from 'react';

import { Place } from './Place';
import { lockedScreens, privateScreens, setupScreens } from './screens';
import { ScreenStack } from './ScreenStack';
import { useHousekeeping } from './useHousekeeping';
import { KeptContext } from '../hooks/useKept';
import { useServices } from '../hooks/useServices';
import { useLock } from '../redux/lockStore';

const ON_BACKUP = { routes: [{ name: 'Entry' }, { name: 'Backup' }] };

/** Mounts the private screens while the lock is open, and only then. Key it by the log. */
export function LockGate({ startOnRestore }: { startOnRestore: boolean }): ReactElement {
  const { backup } = useServices();
  const phase = useLock((state) => state.phase);
  const visit = useLock((state) => state.visit);
  const [place] = useState(() => new Place());
  const [firstVisit] = useState(visit);
  useHousekeeping(phase === 'open');

  if (phase === 'open') {
    return (
      <KeptContext value={place.kept}>
        <ScreenStack
          screens={privateScreens}
          initialState={place.history}
          onStateChange={place.remember}
        />
      </KeptContext>
    );
  }

  const restoring = phase === 'setup' ? startOnRestore : backup.step()?.kind === 'restored';
  return (
    <ScreenStack
      key={visit}
      screens={phase === 'setup' ? setupScreens : lockedScreens}
      initialState={restoring && visit === firstVisit ? ON_BACKUP : undefined}
    />
  );
}

import { useState, useSyncExternalStore, type ReactElement } from 'react';

import { RetainedNavigation } from './RetainedNavigation';
import { lockedScreens, privateScreens, setupScreens } from './screens';
import { ScreenStack } from './ScreenStack';
import { useHousekeeping } from './useHousekeeping';
import { RetainedStateContext } from '../hooks/useRetainedState';
import { useServices } from '../hooks/useServices';
import { ErasingScreen } from '../pages/forgotPassword/ErasingScreen';
import { useLock } from '../redux/lockStore';

const ON_BACKUP = { routes: [{ name: 'Entry' }, { name: 'Backup' }] };

/** Mounts the private screens while the lock is open, and only then. Key it by the log. */
export function LockGate(): ReactElement {
  const { backup, wipe } = useServices();
  const phase = useLock((state) => state.phase);
  const sessionId = useLock((state) => state.sessionId);
  const [retained] = useState(() => new RetainedNavigation());
  const [firstSessionId] = useState(sessionId);
  const erased = useSyncExternalStore(wipe.percent.subscribe, wipe.percent.get);
  useHousekeeping(phase === 'open');

  if (erased !== null) return <ErasingScreen percent={erased} />;
  if (phase === 'open') {
    return (
      <RetainedStateContext value={retained.values}>
        <ScreenStack
          screens={privateScreens}
          initialState={retained.history}
          onStateChange={retained.remember}
        />
      </RetainedStateContext>
    );
  }

  const restored = backup.step()?.kind === 'restored';
  return (
    <ScreenStack
      key={sessionId}
      screens={phase === 'setup' ? setupScreens : lockedScreens}
      initialState={restored && sessionId === firstSessionId ? ON_BACKUP : undefined}
    />
  );
}

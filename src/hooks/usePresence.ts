import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

/** Calls back each time the app moves to that state. */
export function usePresence(appState: 'background' | 'foreground', onArrival: () => void): void {
  const { presence } = useServices();
  const arrive = useEffectEvent(onArrival);
  useEffect(() => presence.subscribe((now) => now === appState && arrive()), [presence, appState]);
}

import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

/** Calls back each time the app moves to that place. */
export function usePresence(place: 'background' | 'foreground', onArrival: () => void): void {
  const { presence } = useServices();
  const arrive = useEffectEvent(onArrival);
  useEffect(() => presence.subscribe((now) => now === place && arrive()), [presence, place]);
}

import { useEffect, useRef } from 'react';

import { bestEffort } from '../domain/errors';
import { usePresence } from '../hooks/usePresence';
import { useServices } from '../hooks/useServices';

// The calendar gets the phone to itself first.
const SWEEP_DELAY_MS = 5000;
const CACHE_SWEEP_EVERY_MS = 60 * 60_000;

/** Takes up what an earlier run left unfinished, once the owner is in, and keeps the cache small. */
export function useHousekeeping(open: boolean): void {
  const { picker, sweeper } = useServices();
  const swept = useRef(false);
  useEffect(() => {
    if (!open) return;
    void bestEffort(picker.recover());
    if (swept.current) return;
    const timer = setTimeout(() => {
      swept.current = true;
      void bestEffort(sweeper.sweep());
    }, SWEEP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [open, picker, sweeper]);

  // Timers stand still in the background, where the app can stay for days.
  usePresence('foreground', () => void bestEffort(sweeper.sweepCache()));
  useEffect(() => {
    const timer = setInterval(() => void bestEffort(sweeper.sweepCache()), CACHE_SWEEP_EVERY_MS);
    return () => clearInterval(timer);
  }, [sweeper]);
}

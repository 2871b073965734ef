import { useEffect, useRef } from 'react';

import { bestEffort } from '../domain/errors';
import { useServices } from '../hooks/useServices';

// The calendar gets the phone to itself first.
const SWEEP_DELAY_MS = 5000;

/** Takes up what an earlier run left unfinished, once the owner is in. */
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
}

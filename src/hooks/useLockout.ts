import { useEffect, useReducer } from 'react';

import { useServices } from './useServices';
import { bestEffort } from '../domain/errors';
import { secondsToWait } from '../domain/lockMachine';
import { useLock } from '../redux/lockStore';

const TICK_MS = 250;

/** The seconds until the next try is allowed, counting down. Zero when it is allowed now. */
export function useLockout(): number {
  const { lock, clock } = useServices();
  const lockoutEnds = useLock((state) => state.lockoutEnds);
  const [, redraw] = useReducer((ticks: number) => ticks + 1, 0);

  useEffect(() => {
    if (lockoutEnds === null) return;
    // A tick that cannot be stored is repeated by the next one.
    const tick = (): void => void bestEffort(lock.tick()).then(redraw);
    tick();
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, [lock, lockoutEnds]);

  return secondsToWait(lockoutEnds, clock.monotonic());
}

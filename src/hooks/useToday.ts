import { useEffect, useState } from 'react';

import { usePresence } from './usePresence';
import { useServices } from './useServices';
import { localDate, millisecondsToMidnight } from '../domain/dates';
import type { WorkDate } from '../domain/records';

/** The phone's date, read again at midnight and on each return to the app. */
export function useToday(): WorkDate {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  usePresence('foreground', () => setNow(clock.now()));
  useEffect(() => {
    const timer = setTimeout(() => setNow(clock.now()), millisecondsToMidnight(now));
    return () => clearTimeout(timer);
  }, [clock, now]);
  return localDate(now);
}

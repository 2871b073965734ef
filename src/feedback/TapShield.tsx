import { useEffect, useLayoutEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createCell } from '../domain/utils/cell';

const DOUBLE_TAP_MS = 300;

const timesRaised = createCell(0);

/** Call it when controls move, so that the second half of a double tap does not land on another. */
export function shieldTaps(): void {
  timesRaised.set(timesRaised.get() + 1);
}

/** Shields taps when the component comes, goes, or gets a new `subject`. */
export function useTapShield(subject?: string): void {
  useLayoutEffect(() => {
    shieldTaps();
    return shieldTaps;
  }, [subject]);
}

/** Lies over the whole app for a moment after each `shieldTaps`. */
export function TapShield(): ReactNode {
  const raised = useSyncExternalStore(timesRaised.subscribe, timesRaised.get);
  const [lowered, setLowered] = useState(raised);
  useEffect(() => {
    const timer = setTimeout(() => setLowered(raised), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [raised]);
  return (
    raised !== lowered && (
      <View testID="tap-shield" collapsable={false} style={StyleSheet.absoluteFill} />
    )
  );
}

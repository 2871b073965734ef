import { useEffect, type ReactElement } from 'react';
import { Animated } from 'react-native';

import { Notice } from './Notice';
import { LockedOut, WrongSecret, type Failure } from '../../domain/errors';
import { triesLeft } from '../../domain/lockMachine';
import { useMotion } from '../../hooks/useMotion';
import { useLock } from '../../redux/lockStore';

const SHAKE = { inputRange: [0, 0.35, 0.65, 0.85, 0.96, 1], outputRange: [0, 9, -9, 6, -3, 0] };

interface Props {
  failure: Failure | null;
  secondsToWait: number;
}

/** The outcome of a password or mobile number check: tries left, or the countdown. */
export function AttemptNotice({ failure, secondsToWait }: Props): ReactElement | null {
  const [shake, moveTo] = useMotion(0);
  useEffect(() => {
    shake.setValue(0);
    if (failure) moveTo(1, 420);
  }, [failure, shake, moveTo]);

  const left = useLock((state) => triesLeft(state.attempts));
  const isStale =
    failure instanceof LockedOut || (failure instanceof WrongSecret && failure.triesLeft !== left);
  const waiting = secondsToWait > 0;
  if (!waiting && (failure === null || isStale)) return null;
  return (
    <Animated.View style={{ transform: [{ translateX: shake.interpolate(SHAKE) }] }}>
      <Notice
        icon={waiting ? 'timer' : 'info'}
        says={waiting ? { message: `Too many tries. Try again in ${secondsToWait} s` } : failure}
      />
    </Animated.View>
  );
}

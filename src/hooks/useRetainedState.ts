import { useRoute } from '@react-navigation/native';
import { createContext, useCallback, useContext, useState } from 'react';

/** Values by route key and name. It lives above the private screens, in memory only. */
export type RetainedValues = Map<string, Record<string, unknown>>;

/** Null while locked, where nothing typed should outlive its screen. */
export const RetainedStateContext = createContext<RetainedValues | null>(null);

/** State that is still there after a relock has unmounted the screen. Never for passwords. */
export function useRetainedState<Value>(
  name: string,
  initial: Value,
): [Value, (value: Value) => void] {
  const retained = useContext(RetainedStateContext);
  const { key } = useRoute();
  const [value, setValue] = useState(() => (retained?.get(key)?.[name] ?? initial) as Value);
  const retain = useCallback(
    (next: Value) => {
      retained?.set(key, { ...retained.get(key), [name]: next });
      setValue(next);
    },
    [retained, key, name],
  );
  return [value, retain];
}

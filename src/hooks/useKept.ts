import { useRoute } from '@react-navigation/native';
import { createContext, useCallback, useContext, useState } from 'react';

/** Values by route key and name. It lives above the private screens, in memory only. */
export type KeptValues = Map<string, Record<string, unknown>>;

/** Null while locked, where nothing typed should outlive its screen. */
export const KeptContext = createContext<KeptValues | null>(null);

/** State that is still there after a relock has unmounted the screen. Never for passwords. */
export function useKept<Value>(name: string, initial: Value): [Value, (value: Value) => void] {
  const kept = useContext(KeptContext);
  const { key } = useRoute();
  const [value, setValue] = useState(() => (kept?.get(key)?.[name] ?? initial) as Value);
  const keep = useCallback(
    (next: Value) => {
      kept?.set(key, { ...kept.get(key), [name]: next });
      setValue(next);
    },
    [kept, key, name],
  );
  return [value, keep];
}

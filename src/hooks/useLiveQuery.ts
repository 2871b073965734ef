import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer, useState } from 'react';

import { useServices } from './useServices';
import { reportError } from '../domain/errors';
import { createQueue } from '../domain/utils/queue';

export interface QueryStatus {
  failed: boolean;
  reload: () => void;
}

export interface LiveQuery<Data> extends QueryStatus {
  /** Undefined until this very `read` has answered. */
  data: Data | undefined;
  /** The last answer, even from an earlier `read`. For data that says what it is about. */
  latest: Data | undefined;
}

interface Answer<Data> {
  read: unknown;
  data?: Data;
  failed?: boolean;
}

/** Reads while the screen is visible: on arrival, and after each write. `read` must be memoised. */
export function useLiveQuery<Data>(read: () => Promise<Data>): LiveQuery<Data> {
  const { onChange } = useServices();
  const [answer, setAnswer] = useState<Answer<Data>>({ read: null });
  // A screen that a relock rebuilt under another reads once, so that going back finds it ready.
  const wanted = useIsFocused() || answer.read === null;
  const [reloads, reload] = useReducer((count: number) => count + 1, 0);
  const [inOrder] = useState(createQueue);

  useEffect(() => {
    if (!wanted) return;
    let newest = 0;
    const load = (): void => {
      const turn = ++newest;
      // One read at a time, and only the newest of those that wait, so fast typing queues none up.
      void inOrder(async () => {
        if (turn !== newest) return;
        try {
          const data = await read();
          if (turn === newest) setAnswer({ read, data });
        } catch (error) {
          reportError(error);
          if (turn === newest) setAnswer({ read, failed: true });
        }
      });
    };
    load();
    const stop = onChange(load);
    return () => {
      newest++;
      stop();
    };
  }, [read, wanted, reloads, onChange, inOrder]);

  const current = answer.read === read ? answer : undefined;
  return { data: current?.data, latest: answer.data, failed: current?.failed ?? false, reload };
}

import { configureStore, createSlice, type PayloadAction, type Store } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import { LOCKED_AT_LAUNCH, type LockState } from '../domain/lockMachine';
import type { Cell } from '../domain/utils/cell';

const lockSlice = createSlice({
  name: 'lock',
  initialState: LOCKED_AT_LAUNCH,
  reducers: { moved: (_state, action: PayloadAction<LockState>) => action.payload },
});

export function createLockStore(): Store<LockState> {
  return configureStore({ reducer: lockSlice.reducer, devTools: false });
}

/** The store as the lock service sees it. */
export function asCell(store: Store<LockState>): Cell<LockState> {
  return {
    get: () => store.getState(),
    set: (state) => void store.dispatch(lockSlice.actions.moved(state)),
    subscribe: (listener) => store.subscribe(listener),
  };
}

export const useLock = useSelector.withTypes<LockState>();

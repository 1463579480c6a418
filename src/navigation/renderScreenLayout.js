import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { useRuntime } from '../hooks/useRuntime.js';

/** A view of `store` whose state changes only when `copyState` is called. */
function createMirrorStore(store) {
  const listeners = new Set();
  let state = store.getState();

  return {
    dispatch: store.dispatch,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    copyState() {
      state = store.getState();
      listeners.forEach((listener) => listener());
    },
  };
}

/**
 * Hidden tabs and covered screens stay mounted, and would all render again on every write. This
 * withholds the store's changes from a screen until it has the focus again.
 */
function FocusedStoreProvider({ children }) {
  const { store } = useRuntime();
  const [screenStore] = useState(() => createMirrorStore(store));
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    if (!isFocused) return undefined;
    screenStore.copyState();
    return store.subscribe(screenStore.copyState);
  }, [store, screenStore, isFocused]);

  return <StoreProvider store={screenStore}>{children}</StoreProvider>;
}

/** The `screenLayout` of every navigator. */
export function renderScreenLayout({ children }) {
  return <FocusedStoreProvider>{children}</FocusedStoreProvider>;
}

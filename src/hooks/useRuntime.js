import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** Returns `{ store, api, account, engine, events }`. */
export function useRuntime() {
  return useContext(RuntimeContext);
}

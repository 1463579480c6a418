import { useSelector } from 'react-redux';

import { selectUnsyncedEntries } from '../store/selectors.js';

/** Returns the `{ pending, rejected }` queue entries of all the user's garages, oldest first. */
export function useUnsyncedEntries() {
  return useSelector(selectUnsyncedEntries);
}

import { useSelector } from 'react-redux';

import { listRecords } from '../domain/replica/index.js';
import { selectView } from '../store/selectors.js';

/** Returns the collection's records, unordered, with queued changes applied. Do not mutate it. */
export function useRecords(collection) {
  return useSelector((state) => listRecords(selectView(state), collection));
}

import { useSelector } from 'react-redux';

import { listRecordsBy } from '../domain/replica/index.js';
import { selectView } from '../store/selectors.js';

/** Returns the records whose `field` equals `value`, unordered. Do not mutate the array. */
export function useRecordsBy(collection, field, value) {
  return useSelector((state) => listRecordsBy(selectView(state), collection, field, value));
}

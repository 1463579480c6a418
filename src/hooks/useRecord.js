import { useSelector } from 'react-redux';

import { getRecord } from '../domain/replica/index.js';
import { selectView } from '../store/selectors.js';

export function useRecord(collection, id) {
  return useSelector((state) => getRecord(selectView(state), collection, id));
}

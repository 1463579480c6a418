import { useSelector } from 'react-redux';

import { selectIsRecordPending } from '../store/selectors.js';

/** Whether the record has a change that the server has not acknowledged. */
export function useIsPending(recordId) {
  return useSelector((state) => selectIsRecordPending(state, recordId));
}

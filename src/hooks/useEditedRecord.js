import { useState } from 'react';

import { useRecord } from './useRecord.js';

/**
 * For a form: `original` is the record as it was when the form opened (null for a new one), and
 * `isRemoved` tells that a teammate has deleted it since.
 */
export function useEditedRecord(collection, id) {
  const record = useRecord(collection, id);
  const [original] = useState(record ?? null);
  return { original, isRemoved: original !== null && !record };
}

import { useState } from 'react';

import { useRecord } from './useRecord.js';

/**
 * For a form: `original` is the record as it was when the form opened (null for a new one), and
 * `isRemoved` tells that a teammate has deleted it, before or after the form opened.
 */
export function useEditedRecord(collection, id) {
  const record = useRecord(collection, id);
  const [original] = useState(record ?? null);
  return { original, isRemoved: Boolean(id) && !record };
}

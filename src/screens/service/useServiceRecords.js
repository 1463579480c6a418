import { useMemo } from 'react';

import { groupPartsByEntry } from '../../domain/service/history.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useRecordsBy } from '../../hooks/useRecordsBy.js';

/** Returns a vehicle's `entries`, unordered, and `partsByEntryId`. */
export function useServiceRecords(vehicleId) {
  const entries = useRecordsBy('serviceEntries', 'vehicleId', vehicleId);
  const serviceParts = useRecords('serviceParts');
  const partsByEntryId = useMemo(
    () => groupPartsByEntry(entries, serviceParts),
    [entries, serviceParts],
  );
  return { entries, partsByEntryId };
}

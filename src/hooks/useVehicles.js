import { useMemo } from 'react';

import { compareStrings } from '../domain/compareStrings.js';
import { useRecords } from './useRecords.js';

function compareByCreation(first, second) {
  return compareStrings(first.createdAt, second.createdAt) || compareStrings(first.id, second.id);
}

/** The garage's vehicles in the order that they were added. */
export function useVehicles() {
  const records = useRecords('vehicles');
  return useMemo(() => {
    const vehicles = [...records].sort(compareByCreation);
    return {
      activeVehicles: vehicles.filter((vehicle) => !vehicle.archived),
      archivedVehicles: vehicles.filter((vehicle) => vehicle.archived),
    };
  }, [records]);
}

import { useMemo } from 'react';

import { useRecords } from './useRecords.js';

function compareByCreation(first, second) {
  return `${first.createdAt}${first.id}` < `${second.createdAt}${second.id}` ? -1 : 1;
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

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

/** The vehicle `id`; undefined when it is archived or deleted, which ends a filter on it. */
export function useActiveVehicle(id) {
  return useVehicles().activeVehicles.find((vehicle) => vehicle.id === id);
}

/** The vehicles that a picker offers. An archived one is offered only while it is `selectedId`. */
export function listSelectableVehicles({ activeVehicles, archivedVehicles }, selectedId) {
  return [...activeVehicles, ...archivedVehicles.filter(({ id }) => id === selectedId)];
}

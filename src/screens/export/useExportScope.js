import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useGarage } from '../../hooks/useGarage.js';
import { selectScope } from '../../reports/model/selectScope.js';
import { selectView } from '../../store/selectors.js';

/** The records that an export covers, pending changes included. */
export function useExportScope(vehicleId, serviceFilter) {
  const { garage } = useGarage();
  const replica = useSelector(selectView);
  return useMemo(
    () => selectScope(replica, { garage, vehicleId, serviceFilter }),
    [garage, replica, vehicleId, serviceFilter],
  );
}

import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faWrench } from '@fortawesome/free-solid-svg-icons/faWrench';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useReducer } from 'react';

import { GarageScreen } from '../../components/layout/GarageScreen.js';
import { EmptyState } from '../../components/states/EmptyState.js';
import { Button } from '../../components/ui/Button.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { VehicleHeader } from '../../components/vehicles/VehicleHeader.js';
import {
  EMPTY_SERVICE_FILTER,
  isServiceFilterActive,
} from '../../domain/service/filterServiceEntries.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useRecordsBy } from '../../hooks/useRecordsBy.js';
import { HistoryFilters } from './HistoryFilters.js';
import { HistoryList } from './HistoryList.js';

const mergeFilter = (filter, changes) => ({ ...filter, ...changes });

export function ServiceTab({ vehicle }) {
  const { navigate } = useNavigation();
  const { canEdit } = useGarage();
  const vehicleId = vehicle.id;
  const hasEntries = useRecordsBy('serviceEntries', 'vehicleId', vehicleId).length > 0;
  const [filter, changeFilter] = useReducer(mergeFilter, EMPTY_SERVICE_FILTER);
  const listedFilter = useDeferredValue(filter);

  const openForm = useCallback(() => navigate('ServiceForm', { vehicleId }), [navigate, vehicleId]);
  const openImport = () => navigate('Import', { kind: 'service', vehicleId });
  const openExport = () =>
    navigate('Export', {
      vehicleId,
      serviceFilter: isServiceFilterActive(filter) ? filter : undefined,
    });

  const actions = (
    <>
      {canEdit && hasEntries && (
        <IconButton icon={faFileImport} label="Import history" onPress={openImport} />
      )}
      <IconButton icon={faArrowUpFromBracket} label="Export" onPress={openExport} />
    </>
  );
  const header = (
    <VehicleHeader vehicle={vehicle} actions={actions}>
      {hasEntries && <HistoryFilters filter={filter} onChange={changeFilter} />}
    </VehicleHeader>
  );

  if (!hasEntries) {
    return (
      <GarageScreen header={header}>
        <EmptyState
          icon={faWrench}
          title="No service yet"
          message="Every oil change, brake job and tech prep goes here, with its parts and cost."
        >
          {canEdit && <Button label="Log service" icon={faPlus} onPress={openForm} />}
          {canEdit && (
            <Button
              label="Import history"
              icon={faFileImport}
              variant="secondary"
              onPress={openImport}
            />
          )}
        </EmptyState>
      </GarageScreen>
    );
  }

  return (
    <GarageScreen header={header}>
      <HistoryList
        vehicle={vehicle}
        filter={listedFilter}
        onChangeFilter={changeFilter}
        onLogService={canEdit ? openForm : undefined}
      />
    </GarageScreen>
  );
}

import { faCarSide } from '@fortawesome/free-solid-svg-icons/faCarSide';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { GarageScreen } from '../../components/layout/GarageScreen.js';
import { Header } from '../../components/layout/Header.js';
import { EmptyState } from '../../components/states/EmptyState.js';
import { RemovedScreen } from '../../components/states/RemovedScreen.js';
import { Button } from '../../components/ui/Button.js';
import { useEditedRecord } from '../../hooks/useEditedRecord.js';
import { useRecordsBy } from '../../hooks/useRecordsBy.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { ServiceForm } from './form/ServiceForm.js';

function NoVehicleScreen() {
  const navigation = useNavigation();
  return (
    <GarageScreen header={<Header leading="close" title="Log service" />}>
      <EmptyState
        icon={faCarSide}
        title="No vehicle yet"
        message="Add a vehicle first, then log its service."
      >
        <Button
          label="Add vehicle"
          icon={faPlus}
          onPress={() => navigation.replace('VehicleForm')}
        />
      </EmptyState>
    </GarageScreen>
  );
}

/**
 * Route params: `entryId` edits that entry. A new entry is prefilled from `vehicleId`, `title`,
 * `parts` ([{ partId, quantity }]) and `taskIds`, or from `copiedEntryId`. `shouldAddPart` opens
 * the part picker.
 */
export function ServiceFormScreen({ route }) {
  // "Save and add another" mounts a new form, which also scrolls back to the top.
  const [{ formKey, params }, setRequest] = useState({ formKey: 0, params: route.params ?? {} });
  const { activeVehicles } = useVehicles();
  const { original: entry, isRemoved } = useEditedRecord('serviceEntries', params.entryId);
  const [parts] = useState(useRecordsBy('serviceParts', 'serviceEntryId', params.entryId));
  const initialVehicleId = entry?.vehicleId ?? params.vehicleId ?? activeVehicles[0]?.id;
  const { original: initialVehicle } = useEditedRecord('vehicles', initialVehicleId);

  if (params.entryId && !entry) return <RemovedScreen recordName="service entry" />;
  if (params.vehicleId && !initialVehicle) return <RemovedScreen recordName="vehicle" />;
  if (!initialVehicle) return <NoVehicleScreen />;

  return (
    <ServiceForm
      key={formKey}
      original={entry && { entry, parts, isRemoved }}
      initialVehicle={initialVehicle}
      params={params}
      onSaveAnother={({ vehicleId, date, mileage }) =>
        setRequest({ formKey: formKey + 1, params: { vehicleId, date, mileage } })
      }
    />
  );
}

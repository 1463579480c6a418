import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { useEffect, useEffectEvent } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';

import { RowGroup } from '../../../components/cards/Card.js';
import { ListRow } from '../../../components/cards/ListRow.js';
import { Icon } from '../../../components/ui/Icon.js';
import { useChooseVehicle } from '../../../components/vehicles/useChooseVehicle.js';
import { VehicleThumbnail } from '../../../components/vehicles/VehicleImage.js';
import { formatInteger, getVehicleDescription, getVehicleName } from '../../../domain/format.js';
import { useVehicles } from '../../../hooks/useVehicles.js';

/** The form's vehicle. With `shouldAsk` it opens the list of vehicles at once. */
export function ServiceVehicleField({ vehicle, isLocked, shouldAsk }) {
  const { getValues, reset, setValue } = useFormContext();
  const { isDirty } = useFormState();
  const { activeVehicles } = useVehicles();
  const chooseVehicle = useChooseVehicle();
  const canChange = !isLocked && activeVehicles.some(({ id }) => id !== vehicle.id);

  async function changeVehicle() {
    const vehicleId = await chooseVehicle({ selectedId: vehicle.id });
    const nextVehicle = activeVehicles.find(({ id }) => id === vehicleId);
    if (!nextVehicle || vehicleId === vehicle.id) return;

    const changes = { vehicleId, taskIds: [] };
    if (getValues('mileage') === formatInteger(vehicle.mileage)) {
      changes.mileage = formatInteger(nextVehicle.mileage);
    }
    // Choosing the vehicle of an untouched form leaves nothing to ask about when it is closed.
    if (isDirty) Object.entries(changes).forEach(([name, value]) => setValue(name, value));
    else reset({ ...getValues(), ...changes }, { keepFieldsRef: true });
  }

  const askForVehicle = useEffectEvent(() => canChange && changeVehicle());
  useEffect(() => {
    if (shouldAsk) askForVehicle();
  }, [shouldAsk]);

  return (
    <RowGroup>
      <ListRow
        label={`Vehicle: ${getVehicleName(vehicle)}`}
        title={getVehicleName(vehicle)}
        subtitle={getVehicleDescription(vehicle)}
        maxLines={2}
        leading={<VehicleThumbnail vehicle={vehicle} />}
        trailing={canChange && <Icon icon={faChevronDown} size={14} color="textMuted" />}
        onPress={canChange ? changeVehicle : undefined}
      />
    </RowGroup>
  );
}

import { faWarehouse } from '@fortawesome/free-solid-svg-icons/faWarehouse';
import { useWatch } from 'react-hook-form';

import { useVehicles } from '../../hooks/useVehicles.js';
import { buildVehicleOption } from '../vehicles/buildVehicleOption.js';
import { SelectField } from './SelectField.js';

/** An optional vehicle id. An archived vehicle is offered only while it is the current value. */
export function VehicleField({ name = 'vehicleId', label = 'Vehicle', noneLabel = 'No vehicle' }) {
  const { activeVehicles, archivedVehicles } = useVehicles();
  const vehicleId = useWatch({ name });
  const vehicles = [...activeVehicles, ...archivedVehicles.filter(({ id }) => id === vehicleId)];
  const options = [
    ...vehicles.map(buildVehicleOption),
    { value: null, label: noneLabel, icon: faWarehouse },
  ];
  return <SelectField name={name} label={label} options={options} placeholder={noneLabel} />;
}

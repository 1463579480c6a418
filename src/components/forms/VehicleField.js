import { faWarehouse } from '@fortawesome/free-solid-svg-icons/faWarehouse';
import { useWatch } from 'react-hook-form';

import { listSelectableVehicles, useVehicles } from '../../hooks/useVehicles.js';
import { buildVehicleOption } from '../vehicles/buildVehicleOption.js';
import { SelectField } from './SelectField.js';

/** An optional vehicle id. */
export function VehicleField({ name = 'vehicleId', label = 'Vehicle', noneLabel = 'No vehicle' }) {
  const vehicles = listSelectableVehicles(useVehicles(), useWatch({ name }));
  const options = [
    ...vehicles.map(buildVehicleOption),
    { value: null, label: noneLabel, icon: faWarehouse },
  ];
  return <SelectField name={name} label={label} options={options} placeholder={noneLabel} />;
}

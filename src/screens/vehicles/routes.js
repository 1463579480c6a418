import { SpecsFormScreen } from './SpecsFormScreen.js';
import { VehicleFormScreen } from './VehicleFormScreen.js';

export const vehicleRoutes = [
  { name: 'VehicleForm', component: VehicleFormScreen, isModal: true },
  { name: 'SpecsForm', component: SpecsFormScreen, isModal: true },
];

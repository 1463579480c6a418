import { GarageFormScreen } from './GarageFormScreen.js';
import { GaragePickerScreen } from './GaragePickerScreen.js';

export const garagePickerRoutes = [
  { name: 'GaragePicker', component: GaragePickerScreen },
  { name: 'GarageForm', component: GarageFormScreen, isModal: true },
];

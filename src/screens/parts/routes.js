import { PartFormScreen } from './PartFormScreen.js';
import { PartScreen } from './PartScreen.js';

export const partRoutes = [
  { name: 'Part', component: PartScreen },
  { name: 'PartForm', component: PartFormScreen, isModal: true },
];

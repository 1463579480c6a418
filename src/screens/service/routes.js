import { ServiceEntryScreen } from './ServiceEntryScreen.js';
import { ServiceFormScreen } from './ServiceFormScreen.js';
import { ServicePartDraftScreen } from './ServicePartDraftScreen.js';
import { ServicePartFormScreen } from './ServicePartFormScreen.js';
import { SpendingScreen } from './SpendingScreen.js';

export const serviceRoutes = [
  { name: 'ServiceEntry', component: ServiceEntryScreen },
  { name: 'ServiceForm', component: ServiceFormScreen, isModal: true },
  { name: 'ServicePartDraft', component: ServicePartDraftScreen, isModal: true },
  { name: 'ServicePartForm', component: ServicePartFormScreen, isModal: true },
  { name: 'Spending', component: SpendingScreen },
];

import { PendingChangesScreen } from './PendingChangesScreen.js';

export const pendingRoutes = [{ name: 'PendingChanges', component: PendingChangesScreen }];

import { activityRoutes } from '../screens/activity/routes.js';
import { authRoutes } from '../screens/auth/routes.js';
import { checklistRoutes } from '../screens/checklists/routes.js';
import { exportRoutes } from '../screens/export/routes.js';
import { garagePickerRoutes } from '../screens/garages/routes.js';
import { importRoutes } from '../screens/import/routes.js';
import { partRoutes } from '../screens/parts/routes.js';
import { pendingRoutes } from '../screens/pending/routes.js';
import { photoRoutes } from '../screens/photos/routes.js';
import { serviceRoutes } from '../screens/service/routes.js';
import { settingsRoutes } from '../screens/settings/routes.js';
import { shoppingRoutes } from '../screens/shopping/routes.js';
import { taskRoutes } from '../screens/tasks/routes.js';
import { teamRoutes } from '../screens/team/routes.js';
import { vehicleRoutes } from '../screens/vehicles/routes.js';
import { HomeTabs } from './HomeTabs.js';
import { VehicleTabs } from './VehicleTabs.js';

const ACCOUNT_ROUTES = [...garagePickerRoutes, ...settingsRoutes, ...pendingRoutes];

const GARAGE_ROUTES = [
  { name: 'Home', component: HomeTabs },
  { name: 'Vehicle', component: VehicleTabs },
  ...vehicleRoutes,
  ...photoRoutes,
  ...serviceRoutes,
  ...partRoutes,
  ...importRoutes,
  ...shoppingRoutes,
  ...taskRoutes,
  ...checklistRoutes,
  ...exportRoutes,
  ...activityRoutes,
  ...teamRoutes,
  ...ACCOUNT_ROUTES,
];

/** The routes ({ name, component, isModal? }) that a session can reach, the initial one first. */
export function listRoutes({ status, garageId }) {
  if (status === 'signedOut') return authRoutes;
  return garageId ? GARAGE_ROUTES : ACCOUNT_ROUTES;
}

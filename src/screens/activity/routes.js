import { ActivityScreen } from './ActivityScreen.js';

export const activityRoutes = [{ name: 'Activity', component: ActivityScreen }];

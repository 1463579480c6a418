import { InviteFormScreen } from './InviteFormScreen.js';
import { TeamScreen } from './TeamScreen.js';

export const teamRoutes = [
  { name: 'Team', component: TeamScreen },
  { name: 'InviteForm', component: InviteFormScreen, isModal: true },
];

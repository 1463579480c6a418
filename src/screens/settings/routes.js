import { DeleteAccountScreen } from './DeleteAccountScreen.js';
import { PasswordFormScreen } from './PasswordFormScreen.js';
import { SettingsScreen } from './SettingsScreen.js';

export const settingsRoutes = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'PasswordForm', component: PasswordFormScreen, isModal: true },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
];

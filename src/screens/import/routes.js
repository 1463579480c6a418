import { ImportScreen } from './ImportScreen.js';

export const importRoutes = [{ name: 'Import', component: ImportScreen, isModal: true }];

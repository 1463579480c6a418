import { ExportScreen } from './ExportScreen.js';

export const exportRoutes = [{ name: 'Export', component: ExportScreen }];

import { RunScreen } from './RunScreen.js';
import { TemplateFormScreen } from './TemplateFormScreen.js';
import { TemplateScreen } from './TemplateScreen.js';

export const checklistRoutes = [
  { name: 'ChecklistTemplate', component: TemplateScreen },
  { name: 'ChecklistTemplateForm', component: TemplateFormScreen, isModal: true },
  { name: 'ChecklistRun', component: RunScreen },
];

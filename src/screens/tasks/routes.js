import { TaskFormScreen } from './TaskFormScreen.js';
import { TaskScreen } from './TaskScreen.js';

export const taskRoutes = [
  { name: 'Task', component: TaskScreen },
  { name: 'TaskForm', component: TaskFormScreen, isModal: true },
];

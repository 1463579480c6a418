import { ShoppingItemFormScreen } from './ShoppingItemFormScreen.js';

export const shoppingRoutes = [
  { name: 'ShoppingItemForm', component: ShoppingItemFormScreen, isModal: true },
];

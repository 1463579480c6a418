import { CheckEmailScreen } from './CheckEmailScreen.js';
import { SignInScreen } from './SignInScreen.js';
import { SignUpScreen } from './SignUpScreen.js';

export const authRoutes = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'SignUp', component: SignUpScreen },
  { name: 'CheckEmail', component: CheckEmailScreen },
];

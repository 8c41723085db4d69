import { lazy } from 'react';
import type { Screens } from '../../navigation/screens';
import MeScreen from './me-screen';
import { SignInScreen } from './sign-in-screen';

export const signedOutScreens = {
  SignIn: { path: 'sign-in', component: SignInScreen },
  Register: { path: 'register', component: lazy(() => import('./register-screen')) },
  ResetPassword: { path: 'reset-password', component: lazy(() => import('./reset-password-screen')) },
} as const satisfies Screens;

export const meTab = {
  Me: { path: 'me', component: MeScreen },
} as const satisfies Screens;

export const accountScreens = {
  Account: { path: 'account', component: lazy(() => import('./account-screen')) },
} as const satisfies Screens;

import type { Screens } from '../../navigation/screens';
import { Unbuilt } from '../../navigation/unbuilt';

export const signedOutScreens = {
  SignIn: { path: 'sign-in', component: Unbuilt },
  Register: { path: 'register', component: Unbuilt },
  ResetPassword: { path: 'reset-password', component: Unbuilt },
} as const satisfies Screens;

export const meTab = {
  Me: { path: 'me', component: Unbuilt },
} as const satisfies Screens;

export const accountScreens = {
  Account: { path: 'account', component: Unbuilt },
} as const satisfies Screens;

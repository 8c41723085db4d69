import { lazy } from 'react';
import type { Screens } from '../../navigation/screens';

export const notificationScreens = {
  Notifications: { path: 'notifications', component: lazy(() => import('./notifications-screen')) },
} as const satisfies Screens;

import { lazy } from 'react';
import type { Screens } from '../../navigation/screens';
import { CheckInScreen } from './check-in-screen';
import { TimeScreen } from './time-screen';

export const timeTab = {
  Time: { path: 'time', component: TimeScreen },
} as const satisfies Screens;

export const checkInScreens = {
  CheckIn: { path: 'check-in', component: CheckInScreen },
  CheckInRecord: { path: 'check-ins/:id', component: lazy(() => import('./record-screen')) },
  ContactSheet: { path: 'photos', component: lazy(() => import('./contact-sheet-screen')), role: 'manager' },
  CheckInSettings: {
    path: 'admin/check-ins',
    component: lazy(() => import('./settings-screen')),
    role: 'admin',
  },
  Privacy: { path: 'privacy', component: lazy(() => import('./privacy-screen')) },
} as const satisfies Screens;

import { lazy } from 'react';
import type { Screens } from '../../navigation/screens';

export const attendanceScreens = {
  History: { path: 'history', component: lazy(() => import('./history-screen')) },
  Day: { path: 'days/:date', component: lazy(() => import('./day-screen')) },
  FixDay: { path: 'days/:date/fix', component: lazy(() => import('./fix-day-screen')) },
} as const satisfies Screens;

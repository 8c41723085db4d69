import { lazy } from 'react';
import type { Screens } from '../../navigation/screens';

export const reportScreens = {
  Reports: { path: 'reports', component: lazy(() => import('./reports-screen')), role: 'manager' },
  CloseMonth: {
    path: 'admin/close-month',
    component: lazy(() => import('./close-month-screen')),
    role: 'admin',
  },
} as const satisfies Screens;

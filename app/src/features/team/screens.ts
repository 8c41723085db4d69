import { lazy } from 'react';
import type { Screens } from '../../navigation/screens';

export const teamTab = {
  Team: { path: 'team', component: lazy(() => import('./team-screen')), role: 'manager' },
} as const satisfies Screens;

export const teamScreens = {
  Approvals: { path: 'approvals', component: lazy(() => import('./approvals-screen')), role: 'manager' },
  Person: { path: 'people/:id', component: lazy(() => import('./person-screen')), role: 'manager' },
} as const satisfies Screens;

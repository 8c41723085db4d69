import { lazy } from 'react';
import type { Screens } from '../../navigation/screens';
import TeamScreen from './team-screen';

export const teamTab = {
  Team: { path: 'team', component: TeamScreen, role: 'manager' },
} as const satisfies Screens;

export const teamScreens = {
  Approvals: { path: 'approvals', component: lazy(() => import('./approvals-screen')), role: 'manager' },
  Person: { path: 'people/:id', component: lazy(() => import('./person-screen')), role: 'manager' },
} as const satisfies Screens;

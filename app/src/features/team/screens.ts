import type { Screens } from '../../navigation/screens';
import { Unbuilt } from '../../navigation/unbuilt';

export const teamTab = {
  Team: { path: 'team', component: Unbuilt, role: 'manager' },
} as const satisfies Screens;

export const teamScreens = {
  Approvals: { path: 'approvals', component: Unbuilt, role: 'manager' },
  Person: { path: 'people/:id', component: Unbuilt, role: 'manager' },
} as const satisfies Screens;

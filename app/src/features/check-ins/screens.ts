import type { Screens } from '../../navigation/screens';
import { Unbuilt } from '../../navigation/unbuilt';

export const timeTab = {
  Time: { path: 'time', component: Unbuilt },
} as const satisfies Screens;

export const checkInScreens = {
  CheckIn: { path: 'check-in', component: Unbuilt },
  CheckInRecord: { path: 'check-ins/:id', component: Unbuilt },
  ContactSheet: { path: 'photos', component: Unbuilt, role: 'manager' },
  CheckInSettings: { path: 'admin/check-ins', component: Unbuilt, role: 'admin' },
  Privacy: { path: 'privacy', component: Unbuilt },
} as const satisfies Screens;

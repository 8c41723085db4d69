import type { Screens } from '../../navigation/screens';
import { Unbuilt } from '../../navigation/unbuilt';

export const reportScreens = {
  Reports: { path: 'reports', component: Unbuilt, role: 'manager' },
  CloseMonth: { path: 'admin/close-month', component: Unbuilt, role: 'admin' },
} as const satisfies Screens;

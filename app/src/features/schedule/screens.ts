import type { Screens } from '../../navigation/screens';
import { Unbuilt } from '../../navigation/unbuilt';

export const scheduleScreens = {
  MyShifts: { path: 'shifts', component: Unbuilt },
  Shifts: { path: 'admin/shifts', component: Unbuilt, role: 'admin' },
  Shift: { path: 'admin/shifts/:id', component: Unbuilt, role: 'admin' },
  Assignments: { path: 'admin/members/:id/shifts', component: Unbuilt, role: 'manager' },
  Holidays: { path: 'admin/holidays', component: Unbuilt, role: 'admin' },
  Roster: { path: 'roster', component: Unbuilt, role: 'manager' },
} as const satisfies Screens;

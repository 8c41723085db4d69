import type { Screens } from '../../navigation/screens';
import { Unbuilt } from '../../navigation/unbuilt';

export const leaveScreens = {
  Leave: { path: 'leave', component: Unbuilt },
  LeaveRequest: { path: 'leave/new', component: Unbuilt },
  LeaveCalendar: { path: 'leave/calendar', component: Unbuilt },
  LeaveSettings: { path: 'admin/leave', component: Unbuilt, role: 'admin' },
  Entitlement: { path: 'admin/members/:id/leave', component: Unbuilt, role: 'admin' },
} as const satisfies Screens;

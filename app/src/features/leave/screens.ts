import { lazy } from 'react';
import type { Screens } from '../../navigation/screens';

export const leaveScreens = {
  Leave: { path: 'leave', component: lazy(() => import('./leave-screen')) },
  LeaveRequest: { path: 'leave/new', component: lazy(() => import('./request-screen')) },
  LeaveCalendar: { path: 'leave/calendar', component: lazy(() => import('./calendar-screen')) },
  LeaveSettings: { path: 'admin/leave', component: lazy(() => import('./settings-screen')), role: 'admin' },
  Entitlement: {
    path: 'admin/members/:id/leave',
    component: lazy(() => import('./entitlement-screen')),
    role: 'admin',
  },
} as const satisfies Screens;

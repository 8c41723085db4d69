import { lazy } from 'react';
import type { Screens } from '../../navigation/screens';

export const scheduleScreens = {
  MyShifts: { path: 'shifts', component: lazy(() => import('./my-shifts-screen')) },
  Shifts: { path: 'admin/shifts', component: lazy(() => import('./shifts-screen')), role: 'admin' },
  Shift: { path: 'admin/shifts/:id', component: lazy(() => import('./shift-screen')), role: 'admin' },
  Assignments: {
    path: 'admin/members/:id/shifts',
    component: lazy(() => import('./assignments-screen')),
    role: 'manager',
  },
  Holidays: { path: 'admin/holidays', component: lazy(() => import('./holidays-screen')), role: 'admin' },
  HolidayImport: {
    path: 'admin/holidays/import',
    component: lazy(() => import('./holiday-import-screen')),
    role: 'admin',
  },
  Roster: { path: 'roster', component: lazy(() => import('./roster-screen')), role: 'manager' },
} as const satisfies Screens;

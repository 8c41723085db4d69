import { lazy } from 'react';
import type { Screens } from '../../navigation/screens';

const role = 'admin';

export const companyScreens = {
  Admin: { path: 'admin', component: lazy(() => import('./admin-screen')), role },
  CompanySettings: { path: 'admin/company', component: lazy(() => import('./company-screen')), role },
  Rules: { path: 'admin/rules', component: lazy(() => import('./rules-screen')), role },
  Points: { path: 'admin/points', component: lazy(() => import('./points-screen')), role },
  Members: { path: 'admin/members', component: lazy(() => import('./members-screen')), role },
  Member: { path: 'admin/members/:id', component: lazy(() => import('./member-screen')), role },
  Invite: { path: 'admin/invite', component: lazy(() => import('./invite-screen')), role },
  Workplaces: { path: 'admin/workplaces', component: lazy(() => import('./workplaces-screen')), role },
  Workplace: { path: 'admin/workplaces/:id', component: lazy(() => import('./workplace-screen')), role },
  AuditLog: { path: 'admin/audit', component: lazy(() => import('./audit-log-screen')), role },
} as const satisfies Screens;

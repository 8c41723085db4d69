import type { Screens } from '../../navigation/screens';
import { Unbuilt } from '../../navigation/unbuilt';

export const companyScreens = {
  Admin: { path: 'admin', component: Unbuilt, role: 'admin' },
  CompanySettings: { path: 'admin/company', component: Unbuilt, role: 'admin' },
  Rules: { path: 'admin/rules', component: Unbuilt, role: 'admin' },
  Members: { path: 'admin/members', component: Unbuilt, role: 'admin' },
  Member: { path: 'admin/members/:id', component: Unbuilt, role: 'admin' },
  Invite: { path: 'admin/invite', component: Unbuilt, role: 'admin' },
  Workplaces: { path: 'admin/workplaces', component: Unbuilt, role: 'admin' },
  Workplace: { path: 'admin/workplaces/:id', component: Unbuilt, role: 'admin' },
  AuditLog: { path: 'admin/audit', component: Unbuilt, role: 'admin' },
} as const satisfies Screens;

import { accountRoutes } from './accounts/contract';
import { attendanceRoutes } from './attendance/contract';
import { checkInRoutes } from './check-ins/contract';
import { companyRoutes } from './company/contract';
import { dailyRoutes } from './daily/contract';
import { leaveRoutes } from './leave/contract';
import { notificationRoutes } from './notifications/contract';
import { reportRoutes } from './reports/contract';
import { rewardRoutes } from './rewards/contract';
import { scheduleRoutes } from './schedule/contract';
import { sourceRoutes } from './sources/contract';
import { taskRoutes } from './tasks/contract';
import { teamRoutes } from './team/contract';
import { todayRoutes } from './today/contract';

/** Every route of the API, by name. */
export const contract = {
  ...accountRoutes,
  ...attendanceRoutes,
  ...checkInRoutes,
  ...companyRoutes,
  ...dailyRoutes,
  ...leaveRoutes,
  ...notificationRoutes,
  ...reportRoutes,
  ...rewardRoutes,
  ...scheduleRoutes,
  ...sourceRoutes,
  ...taskRoutes,
  ...teamRoutes,
  ...todayRoutes,
};

export type Contract = typeof contract;

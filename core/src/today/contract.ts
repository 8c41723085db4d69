import { z } from 'zod';
import { checkInsToday } from '../check-ins/today';
import * as output from '../contract/output';
import { routes } from '../contract/route';
import { dailyToday } from '../daily/today';
import { notificationsToday } from '../notifications/today';
import { tasksToday } from '../tasks/today';

const today = z.object({
  date: output.date,
  ...tasksToday,
  ...checkInsToday,
  ...dailyToday,
  ...notificationsToday,
});
export type Today = z.infer<typeof today>;

export const todayRoutes = routes({
  getToday: {
    method: 'GET',
    path: '/today',
    summary: "Today's list in order, and all else that the Today screen needs offline",
    role: 'employee',
    topics: ['tasks', 'sources', 'check-ins', 'attendance', 'daily', 'rewards', 'notifications'],
    output: today,
  },
});

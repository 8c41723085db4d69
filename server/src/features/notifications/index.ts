import { notificationRoutes as routes } from '@tam/core/notifications/contract';
import { command, query, type Feature } from '../../platform/feature';
import { listNotifications, markAllRead, markNotification } from './inbox';
import { pushJobs, registerPushToken } from './push';
import { sendDueReminders } from './reminders';

export const notifications: Feature = {
  handlers: [
    query(routes.listNotifications, listNotifications),
    command(routes.markNotification, markNotification),
    command(routes.markAllRead, markAllRead),
    command(routes.registerPushToken, registerPushToken),
  ],
  jobs: pushJobs,
  tick: sendDueReminders,
};

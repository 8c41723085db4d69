import { z } from 'zod';
import * as input from '../contract/input';
import * as output from '../contract/output';
import { routes } from '../contract/route';
import { NOTIFICATION_KINDS } from './kinds';

const notification = z.object({
  id: output.id,
  memberId: output.id,
  kind: z.enum(NOTIFICATION_KINDS),
  refId: output.id.nullable(),
  title: z.string(),
  body: z.string(),
  /** The app's address of the item. */
  link: z.string(),
  read: z.boolean(),
  at: output.instant,
});
export type Notification = z.infer<typeof notification>;

const own = { role: 'employee', topics: ['notifications'] } as const;

export const notificationRoutes = routes({
  listNotifications: {
    ...own,
    method: 'GET',
    path: '/notifications',
    summary: "The caller's notifications, newest first",
    query: z.object(input.paging),
    output: output.page(notification),
  },
  markNotification: {
    ...own,
    method: 'PATCH',
    path: '/notifications/:id',
    summary: 'Mark a notification read or unread',
    body: z.object({ read: z.boolean() }),
    output: notification,
  },
  markAllRead: {
    ...own,
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark as read all that had arrived when the caller acted',
  },
  registerPushToken: {
    method: 'PUT',
    path: '/push-token',
    summary: "Send the caller's pushes to this Expo token, until this sign-in ends",
    role: 'employee',
    topics: [],
    body: z.object({
      token: input.text(200).regex(/^Expo(nent)?PushToken\[.+\]$/, 'Must be an Expo push token.'),
    }),
  },
});

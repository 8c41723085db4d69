import { z } from 'zod';

export const MOST_UNREAD_COUNTED = 100;

export const notificationsToday = { unread: z.number() };

import { z } from 'zod';

export const LIVE_PATH = '/live';

/** The close code of a socket whose token is not, or is no longer, good. */
export const CLOSED_SIGNED_OUT = 4401;

const topic = z.enum([
  'company',
  'schedule',
  'tasks',
  'sources',
  'daily',
  'check-ins',
  'attendance',
  'leave',
  'rewards',
  'reports',
  'notifications',
]);
export type Topic = z.infer<typeof topic>;

/** Says only that something changed. The app fetches what it may see over HTTP. */
export const hint = z.object({ topic, id: z.string().nullable() });
export type Hint = z.infer<typeof hint>;

import { z } from 'zod';

/** Android shows nothing for a channel that the app has not made. */
export const PUSH_CHANNEL = 'default';

/** What a push and a local reminder both carry. The two share a key where they say the same thing. */
export const alertData = z.object({ key: z.string(), link: z.string() });
export type AlertData = z.infer<typeof alertData>;

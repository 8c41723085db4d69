import { z } from 'zod';
import { checkIn } from './entities';

export const recentCheckIn = checkIn.pick({ id: true, type: true, at: true, status: true, reasons: true });
export type RecentCheckIn = z.infer<typeof recentCheckIn>;

/** The caller's latest check-ins, oldest first: enough to work out the clock button offline. */
export const checkInsToday = { checkIns: z.array(recentCheckIn) };

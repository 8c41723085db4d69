import { z } from 'zod';
import { correction } from '../attendance/entities';
import { recentCheckIn } from './entities';

export type RecentCheckIn = z.infer<typeof recentCheckIn>;

const recentCorrection = correction.pick({ date: true, periods: true, createdAt: true });
export type RecentCorrection = z.infer<typeof recentCorrection>;

/** The data that the clock button needs offline. */
export const checkInsToday = {
  /** The caller's latest check-ins, oldest first. */
  checkIns: z.array(recentCheckIn),
  /** The caller's approved corrections from yesterday on, in order of approval. */
  corrections: z.array(recentCorrection),
};

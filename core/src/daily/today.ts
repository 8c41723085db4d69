import { z } from 'zod';
import { reward } from '../rewards/entities';
import { dailyPlan, dailyReport } from './entities';

/** The daily routine's part of Today. Plans and reports reach from yesterday on. */
export const dailyToday = {
  plans: z.array(dailyPlan),
  reports: z.array(dailyReport),
  streak: z.number(),
  /** A badge of yesterday or today, for the app to celebrate once. */
  newBadge: reward.pick({ id: true, streakLength: true, points: true }).nullable(),
};
export type DailyToday = z.infer<z.ZodObject<typeof dailyToday>>;

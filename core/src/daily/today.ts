import { z } from 'zod';
import { excusedDay, reward } from '../rewards/entities';
import { dailyPlan, dailyReport } from './entities';

/** The daily routine's part of Today. Its lists reach from yesterday on. */
export const dailyToday = {
  plans: z.array(dailyPlan),
  reports: z.array(dailyReport),
  excusedDays: z.array(excusedDay.pick({ date: true, reason: true })),
  streak: z.number(),
  /** A badge of yesterday or today, for the app to celebrate once. */
  newBadge: reward.pick({ id: true, streakLength: true, points: true }).nullable(),
};
export type DailyToday = z.infer<z.ZodObject<typeof dailyToday>>;

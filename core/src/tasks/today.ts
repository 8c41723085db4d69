import { z } from 'zod';
import { task } from './entities';

export const MOST_ON_TODAY = 500;

/** Enough for a phone that was last online on Friday to show Monday's list. */
export const UPCOMING_DAYS = 3;

export const tasksToday = {
  tasks: z.array(task),
  /** Open tasks of the next few days, which join the list at midnight without the network. */
  upcoming: z.array(task),
};

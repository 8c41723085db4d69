import { z } from 'zod';
import * as output from '../contract/output';
import { priority, source, type Source } from '../tasks/entities';

/** The sources that belong to the company, whose tasks everyone sees. */
export type SharedSource = Exclude<Source, 'personal'>;

/** Counts the tasks that were not cancelled. */
const progress = z.object({ done: z.number(), total: z.number() });
export type TaskProgress = z.infer<typeof progress>;

/** The owner is whoever created it. */
const owned = { id: output.id, companyId: output.id, ownerId: output.id };

export const project = z.object({ ...owned, name: z.string(), archived: z.boolean(), progress });
export type Project = z.infer<typeof project>;

const step = z.object({
  title: z.string(),
  offsetDays: z.number(),
  priority,
  assigneeId: output.id.nullish(),
});
export type Step = z.infer<typeof step>;

export const processTemplate = z.object({ ...owned, name: z.string(), steps: z.array(step) });
export type Process = z.infer<typeof processTemplate>;

export const run = z.object({
  id: output.id,
  processId: output.id,
  runnerId: output.id,
  /** Who got the steps that name nobody. */
  assigneeId: output.id,
  startDate: output.date,
  createdAt: output.instant,
  progress,
});
export type Run = z.infer<typeof run>;

export const meeting = z.object({
  ...owned,
  title: z.string(),
  heldAt: output.instant,
  notes: z.string(),
  attendeeIds: z.array(output.id),
  progress,
});
export type Meeting = z.infer<typeof meeting>;

export const every = z.enum(['day', 'week', 'month'], 'Pick day, week or month.');

/** A task or a process run that is made again on each of its dates. */
export const repeat = z.object({
  id: output.id,
  /** The task's title, or the process's name. */
  title: z.string(),
  source,
  sourceId: output.id.nullable(),
  creatorId: output.id,
  assigneeId: output.id,
  every,
  weekdays: z.array(z.number()),
  skipDaysOff: z.boolean(),
  /** A monthly repeat keeps to this date's day of the month. */
  startDate: output.date,
  /** Null where the assignee is off on all of its dates in the next five weeks. */
  nextDate: output.date.nullable(),
  /** It repeats a whole process run, rather than one task. */
  isRun: z.boolean(),
  /** Its latest task or run. Null where all of its tasks were deleted. */
  latestId: output.id.nullable(),
  /** Why its latest instance could not be made. */
  heldUpBy: z.string().nullable(),
});
export type Repeat = z.infer<typeof repeat>;

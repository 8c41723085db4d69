import { z } from 'zod';
import * as output from '../contract/output';
import { dayOutline } from '../schedule/entities';

/**
 * Where someone stands today, exceptions first. `waiting` has a clock-in that awaits a decision,
 * `expected` is not due yet, and `untracked` works without clocking in.
 */
export const PRESENCES = [
  'absent',
  'not_in',
  'late',
  'waiting',
  'in',
  'expected',
  'out',
  'untracked',
  'off',
] as const;
export type Presence = (typeof PRESENCES)[number];

const submissionState = z.enum(['not_owed', 'due', 'overdue', 'on_time', 'late', 'missing']);
export type SubmissionState = z.infer<typeof submissionState>;

export const boardEntry = z.object({
  memberId: output.id,
  name: z.string(),
  /** The member's current work date, which after a night shift is still yesterday. */
  day: dayOutline,
  presence: z.enum(PRESENCES),
  firstIn: output.instant.nullable(),
  lastOut: output.instant.nullable(),
  lateMin: z.number(),
  plan: submissionState,
  report: submissionState,
  plannedTasks: z.number(),
  doneTasks: z.number(),
  overdueTasks: z.number(),
});
export type BoardEntry = z.infer<typeof boardEntry>;

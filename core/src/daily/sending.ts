import type { Schedule } from '../schedule/schedule';
import type { ScheduledDay } from '../schedule/scheduled-day';
import { MINUTE_MS, type Instant } from '../time/instants';
import type { LateSync, ReportItem, Submission } from './entities';
import { isDue, penaltyFor, timeliness } from './timeliness';

export const TRUSTED_WAIT_MIN = 15;
const SENT_AT_ONCE_MS = 1000;

/** A plan or report on its way in: whose it is, for which day, when it was made and when it arrived. */
export interface Sending {
  memberId: string;
  schedule: Schedule;
  day: ScheduledDay;
  actedAt: Instant;
  arrivedAt: Instant;
}

const waitedMs = ({ actedAt, arrivedAt }: Sending): number => Date.parse(arrivedAt) - Date.parse(actedAt);

/** It waited on a device, which may not have known the latest about its tasks. */
export const wasQueued = (sending: Sending): boolean => waitedMs(sending) >= SENT_AT_ONCE_MS;

/** After a long wait it is judged by arrival, since a phone's clock can be moved. */
export const judgedAt = (sending: Sending): Instant =>
  Math.floor(waitedMs(sending) / MINUTE_MS) <= TRUSTED_WAIT_MIN ? sending.actedAt : sending.arrivedAt;

export interface WaitCost extends Pick<LateSync, 'points' | 'costsStreak'> {
  /** A report's amendment that was made before close and arrived after it. */
  heldItems?: ReportItem[];
}

/**
 * What is lost because a submission counts from `submittedAt` and not from its own time. `couldCount`
 * says whether the day could add to the streak, had it come before close.
 */
export function costOfWait(
  { schedule, day, actedAt }: Sending,
  kind: Submission,
  { submittedAt, couldCount }: { submittedAt: Instant; couldCount: boolean },
): WaitCost {
  const own = timeliness(day, kind, actedAt < submittedAt ? actedAt : submittedAt);
  const judged = timeliness(day, kind, submittedAt);
  return {
    points: isDue(schedule, day, kind) ? penaltyFor(day, kind, own) - penaltyFor(day, kind, judged) : 0,
    costsStreak: couldCount && isDue(schedule, day, 'report') && judged === 'missing' && own !== 'missing',
  };
}

export interface Submitted {
  submittedAt: Instant;
  updatedAt: Instant;
}

/** The first submission decides `late`, and the latest one the content, in whatever order they arrive. */
export function timesAfter(sending: Sending, earlier: Submitted | undefined): Submitted {
  const at = judgedAt(sending);
  return {
    submittedAt: earlier && earlier.submittedAt < at ? earlier.submittedAt : at,
    updatedAt: earlier && isOutdated(sending, earlier) ? earlier.updatedAt : sending.actedAt,
  };
}

export const isOutdated = (sending: Sending, earlier: Submitted): boolean =>
  wasQueued(sending) && sending.actedAt < earlier.updatedAt;

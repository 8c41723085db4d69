import type { Schedule } from '../schedule/schedule';
import type { ScheduledDay } from '../schedule/scheduled-day';
import { earliest } from '../time/dates';
import { MINUTE_MS, type Instant } from '../time/instants';
import type { Claim, Submission } from './entities';
import { dueAt, isLate, timeliness } from './timeliness';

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

export interface Submitted {
  submittedAt: Instant;
  updatedAt: Instant;
  late: boolean;
}

export const isOutdated = (sending: Sending, earlier: Submitted): boolean =>
  wasQueued(sending) && sending.actedAt < earlier.updatedAt;

/** The first submission decides `late`, and the latest one the content, in whatever order they arrive. */
export function timesAfter(sending: Sending, kind: Submission, earlier: Submitted | undefined): Submitted {
  const submittedAt = earlier ? earliest(earlier.submittedAt, judgedAt(sending)) : judgedAt(sending);
  return {
    submittedAt,
    updatedAt: earlier && isOutdated(sending, earlier) ? earlier.updatedAt : sending.actedAt,
    late: isLate(sending.schedule, sending.day, kind, submittedAt),
  };
}

/** There is something to claim while a change is held, or the first version's own time would be judged better. */
export function claimAfter<Change>(
  sending: Sending,
  kind: Submission,
  { submittedAt, held }: { submittedAt: Instant; held: Change | null },
  earlier: Claim<Change> | null,
): Claim<Change> | null {
  const { day } = sending;
  const { actedAt, arrivedAt } = earlier && earlier.actedAt <= sending.actedAt ? earlier : sending;
  const isBetter =
    timeliness(day, kind, earliest(actedAt, submittedAt)) !== timeliness(day, kind, submittedAt);
  return held || isBetter ? { dueAt: dueAt(day, kind), actedAt, arrivedAt, held } : null;
}

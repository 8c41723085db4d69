import type { AttendanceDay } from '../attendance/entities';
import type { Submission } from '../daily/entities';
import { isDue, timeliness } from '../daily/timeliness';
import type { DayFacts } from '../settlement/facts';
import { isOwed } from '../settlement/routine';
import { minutesBetween } from '../time/instants';
import { PRESENCES, type BoardEntry, type Presence, type SubmissionState } from './entities';

export interface BoardFacts extends Pick<
  DayFacts,
  'schedule' | 'day' | 'now' | 'plan' | 'report' | 'excused'
> {
  attendance?: Pick<AttendanceDay, 'status' | 'firstIn' | 'lastOut' | 'lateMin' | 'reviewCauses'>;
}

const UNSENT = { on_time: 'due', late: 'overdue', missing: 'missing' } as const;

export function presenceOf({ schedule, day, now, attendance }: BoardFacts): Presence {
  if (attendance?.status === 'late' || attendance?.status === 'absent') return attendance.status;
  if (attendance?.firstIn) return attendance.lastOut ? 'out' : 'in';
  if (attendance?.status === null && attendance.reviewCauses.includes('undecided_check_in')) return 'waiting';
  if (!day.expected) return 'off';
  if (!day.clocksIn || !schedule.firstWorkplaceAt) return 'untracked';
  return minutesBetween(day.startsAt ?? day.planDueAt, now) > 0 ? 'not_in' : 'expected';
}

export function submissionStateOf(facts: BoardFacts, kind: Submission): SubmissionState {
  const { schedule, day, now, excused } = facts;
  const sent = facts[kind];
  if (sent)
    return !excused && isDue(schedule, day, kind) ? timeliness(day, kind, sent.submittedAt) : 'on_time';
  const owed = !excused && isOwed(facts, kind);
  return owed ? UNSENT[timeliness(day, kind, now)] : 'not_owed';
}

export const isBehind = (state: SubmissionState): boolean => state === 'overdue' || state === 'missing';

const concerns = ({ plan, report, overdueTasks }: BoardEntry): number =>
  [isBehind(plan), isBehind(report), overdueTasks > 0].filter(Boolean).length;

/** Ties keep the order given. */
export const exceptionsFirst = (one: BoardEntry, other: BoardEntry): number =>
  PRESENCES.indexOf(one.presence) - PRESENCES.indexOf(other.presence) || concerns(other) - concerns(one);

import type { Submission } from '../daily/entities';
import { isLate } from '../daily/timeliness';
import type { Instant } from '../time/instants';
import { attendanceOf, workEndsAt, type Attendance } from './attendance';
import type { DayFacts } from './facts';
import { penaltiesOf, type Penalty } from './penalties';
import { streakOutcome, type StreakOutcome } from './routine';

export interface SettledDay {
  facts: DayFacts;
  attendance: Attendance;
  penalties: Penalty[];
  outcome: StreakOutcome;
  late: Record<Submission, boolean>;
  /** The moments still to come at which time alone changes this day. */
  changesAt: Instant[];
}

/** Turns the facts of one date into its attendance, its penalties and what it does to the streak. */
export function settleDay(facts: DayFacts): SettledDay {
  const { schedule, day, now } = facts;
  const attendance = attendanceOf(facts);
  const cameLate = (kind: Submission): boolean =>
    facts[kind] !== undefined && isLate(schedule, day, kind, facts[kind].submittedAt);
  const moments = day.expected || attendance.firstIn ? [workEndsAt(day), day.closesAt] : [];
  return {
    facts,
    attendance,
    penalties: penaltiesOf(facts, attendance),
    outcome: streakOutcome(facts),
    late: { plan: cameLate('plan'), report: cameLate('report') },
    changesAt: moments.filter((moment) => moment > now),
  };
}

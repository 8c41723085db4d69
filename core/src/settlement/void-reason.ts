import type { Submission } from '../daily/entities';
import { dueAt } from '../daily/timeliness';
import type { DisciplineKind } from '../rewards/entities';
import { localTime } from '../time/zones';
import { attendanceOf } from './attendance';
import type { DayFacts } from './facts';
import { isClosed, isOwed } from './routine';

function clockInReason(facts: DayFacts): string {
  const { firstIn, corrected } = attendanceOf(facts);
  const { startsAt, rules } = facts.day;
  if (!firstIn) return 'The clock-in no longer counts for this day.';
  if (!startsAt) return 'This day no longer has a start time.';
  const [inTime, start] = [localTime(firstIn, rules.timezone), localTime(startsAt, rules.timezone)];
  return `The ${corrected ? 'corrected ' : ''}clock-in at ${inTime} is in time for a start at ${start}.`;
}

function submissionReason(facts: DayFacts, kind: Submission): string {
  const { day, [kind]: submitted } = facts;
  if (!submitted || !isOwed(facts, kind)) return `No ${kind} was due on this day.`;
  const { timezone } = day.rules;
  const [at, due] = [localTime(submitted.submittedAt, timezone), localTime(dueAt(day, kind), timezone)];
  return `The ${kind} counts as submitted at ${at}, and was due by ${due}.`;
}

/** Says why a record that a day once brought has lost its cause. */
export function voidReason(facts: DayFacts, kind: DisciplineKind): string {
  const { day, excused } = facts;
  if (excused) return `The day was excused: ${excused.reason}`;
  if (day.kind === 'holiday') return `This day is a holiday: ${day.holidayName}.`;
  if (day.kind === 'weekend') return 'This day is now a day off.';
  if (day.leaveDays === 1) return 'Leave was approved for this day.';
  if (!isClosed(facts)) return 'The schedule changed, and this day has not closed yet.';
  const reason =
    kind === 'late_checkin'
      ? clockInReason(facts)
      : submissionReason(facts, kind.endsWith('plan') ? 'plan' : 'report');
  return day.leaveDays > 0 ? `Half of this day is on leave. ${reason}` : reason;
}

import { latenessInWords } from '../attendance/words';
import type { Submission } from '../daily/entities';
import { dueAt, penaltyFor } from '../daily/timeliness';
import type { DisciplineRecord } from '../rewards/entities';
import { minutesBetween, type Instant } from '../time/instants';
import { durationInWords } from '../time/words';
import { localTime } from '../time/zones';
import type { Attendance } from './attendance';
import type { DayFacts } from './facts';
import { isClosed, isOwed, timelinessOf } from './routine';

export type Penalty = Pick<DisciplineRecord, 'kind' | 'points' | 'evidence'>;

function submissionPenalties(facts: DayFacts, kind: Submission): Penalty[] {
  const verdict = timelinessOf(facts, kind);
  if (verdict === 'on_time' || !isOwed(facts, kind)) return [];
  const { day, [kind]: submitted } = facts;
  const time = (at: Instant): string => localTime(at, day.rules.timezone);
  const deadline = dueAt(day, kind);
  const what =
    submitted && verdict === 'late'
      ? `Submitted ${time(submitted.submittedAt)}, ${durationInWords(minutesBetween(deadline, submitted.submittedAt))} late.`
      : `None had arrived when the day closed at ${time(day.closesAt)}.`;
  const evidence = `The ${kind} was due by ${time(deadline)}. ${what}`;
  return [{ kind: `${verdict}_${kind}`, points: penaltyFor(day, kind, verdict), evidence }];
}

function clockInPenalties({ day }: DayFacts, { status, firstIn }: Attendance): Penalty[] {
  if (status !== 'late' || !day.startsAt || !firstIn) return [];
  const evidence = latenessInWords(day.startsAt, firstIn, day.rules);
  return [{ kind: 'late_checkin', points: day.rules.lateCheckinPoints, evidence }];
}

/** A day brings its penalties when it closes. One that is set to 0 points is off. */
export function penaltiesOf(facts: DayFacts, attendance: Attendance): Penalty[] {
  if (!isClosed(facts) || facts.excused) return [];
  return [
    ...clockInPenalties(facts, attendance),
    ...submissionPenalties(facts, 'plan'),
    ...submissionPenalties(facts, 'report'),
  ].filter((penalty) => penalty.points !== 0);
}

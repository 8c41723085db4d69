import { nextBadgeAt } from '../rewards/next-badge';
import { streakInWords } from '../rewards/words';
import type { Schedule } from '../schedule/schedule';
import type { ScheduledDay } from '../schedule/scheduled-day';
import type { Instant } from '../time/instants';
import { counted } from '../time/words';
import { localTime } from '../time/zones';
import type { Answer } from './contract';
import type { DailyPlan, DailyReport, Submission } from './entities';
import { isAllDone } from './planned-tasks';
import { dueAt, isDue, isLate, penaltyFor } from './timeliness';

// What submitting would cost or earn, to be read before the tap.

/** One day's plan and report as they stand at a moment. */
export interface Routine {
  schedule: Schedule;
  day: ScheduledDay;
  now: Instant;
  plan?: DailyPlan;
  report?: DailyReport;
  excused?: { reason: string };
}

export interface Stake {
  good: boolean;
  text: string;
}

export const timeOn = (day: ScheduledDay, at: Instant): string => localTime(at, day.rules.timezone);

/** Only the first submission can be late. */
export function latenessAtStake(routine: Routine, kind: Submission): Stake | null {
  const { schedule, day, now } = routine;
  const points = routine.excused ? 0 : penaltyFor(day, kind, 'late');
  if (routine[kind] || points === 0 || now >= day.closesAt || !isLate(schedule, day, kind, now)) return null;
  const text = `It was due by ${timeOn(day, dueAt(day, kind))}. A late ${kind} costs ${counted(-points, 'point')}.`;
  return { good: false, text };
}

/** `streak` is the current one, which already counts this day if it was reported all done. */
export function streakAtStake(routine: Routine, answers: Answer[], streak: number): Stake | null {
  const { schedule, day, now, plan, report, excused } = routine;
  if (!plan || excused || now >= day.closesAt || !isDue(schedule, day, 'report')) return null;
  if (!isAllDone(plan, answers)) {
    const loss = streak > 0 ? `ends your ${streakInWords(streak)}` : 'starts no streak';
    const text = `An unfinished task ${loss}, but costs no points. You can amend until ${timeOn(day, day.closesAt)}.`;
    return { good: false, text };
  }
  if (report && isAllDone(plan, report.items)) return null;
  const prize = `, and earns a badge and ${counted(day.rules.streakRewardPoints, 'point')}`;
  const earnsBadge = nextBadgeAt(streak, day.rules) === streak + 1;
  return {
    good: true,
    text: `This takes your streak to ${counted(streak + 1, 'day')}${earnsBadge ? prize : ''}.`,
  };
}

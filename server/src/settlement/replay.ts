import { dateCheckIns } from '@tam/core/attendance/check-in-dates';
import { calendarDateAt, rulesOn } from '@tam/core/schedule/employment';
import type { Schedule } from '@tam/core/schedule/schedule';
import { scheduledDay } from '@tam/core/schedule/scheduled-day';
import type { DayFacts } from '@tam/core/settlement/facts';
import { settleDay, type SettledDay } from '@tam/core/settlement/settle-day';
import {
  handsOnTheSame,
  NO_TALLY,
  tallyDays,
  type Badge,
  type Tally,
  type TalliedDay,
} from '@tam/core/settlement/tally';
import { addDays, datesIn, earliest, latest, type LocalDate } from '@tam/core/time/dates';
import type { Instant } from '@tam/core/time/instants';
import { instantAt } from '@tam/core/time/zones';
import type { Ledger, Pass, Progress } from './load-ledgers';

/** What a member's facts come to, from one date to the end of a pass. */
export interface Replay {
  from: LocalDate;
  factsOn(date: LocalDate): DayFacts;
  settled: SettledDay[];
  days: TalliedDay[];
  badges: Badge[];
  progress: Partial<Progress> & Pick<Progress, 'openFrom'>;
  /** The days after the pass start from another streak or weekly total than they did. */
  affectsLaterDays: boolean;
}

function factsByDate(ledger: Ledger, from: LocalDate, now: Instant): Replay['factsOn'] {
  const { schedule } = ledger;
  // A window opens at most 4 hours before its date, and a clock-out looks back at most 18.
  const since = instantAt(addDays(from, -1), '00:00', rulesOn(schedule, from).timezone);
  const checkIns = dateCheckIns(
    schedule,
    ledger.checkIns.filter(({ at }) => at >= since),
  );
  return (date) => {
    const onDate = (fact: { date: LocalDate }): boolean => fact.date === date;
    return {
      schedule,
      day: scheduledDay(schedule, date),
      now,
      checkIns: checkIns.filter(onDate),
      correction: ledger.corrections.findLast(onDate),
      confirmed: ledger.confirmations.filter(onDate).flatMap(({ causes }) => causes),
      plan: ledger.plans.find(onDate),
      report: ledger.reports.find(onDate),
      excused: ledger.excuses.find(onDate),
    };
  };
}

/** When tomorrow begins, by either zone if the company is changing it. A leaver has no tomorrow. */
function nextMidnights(schedule: Schedule, today: LocalDate): Instant[] {
  const hasLeft = schedule.away.some(({ backAt }) => !backAt) || (schedule.endDate ?? '9999') <= today;
  const tomorrow = addDays(today, 1);
  return hasLeft
    ? []
    : [today, tomorrow].map((date) => instantAt(tomorrow, '00:00', rulesOn(schedule, date).timezone));
}

function progressAt(
  now: Instant,
  schedule: Schedule,
  settled: SettledDay[],
  tally: Tally,
): Omit<Progress, 'points'> {
  const today = calendarDateAt(schedule, now);
  const moments = [...settled.flatMap((day) => day.changesAt), ...nextMidnights(schedule, today)];
  const firstOpen = settled.find((day) => day.changesAt.length > 0);
  return {
    currentStreak: tally.streak,
    bestStreak: tally.bestStreak,
    openFrom: earliest(today, firstOpen?.attendance.date ?? today),
    settleAt: moments.filter((moment) => moment > now).sort()[0] ?? null,
  };
}

/** Where a member's replay starts: never in a locked month, and never after a day that is still to be settled. */
export function startOfReplay(ledger: Ledger, changedFrom: LocalDate | null, now: Instant): LocalDate {
  const { schedule, progress, lockedThrough } = ledger;
  const today = calendarDateAt(schedule, now);
  const joinedOn = calendarDateAt(schedule, schedule.joinedAt);
  const floor = lockedThrough ? latest(joinedOn, addDays(lockedThrough, 1)) : joinedOn;
  return latest(floor, earliest(earliest(progress.openFrom, today), changedFrom ?? today));
}

export function replay(ledger: Ledger, from: LocalDate, pass: Pass, now: Instant): Replay {
  const today = calendarDateAt(ledger.schedule, now);
  const factsOn = factsByDate(ledger, from, now);
  // A shift that starts just after midnight begins with its clock-in, on the evening before.
  const hasBegun = ({ day, checkIns }: DayFacts): boolean =>
    day.date <= today || checkIns.some((checkIn) => checkIn.at <= now);
  const settled = datesIn({ from, to: earliest(pass.to, addDays(today, 1)) })
    .map(factsOn)
    .filter((facts) => facts.day.employed && hasBegun(facts))
    .map(settleDay);

  const before = ledger.days.findLast((day) => day.date < from) ?? NO_TALLY;
  const { days, badges } = tallyDays(before, settled);
  const tally = days.at(-1) ?? before;
  return {
    from,
    factsOn,
    settled,
    days,
    badges,
    progress: pass.isLast
      ? progressAt(now, ledger.schedule, settled, tally)
      : { openFrom: latest(ledger.progress.openFrom, addDays(pass.to, 1)) },
    affectsLaterDays: !handsOnTheSame(tally, ledger.days.at(-1) ?? NO_TALLY),
  };
}

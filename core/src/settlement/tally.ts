import type { Reward } from '../rewards/entities';
import { mondayOf, type LocalDate } from '../time/dates';
import type { Attendance } from './attendance';
import type { SettledDay } from './settle-day';

/** What a day hands on to the next. Each day stores it, so a replay can start at any date. */
export interface Tally {
  date: LocalDate;
  streak: number;
  bestStreak: number;
  /** Paid minutes since Monday. */
  weekPaidMin: number;
}

export type TalliedDay = Attendance & Tally & { overtimeMin: number };
export type Badge = Pick<Reward, 'date' | 'streakLength' | 'points'>;

export const NO_TALLY: Tally = { date: '', streak: 0, bestStreak: 0, weekPaidMin: 0 };

function tallyDay(before: Tally, { facts, attendance, outcome }: SettledDay): TalliedDay {
  const streak = { completed: before.streak + 1, skipped: before.streak, missed: 0 }[outcome];
  const weekPaidMin =
    attendance.paidMin + (before.date >= mondayOf(attendance.date) ? before.weekPaidMin : 0);
  const pastThreshold = weekPaidMin - (facts.day.rules.overtimeWeeklyMin ?? Infinity);
  return {
    ...attendance,
    streak,
    bestStreak: Math.max(before.bestStreak, streak),
    weekPaidMin,
    overtimeMin: Math.min(attendance.paidMin, Math.max(0, pastThreshold)),
  };
}

/** Folds days, earliest first, into streaks, badges and overtime. `before` is the day that precedes them. */
export function tallyDays(before: Tally, settled: SettledDay[]): { days: TalliedDay[]; badges: Badge[] } {
  const days: TalliedDay[] = [];
  const badges: Badge[] = [];
  for (const each of settled) {
    const day = tallyDay(days.at(-1) ?? before, each);
    const { streakRewardDays, streakRewardPoints } = each.facts.day.rules;
    if (each.outcome === 'completed' && day.streak % streakRewardDays === 0 && streakRewardPoints > 0) {
      badges.push({ date: day.date, streakLength: day.streak, points: streakRewardPoints });
    }
    days.push(day);
  }
  return { days, badges };
}

export const handsOnTheSame = (a: Tally, b: Tally): boolean =>
  a.streak === b.streak && a.bestStreak === b.bestStreak && a.weekPaidMin === b.weekPaidMin;

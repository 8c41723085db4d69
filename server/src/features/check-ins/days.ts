import { dateCheckIns, NEIGHBOUR_DAYS } from '@tam/core/attendance/check-in-dates';
import type { CheckIn } from '@tam/core/check-ins/entities';
import { scheduledDay, type ScheduledDay } from '@tam/core/schedule/scheduled-day';
import { addDays, type DateRange, type LocalDate } from '@tam/core/time/dates';
import { localDate } from '@tam/core/time/zones';
import { assertMonthOpen, lockedThrough } from '../../access/month-lock';
import type { Write } from '../../platform/context';
import { anyOf } from '../../platform/database/sql';
import { loadSchedules } from '../../settlement/load-schedules';
import { settle } from '../../settlement/settle';

type Moment = Pick<CheckIn, 'id' | 'memberId' | 'type' | 'at'>;

const membersOf = (checkIns: Moment[]): string[] => [...new Set(checkIns.map(({ memberId }) => memberId))];

function calendarRange({ actor, today }: Write, checkIns: Moment[], marginDays = 0): DateRange {
  const dates = checkIns.map(({ at }) => localDate(at, actor.timezone)).sort();
  return { from: addDays(dates[0] ?? today, -marginDays), to: addDays(dates.at(-1) ?? today, marginDays) };
}

/** A clock-out can end yesterday's clock-in, which itself can belong to the night before. */
export function settleAround(write: Write, checkIns: Moment[]): Promise<void> {
  const marginDays = checkIns.some(({ type }) => type === 'out') ? 1 : 0;
  return settle(write, membersOf(checkIns), calendarRange(write, checkIns, marginDays));
}

/** The days that these check-ins belong to, stored yet or not. A night's clock-out belongs to the date before. */
export async function daysOf(write: Write, checkIns: Moment[]): Promise<ScheduledDay[]> {
  const range = calendarRange(write, checkIns, NEIGHBOUR_DAYS);
  const [schedules, stored] = await Promise.all([
    loadSchedules(write, membersOf(checkIns), range),
    write.db
      .selectFrom('check_ins')
      .select(['id', 'memberId', 'type', 'at', 'status'])
      .where('memberId', '=', anyOf(membersOf(checkIns)))
      .where((row) => row.between('at', range.from, range.to))
      .orderBy('seq')
      .execute(),
  ]);
  const isIn = (list: Moment[], { id }: Moment): boolean => list.some((each) => each.id === id);
  const unstored = checkIns.filter((checkIn) => !isIn(stored, checkIn));
  const all = [...stored, ...unstored.map((checkIn) => ({ ...checkIn, status: 'accepted' as const }))];

  return [...schedules].flatMap(([memberId, schedule]) => {
    const own = all.filter((checkIn) => checkIn.memberId === memberId);
    return dateCheckIns(schedule, own)
      .filter((checkIn) => isIn(checkIns, checkIn))
      .map(({ date }) => scheduledDay(schedule, date));
  });
}

export const mayBeLocked = (write: Write, checkIn: Moment, lastLocked: LocalDate | null): boolean =>
  lastLocked !== null && calendarRange(write, [checkIn], NEIGHBOUR_DAYS).from <= lastLocked;

export async function assertDaysOpen(write: Write, checkIns: Moment[]): Promise<void> {
  const lastLocked = await lockedThrough(write);
  const doubtful = checkIns.filter((checkIn) => mayBeLocked(write, checkIn, lastLocked));
  if (doubtful.length === 0) return;
  const [earliest] = (await daysOf(write, doubtful)).map(({ date }) => date).sort();
  if (earliest) await assertMonthOpen(write, earliest);
}

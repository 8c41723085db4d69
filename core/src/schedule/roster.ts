import type { Role } from '../company/roles';
import { addDays, mondayOf, type DateRange, type LocalDate } from '../time/dates';
import { minutesBetween } from '../time/instants';
import { isEmployedOn } from './employment';
import type { DayOutline, RosterDay } from './entities';
import { partOff } from './part-off';
import type { Schedule } from './schedule';
import { scheduledDay } from './scheduled-day';
import { shiftOn, type Planned } from './shift-on';

/** A shift's id, null for the day off, or undefined for the member's usual schedule. */
export type Choice = string | null | undefined;

export interface RosterEdit {
  date: LocalDate;
  choice: Choice;
  before: Planned;
  after: Planned;
}

export function weekOf(date: LocalDate): DateRange {
  const from = mondayOf(date);
  return { from, to: addDays(from, 6) };
}

/** A manager rosters their reports but not themselves, since a day off would wipe out their own absence. */
export const canRoster = (actor: { id: string; role: Role }, member: { managerId: string | null }): boolean =>
  actor.role === 'admin' || member.managerId === actor.id;

const choiceOn = (schedule: Schedule, date: LocalDate): Choice =>
  schedule.overrides.find((override) => override.date === date)?.shiftId;

const choiceFor = (planned: Planned): Choice =>
  planned === 'no set hours' ? undefined : planned === 'off' ? null : planned.id;

const plannedWith = (schedule: Schedule, date: LocalDate, choice: Choice): Planned =>
  shiftOn({ ...schedule, overrides: choice === undefined ? [] : [{ date, shiftId: choice }] }, date);

export function rosterDayOf(schedule: Schedule, date: LocalDate): RosterDay {
  const day = scheduledDay(schedule, date);
  const { expected, startsAt, endsAt } = day;
  return {
    ...day,
    overridden: choiceOn(schedule, date) !== undefined,
    plannedMin: expected && startsAt && endsAt ? minutesBetween(startsAt, endsAt) : 0,
  };
}

/** Whether the member works some of the day: on this shift, if one is given. */
export const isWorked = (day: DayOutline, shiftId?: string): boolean =>
  partOff(day) !== 'day' && (!shiftId || day.shift?.id === shiftId);

/** What a choice would do to a date, or null where it is the choice already. */
export function editDay(schedule: Schedule, date: LocalDate, choice: Choice): RosterEdit | null {
  if (choice === choiceOn(schedule, date)) return null;
  return { date, choice, before: shiftOn(schedule, date), after: plannedWith(schedule, date, choice) };
}

/** False for an edit that only pins, or unpins, what the member would work anyway. */
export const changesWork = ({ before, after }: RosterEdit): boolean => choiceFor(before) !== choiceFor(after);

/**
 * The edits that give these dates the shifts and days off of a week earlier. Leave and holidays belong
 * to their own dates and are not copied. A day is overridden only where the usual schedule differs.
 */
export function copyOfLastWeek(schedule: Schedule, dates: LocalDate[]): RosterEdit[] {
  return dates.flatMap((date) => {
    const source = addDays(date, -7);
    if (!isEmployedOn(schedule, source) || !isEmployedOn(schedule, date)) return [];
    const wanted = choiceFor(shiftOn(schedule, source));
    const gives = (choice: Choice): boolean => choiceFor(plannedWith(schedule, date, choice)) === wanted;
    // A shift that has been removed since cannot be given.
    if (!gives(wanted)) return [];
    return editDay(schedule, date, gives(undefined) ? undefined : wanted) ?? [];
  });
}

import { weekdayOf, type LocalDate } from '../time/dates';
import { termsDateOf } from './employment';
import { versionOn, type Schedule, type ShiftTerms } from './schedule';

export type DatedShift = ShiftTerms & { id: string };

/** What a date holds for a member, before holidays and leave. */
export type Planned = DatedShift | 'no set hours' | 'off';

const FRIDAY = 5;

/**
 * The first of: a day override, the member's assignments, the shifts for everyone, or Monday to Friday
 * with no set hours. `termsDate` picks the version of each shift.
 */
export function shiftOn(
  schedule: Schedule,
  date: LocalDate,
  termsDate = termsDateOf(schedule, date),
): Planned {
  const shifts = schedule.shifts.flatMap(({ id, versions }) => {
    const terms = versionOn(versions, termsDate)?.terms;
    return terms ? { ...terms, id } : [];
  });
  const shiftWith = (id: string): DatedShift | undefined => shifts.find((shift) => shift.id === id);

  const override = schedule.overrides.find((each) => each.date === date);
  const overriding = override && (override.shiftId === null ? 'off' : shiftWith(override.shiftId));
  if (overriding) return overriding;

  const weekday = weekdayOf(date);
  const runsThen = (shift: DatedShift): boolean => shift.weekdays.includes(weekday);
  const assigned = schedule.assignments
    .filter(({ from, to }) => from <= date && (!to || date <= to))
    .flatMap(({ shiftId }) => shiftWith(shiftId) ?? []);
  if (assigned.length > 0) return assigned.findLast(runsThen) ?? 'off';

  const forEveryone = shifts.filter((shift) => shift.forEveryone);
  if (forEveryone.length > 0) return forEveryone.find(runsThen) ?? 'off';

  return weekday <= FRIDAY ? 'no set hours' : 'off';
}

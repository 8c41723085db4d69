import { refused } from '@tam/core/contract/problem';
import type { InputOf, OutputOf } from '@tam/core/contract/route';
import type { scheduleRoutes } from '@tam/core/schedule/contract';
import { isEmployedOn } from '@tam/core/schedule/employment';
import type { DayOverride } from '@tam/core/schedule/entities';
import { canRoster, copyOfLastWeek, editDay, weekOf, type Choice } from '@tam/core/schedule/roster';
import { addDays, datesIn } from '@tam/core/time/dates';
import { dateInWords } from '@tam/core/time/words';
import { lockPerson } from '../../access/people';
import { assertCanRoster } from '../../access/schedule';
import type { Write } from '../../platform/context';
import { loadSchedule, withSchedules } from '../../settlement/load-schedules';
import { applyEdits } from './apply-edits';
import { teamOf } from './members';
import { loadShift } from './shift-store';

type Routes = typeof scheduleRoutes;

async function choose(
  write: Write,
  { memberId, date }: InputOf<Routes['clearDayOverride']>,
  choice: Choice,
): Promise<void> {
  const person = await lockPerson(write, memberId);
  assertCanRoster(write.actor, person);
  if (choice) await loadShift(write, choice);
  const schedule = await loadSchedule(write, memberId, { from: date, to: date });
  if (choice !== undefined && !isEmployedOn(schedule, date)) {
    throw refused('not_employed', `${person.name} is not with the company on ${dateInWords(date)}.`);
  }
  const edit = editDay(schedule, date, choice);
  if (edit) await applyEdits(write, [{ ...person, edits: [edit] }]);
}

export async function setDayOverride(
  write: Write,
  input: InputOf<Routes['setDayOverride']>,
): Promise<DayOverride> {
  await choose(write, input, input.shiftId);
  return input;
}

export const clearDayOverride = (write: Write, input: InputOf<Routes['clearDayOverride']>): Promise<void> =>
  choose(write, input, undefined);

/** Leaves past days alone: one tap should not rewrite what a whole team has already worked. */
export async function copyLastWeek(
  write: Write,
  input: InputOf<Routes['copyLastWeek']>,
): Promise<OutputOf<Routes['copyLastWeek']>> {
  const week = weekOf(input.week);
  const dates = datesIn(week).filter((date) => date >= write.today);
  if (dates.length === 0)
    throw refused('week_over', 'That week is over. Change its days one by one.', 'week');
  const team = (await teamOf(write).execute()).filter((member) => canRoster(write.actor, member));
  const members = await withSchedules(write, team, { from: addDays(week.from, -7), to: week.to });
  const changed = await applyEdits(
    write,
    members.map(({ schedule, ...member }) => ({ ...member, edits: copyOfLastWeek(schedule, dates) })),
  );
  return { peopleChanged: changed.length, daysChanged: changed.flatMap(({ edits }) => edits).length };
}

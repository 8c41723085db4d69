import { notFound } from '@tam/core/contract/problem';
import { scheduledDay, workDateAt } from '@tam/core/schedule/scheduled-day';
import { exceptionsFirst, presenceOf, submissionStateOf } from '@tam/core/team/board';
import type { BoardEntry } from '@tam/core/team/entities';
import { addDays } from '@tam/core/time/dates';
import { loadPerson } from '../../access/people';
import { assertCanSee } from '../../access/review';
import type { Read } from '../../platform/context';
import { withSchedules } from '../../settlement/load-schedules';
import { teamOf } from '../schedule/members';
import { loadBoardFacts } from './board-facts';

async function boardOf(read: Read, people: { id: string; name: string }[]): Promise<BoardEntry[]> {
  const { now, today } = read;
  const scheduled = await withSchedules(read, people, { from: addDays(today, -1), to: addDays(today, 1) });
  const members = scheduled.map((member) => ({ ...member, date: workDateAt(member.schedule, now) }));
  const factsOf = await loadBoardFacts(read, members);

  return members.map(({ id, name, schedule, date }) => {
    const facts = { ...factsOf(id), schedule, now, day: scheduledDay(schedule, date) };
    const { firstIn = null, lastOut = null, lateMin = 0 } = facts.attendance ?? {};
    return {
      ...facts,
      memberId: id,
      name,
      presence: presenceOf(facts),
      firstIn,
      lastOut,
      lateMin,
      plan: submissionStateOf(facts, 'plan'),
      report: submissionStateOf(facts, 'report'),
    };
  });
}

export async function getTeamBoard(read: Read): Promise<{ items: BoardEntry[] }> {
  const team = await teamOf(read).where('id', '<>', read.actor.id).orderBy('name').execute();
  const board = await boardOf(read, team);
  return { items: board.filter(({ day }) => day.employed).sort(exceptionsFirst) };
}

export async function getBoardEntry(read: Read, { memberId }: { memberId: string }): Promise<BoardEntry> {
  const person = await loadPerson(read, memberId);
  assertCanSee(read.actor, person);
  const [entry] = await boardOf(read, [person]);
  if (!entry) throw notFound('member');
  return entry;
}

import type { LocalDate } from '@tam/core/time/dates';
import { loadPeople } from '../../access/people';
import { circleOf } from '../../access/review';
import type { Audience, Write } from '../../platform/context';
import { settle } from '../../settlement/settle';
import { recountLeave } from '../leave/recount';
import { replanReminders } from '../notifications/reminders';

async function withReviewers(write: Write, members: Audience): Promise<Audience> {
  if (members === 'everyone') return members;
  const people = await loadPeople(write, members);
  return [...new Set(members.flatMap((id) => circleOf(people(id))))];
}

/** Repairs all that depends on who works on these dates. The caller holds the members' locks. */
export async function scheduleChanged(
  write: Write,
  members: Audience,
  dates: { from: LocalDate; to?: LocalDate },
): Promise<void> {
  if (members !== 'everyone' && members.length === 0) return;
  await recountLeave(write, members, dates);
  await settle(write, members, dates);
  await replanReminders(write, members);
  write.hint('schedule', null, await withReviewers(write, members));
}

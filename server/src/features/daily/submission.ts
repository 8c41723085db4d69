import { notFound } from '@tam/core/contract/problem';
import type { Candidate } from '@tam/core/daily/plan-rules';
import { wasQueued, type Sending } from '@tam/core/daily/sending';
import { LOOK_AHEAD_DAYS, scheduledDay } from '@tam/core/schedule/scheduled-day';
import { addDays, earliest, type LocalDate } from '@tam/core/time/dates';
import { localDate } from '@tam/core/time/zones';
import { assertMonthOpen } from '../../access/month-lock';
import type { Scope, Write } from '../../platform/context';
import { anyOf, inCompany } from '../../platform/database/sql';
import { loadSchedule } from '../../settlement/load-schedules';

// What submitting a plan and submitting a report have in common.

export async function loadSending(write: Write, date: LocalDate): Promise<Sending> {
  const { actor, actedAt, now, today } = write;
  const from = addDays(earliest(date, localDate(actedAt, actor.timezone)), -2);
  const schedule = await loadSchedule(write, actor.id, { from, to: addDays(today, LOOK_AHEAD_DAYS + 1) });
  const sending = {
    memberId: actor.id,
    schedule,
    day: scheduledDay(schedule, date),
    actedAt,
    arrivedAt: now,
  };
  // One that waited on a phone is kept even for a locked month, whose figures settlement leaves alone.
  if (now >= sending.day.closesAt && !wasQueued(sending)) await assertMonthOpen(write, date);
  return sending;
}

/** Those of these tasks that the company has, in the order given. */
export async function loadTasks({ db, companyId }: Scope, ids: string[]): Promise<Candidate[]> {
  if (ids.length === 0) return [];
  const tasks = await db
    .selectFrom('tasks')
    .selectAll()
    .where('id', '=', anyOf(ids))
    .where(inCompany(companyId))
    .execute();
  return tasks.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

/** A queued plan or report goes on without a task whose creation was refused ahead of it in the queue. */
export function assertFound(sending: Sending, ids: string[], found: Candidate[]): void {
  const isForgiven = wasQueued(sending) && found.length > 0;
  if (found.length < ids.length && !isForgiven) throw notFound('task');
}

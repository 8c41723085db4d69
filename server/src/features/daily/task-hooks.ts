import { tasksLeft } from '@tam/core/daily/planned-tasks';
import { scheduledDay, workDateAt } from '@tam/core/schedule/scheduled-day';
import type { Task } from '@tam/core/tasks/entities';
import { isOpen } from '@tam/core/tasks/moves';
import { addDays, type LocalDate } from '@tam/core/time/dates';
import { localDate } from '@tam/core/time/zones';
import type { DailyPlan } from '@tam/core/daily/entities';
import { sql, type SqlBool } from 'kysely';
import { isMonthLocked } from '../../access/month-lock';
import { loadPerson } from '../../access/people';
import type { Write } from '../../platform/context';
import { statement } from '../../platform/database/statement';
import { loadSchedule } from '../../settlement/load-schedules';
import { plansOf, routineChanged } from './store';

/** A day closes at the latest early on the second day after it. */
const earliestOpenDate = ({ actedAt, actor }: Write): LocalDate =>
  addDays(localDate(actedAt, actor.timezone), -2);

const selectPlansWith = statement(
  ({ companyId, memberId, from, taskId }: Record<'companyId' | 'memberId' | 'from' | 'taskId', string>, db) =>
    plansOf({ db, companyId }, memberId)
      .where('date', '>=', from)
      .where(sql<SqlBool>`${taskId} = any("taskIds")`),
);

/** Those of a member's plans that hold a task and whose day may still be open. */
export async function recentPlansWith(write: Write, memberId: string, taskId: string): Promise<DailyPlan[]> {
  const { db, companyId } = write;
  return (
    await db.executeQuery(selectPlansWith({ companyId, memberId, from: earliestOpenDate(write), taskId }))
  ).rows;
}

/**
 * Follows the cancelling or reassigning of a task, or with `postponedTo` its move to a later date.
 * `task` is as it was before, and the caller holds the lock of that assignee.
 */
export async function excusePlannedTask(
  write: Write,
  task: Pick<Task, 'id' | 'assigneeId' | 'status'>,
  postponedTo?: LocalDate,
): Promise<void> {
  if (task.assigneeId === write.actor.id || !isOpen(task)) return;
  for (const { id, date, excusedTaskIds } of await recentPlansWith(write, task.assigneeId, task.id)) {
    if (excusedTaskIds.includes(task.id) || (postponedTo && postponedTo <= date)) continue;
    const [person, schedule, isLocked] = await Promise.all([
      loadPerson(write, task.assigneeId),
      loadSchedule(write, task.assigneeId, { from: date, to: date }),
      isMonthLocked(write, date),
    ]);
    if (write.actedAt >= scheduledDay(schedule, date).closesAt || isLocked) continue;
    await write.db
      .updateTable('daily_plans')
      .set({ excusedTaskIds: [...excusedTaskIds, task.id] })
      .where('id', '=', id)
      .execute();
    await routineChanged(write, person, date);
  }
}

/** Follows a completion. Encouragement comes once a day, when it leaves exactly one planned task. */
export async function encourageIfOneLeft(
  write: Write,
  completedId: string,
  plansWithIt: DailyPlan[],
): Promise<void> {
  const memberId = write.actor.id;
  for (const plan of plansWithIt) {
    const [last, ...others] = tasksLeft(plan).filter(({ id }) => id !== completedId);
    if (!last || others.length > 0) continue;
    const schedule = await loadSchedule(write, memberId, { from: addDays(write.today, -2), to: write.today });
    const isCurrent = workDateAt(schedule, write.now) === plan.date;
    if (!isCurrent || write.now >= scheduledDay(schedule, plan.date).closesAt) continue;
    write.notify({
      memberId,
      kind: 'encouragement',
      refId: last.id,
      title: 'One task to go',
      body: `Finish “${last.title}” and your plan is done.`,
      link: `/tasks/${last.id}`,
      key: `encouragement:${plan.date}`,
      evenToActor: true,
    });
  }
}

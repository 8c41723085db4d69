import { isOpen } from '../tasks/moves';
import type { DailyPlan, PlannedTask, ReportItem } from './entities';

export type Planned = Pick<DailyPlan, 'taskIds' | 'excusedTaskIds'>;

/** The planned tasks that the member answers for. With none, the day is skipped and no report is due. */
export const owedTaskIds = (plan: Planned): string[] =>
  plan.taskIds.filter((id) => !plan.excusedTaskIds.includes(id));

export const owedTasks = (plan: DailyPlan): PlannedTask[] =>
  plan.tasks.filter(({ id }) => !plan.excusedTaskIds.includes(id));

/** Work that was done stays done, even if its task is cancelled afterwards. */
export const wasDone = (task: PlannedTask): boolean => task.completedAt !== null;

export const isLeftFor = (memberId: string, task: PlannedTask): boolean =>
  task.assigneeId === memberId && isOpen(task);

export const tasksLeft = (plan: DailyPlan): PlannedTask[] =>
  owedTasks(plan).filter((task) => isLeftFor(plan.memberId, task));

export function isAllDone(plan: Planned, items: readonly Pick<ReportItem, 'taskId' | 'done'>[]): boolean {
  const owed = owedTaskIds(plan);
  return owed.length > 0 && owed.every((id) => items.some((item) => item.taskId === id && item.done));
}

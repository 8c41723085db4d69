import type { Task } from '@tam/core/tasks/entities';
import { overdueInWords } from '@tam/core/tasks/words';
import { useMe } from '../../sync/context';
import { useDate, useWorkDate } from '../../sync/use-now';

/** "2 days overdue", or null. The tasks of one's own night shift do not turn red at midnight, in the middle of it. */
export function useOverdue(task: Task): string | null {
  const [today, workDate] = [useDate(), useWorkDate()];
  const isOfThisShift = task.assigneeId === useMe().member.id && task.dueDate === workDate;
  return isOfThisShift ? null : overdueInWords(task, today);
}

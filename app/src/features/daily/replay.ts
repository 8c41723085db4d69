import type { DailyPlan, DailyReport, PlannedTask } from '@tam/core/daily/entities';
import type { LocalDate } from '@tam/core/time/dates';
import { isPending, type Unsent } from '../../sync/outbox-entries';

interface Mark {
  /** The latest version is only on this device. */
  unsent?: boolean;
}

export interface Submissions {
  plan?: DailyPlan & Mark;
  report?: DailyReport & Mark;
}

interface Setting {
  memberId: string;
  date: LocalDate;
  /** Finds a task as the device knows it, given what the server's plan says of it. */
  lookUp: (id: string, planned?: PlannedTask) => PlannedTask | undefined;
}

/** One date's plan and report as they will be once these writes are sent. Only the server can call them late. */
export function replayRoutine(
  answer: Submissions,
  unsent: readonly Unsent[],
  { memberId, date, lookUp }: Setting,
): Submissions {
  let { plan, report } = answer;
  const planned = new Map(plan?.tasks.map((task) => [task.id, task]));
  const taskWith = (id: string): PlannedTask =>
    lookUp(id, planned.get(id)) ?? {
      id,
      title: 'A planned task',
      status: 'accepted',
      assigneeId: memberId,
      completedAt: null,
    };

  for (const write of unsent) {
    if ((write.route !== 'submitPlan' && write.route !== 'submitReport') || write.input.date !== date)
      continue;
    const first = { id: write.key, memberId, date, submittedAt: write.at, late: false };
    const mark = { unsent: isPending(write) };
    if (write.route === 'submitPlan') {
      const { taskIds } = write.input;
      plan = write.answer ?? { ...first, excusedTaskIds: [], tasks: [], ...plan, taskIds, ...mark };
    } else {
      const items = write.input.items.map((item) => ({
        ...item,
        title: taskWith(item.taskId).title,
        note: item.note ?? '',
      }));
      report = write.answer ?? { ...first, afterClose: null, ...report, items, ...mark };
    }
  }
  return { plan: plan && { ...plan, tasks: plan.taskIds.map(taskWith) }, report };
}

import type { TaskFields } from '../tasks/contract';
import { addDays } from '../time/dates';
import type { Run, Step } from './entities';

export type DatedStep = Pick<TaskFields, 'title' | 'priority' | 'dueDate' | 'assigneeId'>;

/** What a run makes of each step. Offsets are calendar days, and a step's own assignee comes before the run's. */
export const datedSteps = (steps: readonly Step[], run: Pick<Run, 'startDate' | 'assigneeId'>): DatedStep[] =>
  steps.map(({ title, priority, offsetDays, assigneeId }) => ({
    title,
    priority,
    dueDate: addDays(run.startDate, offsetDays),
    assigneeId: assigneeId ?? run.assigneeId,
  }));

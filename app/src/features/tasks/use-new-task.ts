import type { Colleague } from '@tam/core/company/entities';
import { taskRoutes, type TaskFields } from '@tam/core/tasks/contract';
import { dateInWords } from '@tam/core/time/words';
import { useMe, useNames, useServices } from '../../sync/context';
import { useDraft } from '../../sync/use-draft';
import { useDate } from '../../sync/use-now';
import { useHandOver } from './use-hand-over';

/** What a new task starts with, such as the source being viewed. */
export type TaskPreset = Partial<TaskFields>;

const RECENT = 'recent-assignees';
const MOST_RECENT = 4;

/** Those whom this member last gave a task, then their direct reports, their manager and anyone else. */
export function useRecentColleagues(): Colleague[] {
  const { member, colleagues } = useMe();
  const [recentIds = []] = useDraft<string[]>(RECENT);
  const others = colleagues.filter(({ id, active }) => active && id !== member.id);
  const likely = new Set([
    ...recentIds.flatMap((recentId) => others.filter(({ id }) => id === recentId)),
    ...others.filter(({ managerId }) => managerId === member.id),
    ...others.filter(({ id }) => id === member.managerId),
    ...others,
  ]);
  return [...likely].slice(0, MOST_RECENT);
}

/** Gives a new task's starting values, and `add`, which saves it without waiting for the server and gives its id. */
export function useNewTask(preset: TaskPreset = {}): {
  defaults: TaskFields;
  add(fields: TaskFields): string;
} {
  const { device } = useServices();
  const { member } = useMe();
  const nameOf = useNames();
  const today = useDate();
  const handOver = useHandOver();
  const [recentIds = [], setRecentIds] = useDraft<string[]>(RECENT);

  /** Today shows my own task for today by itself. Any other would vanish without a word. */
  function confirmation({ assigneeId, dueDate }: TaskFields): string | null {
    if (assigneeId !== member.id) return `Sent to ${nameOf(assigneeId)}`;
    return dueDate > today ? `Added for ${dateInWords(dueDate)}` : null;
  }

  return {
    defaults: {
      title: preset.title ?? '',
      description: preset.description ?? '',
      priority: preset.priority ?? 'normal',
      dueDate: preset.dueDate ?? today,
      assigneeId: preset.assigneeId ?? member.id,
      source: preset.source ?? 'personal',
      sourceId: preset.sourceId ?? null,
    },
    add(fields) {
      const id = device.newId();
      if (fields.assigneeId !== member.id)
        setRecentIds([...new Set([fields.assigneeId, ...recentIds])].slice(0, MOST_RECENT));
      handOver(taskRoutes.createTask, { ...fields, id }, `Add “${fields.title}”`, confirmation(fields));
      return id;
    },
  };
}

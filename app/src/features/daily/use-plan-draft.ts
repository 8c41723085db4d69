import { dailyRoutes } from '@tam/core/daily/contract';
import type { PlannedTask } from '@tam/core/daily/entities';
import { isPlannable, isSuggested } from '@tam/core/daily/plan-rules';
import { owedTasks } from '@tam/core/daily/planned-tasks';
import type { Task } from '@tam/core/tasks/entities';
import { dateInWords } from '@tam/core/time/words';
import { useMe } from '../../sync/context';
import { useSend } from '../../ui/use-write';
import { useNewTask } from '../tasks/use-new-task';
import { useTasks } from '../tasks/use-tasks';
import { useDayDraft } from './use-day-draft';
import type { ShownRoutine } from './use-routine';

interface Draft {
  /** Only what the member changed, so that a task which arrives later is still suggested. */
  picks: Record<string, boolean>;
  newTitle: string;
}

interface PlanChoice {
  /** A planned task that no list on the device holds is known only in part. */
  task: Task | PlannedTask;
  picked: boolean;
}

interface PlanDraft {
  choices: PlanChoice[];
  loadMore?: () => void;
  pick(id: string, picked: boolean): void;
  newTitle: string;
  setNewTitle(title: string): void;
  addTask(): void;
  submit(): Promise<unknown>;
}

const UNTOUCHED: Draft = { picks: {}, newTitle: '' };

export function usePlanDraft({ schedule, day, today, plan }: ShownRoutine): PlanDraft {
  const { date } = day;
  const memberId = useMe().member.id;
  const send = useSend();
  const newTask = useNewTask({ dueDate: date });
  const later = useTasks({ view: 'upcoming' });
  const [draft = UNTOUCHED, setDraft] = useDayDraft<Draft>('plan', date);

  const planned = plan ? owedTasks(plan) : [];
  const listed = new Map([...today.tasks, ...(later.data ?? today.upcoming)].map((task) => [task.id, task]));
  const startsPicked = (task: Task | PlannedTask): boolean =>
    plan ? planned.some(({ id }) => id === task.id) : 'dueDate' in task && isSuggested(task, date);
  const choices = [...listed.values(), ...planned.filter(({ id }) => !listed.has(id))]
    .filter((task) => isPlannable(task, { memberId, schedule, day }))
    .sort((a, b) => Number(startsPicked(b)) - Number(startsPicked(a)))
    .map((task) => ({ task, picked: draft.picks[task.id] ?? startsPicked(task) }));

  function addTyped(): string[] {
    const title = draft.newTitle.trim();
    if (!title) return [];
    const id = newTask.add({ ...newTask.defaults, title });
    setDraft({ picks: { ...draft.picks, [id]: true }, newTitle: '' });
    return [id];
  }

  return {
    choices,
    loadMore: later.loadMore,
    pick: (id, picked) => setDraft({ ...draft, picks: { ...draft.picks, [id]: picked } }),
    newTitle: draft.newTitle,
    setNewTitle: (newTitle) => setDraft({ ...draft, newTitle }),
    addTask: () => void addTyped(),
    async submit() {
      const taskIds = [...choices.filter(({ picked }) => picked).map(({ task }) => task.id), ...addTyped()];
      const answer = await send(dailyRoutes.submitPlan, { date, taskIds }, `Plan for ${dateInWords(date)}`);
      setDraft(undefined);
      return answer;
    },
  };
}

import type { Page } from '@tam/core/contract/output';
import { taskRoutes } from '@tam/core/tasks/contract';
import type { Task } from '@tam/core/tasks/entities';
import { todayRoutes, type Today } from '@tam/core/today/contract';
import type { InfiniteData, Query } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Cache, Fetched } from '../../sync/cache';
import { useAccount, useMe } from '../../sync/context';
import type { Unsent } from '../../sync/outbox-entries';
import { replayTasks } from './replay';

function tasksIn({ queryKey: [route], state: { data } }: Query): Task[] {
  if (!data) return [];
  if (route === taskRoutes.getTask.name) return [(data as Fetched<Task>).answer];
  if (route === taskRoutes.listTasks.name) {
    return (data as InfiniteData<Fetched<Page<Task>>>).pages?.flatMap((page) => page.answer.items) ?? [];
  }
  if (route !== todayRoutes.getToday.name) return [];
  const { tasks, upcoming } = (data as Fetched<Today>).answer;
  return [...tasks, ...upcoming];
}

/** Every task in any answer that the device holds, as the newest of them has it. */
export function knownTasks({ queries }: Cache): Map<string, Task> {
  const answers = queries
    .getQueryCache()
    .getAll()
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt);
  return new Map(answers.flatMap(tasksIn).map((task) => [task.id, task]));
}

/** An answer's tasks, and any others that its unsent writes touch, with those writes applied. */
export function useReplayed(tasks: readonly Task[], unsent: readonly Unsent[]): Task[] {
  const { cache } = useAccount();
  const me = useMe();
  return useMemo(() => {
    let known: Map<string, Task> | undefined;
    return replayTasks(tasks, unsent, me, (id) => (known ??= knownTasks(cache)).get(id));
  }, [tasks, unsent, me, cache]);
}

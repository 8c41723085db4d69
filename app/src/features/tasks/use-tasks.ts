import { taskRoutes } from '@tam/core/tasks/contract';
import type { Task } from '@tam/core/tasks/entities';
import { listed, type TaskFilter, type Viewpoint } from '@tam/core/tasks/lists';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { isPassing } from '../../sync/api';
import { useAccount, useMe } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { usePages, type PagedReading } from '../../sync/use-read';
import { knownTasks, useReplayed } from './known-tasks';

const PAGE_SIZE = 100;

export function useViewpoint(): Viewpoint {
  const { member, company } = useMe();
  const today = useDate();
  return useMemo(
    () => ({ memberId: member.id, today, timezone: company.timezone }),
    [member.id, today, company.timezone],
  );
}

/** A list of tasks with unsent writes applied. Until the server answers it is `partial`: what the device knows. */
export function useTasks(wanted: TaskFilter): PagedReading<Task> & { partial: boolean } {
  const { cache } = useAccount();
  const viewpoint = useViewpoint();
  const filter = useShallow((same: TaskFilter) => same)(wanted);
  const reading = usePages(taskRoutes.listTasks, { ...filter, limit: PAGE_SIZE });
  const { data, error, unsent } = reading;

  const tasks = useReplayed(data ?? [...knownTasks(cache).values()], unsent);
  const shown = useMemo(() => listed(tasks, filter, viewpoint), [tasks, filter, viewpoint]);
  const partial = !data && shown.length > 0 && (!error || isPassing(error));
  return { ...reading, data: data || partial ? shown : undefined, partial };
}

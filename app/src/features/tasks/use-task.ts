import { taskRoutes } from '@tam/core/tasks/contract';
import type { TaskDetail } from '@tam/core/tasks/entities';
import { useStore } from 'zustand';
import { useAccount, useMe } from '../../sync/context';
import { unsentSince, type Unsent } from '../../sync/outbox-entries';
import { useRead, type Reading } from '../../sync/use-read';
import { knownTasks } from './known-tasks';
import { replayDetail } from './replay';

function useIsWaiting(matches: (write: Unsent) => boolean): boolean {
  return useStore(useAccount().entries.list, (entries) => unsentSince(entries, Infinity).some(matches));
}

/** True while a write to this task or comment waits for the network. */
export function useNotSent(id: string): boolean {
  const waiting = useIsWaiting(({ input }) => 'id' in input && input.id === id);
  return useStore(useAccount().outbox.stalled, (stalled) => stalled && waiting);
}

/** A task with unsent writes applied. Until the server answers it is `partial`: it lacks its earlier history. */
export function useTask(id: string): Reading<TaskDetail> & { partial: boolean } {
  const { cache } = useAccount();
  const isNew = useIsWaiting((write) => write.route === 'createTask' && write.input.id === id);
  const reading = useRead(taskRoutes.getTask, { id }, { enabled: !isNew });
  const known = reading.error?.status === 404 ? undefined : (reading.data ?? knownTasks(cache).get(id));
  const data = replayDetail(id, known && { events: [], comments: [], ...known }, reading.unsent, useMe());
  return { ...reading, data, partial: !reading.data && !isNew };
}

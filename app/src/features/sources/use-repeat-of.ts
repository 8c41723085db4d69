import type { Repeat } from '@tam/core/sources/entities';
import { repeatRoutes } from '@tam/core/sources/routes/repeats';
import type { Task } from '@tam/core/tasks/entities';
import { useRead } from '../../sync/use-read';

/** The repeat that a task or its run belongs to: null with none, and undefined while that is not known. */
export function useRepeatOf({ id, runId }: Task): Repeat | null | undefined {
  const { data, error } = useRead(repeatRoutes.listRepeats, { instanceId: runId ?? id });
  if (error?.status === 404) return null;
  return data && (data.items[0] ?? null);
}

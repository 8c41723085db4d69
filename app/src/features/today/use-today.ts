import { listed, todaysList } from '@tam/core/tasks/lists';
import { todayRoutes, type Today } from '@tam/core/today/contract';
import { useMemo } from 'react';
import { useRead, type Reading } from '../../sync/use-read';
import { useReplayed } from '../tasks/known-tasks';
import { useViewpoint } from '../tasks/use-tasks';

/** Today as the device works it out: unsent task writes are applied, and midnight needs no network. */
export function useToday(): Reading<Today> {
  const reading = useRead(todayRoutes.getToday, {});
  const answer = reading.data;
  const viewpoint = useViewpoint();
  const fetched = useMemo(() => (answer ? [...answer.tasks, ...answer.upcoming] : []), [answer]);
  const tasks = useReplayed(fetched, reading.unsent);
  const data = useMemo(
    () =>
      answer && {
        ...answer,
        date: viewpoint.today,
        tasks: todaysList(tasks, viewpoint),
        upcoming: listed(tasks, { view: 'upcoming' }, viewpoint),
      },
    [answer, tasks, viewpoint],
  );
  return { ...reading, data };
}

import type { Task } from '@tam/core/tasks/entities';
import { orderOf, type TaskFilter } from '@tam/core/tasks/lists';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { PagedReading } from '../../sync/use-read';
import { List } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { space } from '../../ui/theme';
import { Refusal } from '../outbox/refusal';
import { useRefused } from '../outbox/refusals';
import { ADD_BUTTON_SIZE } from './add-task-button';
import { GroupHeading, insertHeadings, type Grouping } from './group-headings';
import { taskBehind } from './replay';
import { TaskRow } from './task-row';
import { useTasks, useViewpoint } from './use-tasks';

const ROOM_FOR_ADD_BUTTON = <View style={{ height: ADD_BUTTON_SIZE + space.md }} />;

interface ListProps {
  header?: ReactNode;
  empty: ReactNode;
}

interface GroupedProps extends ListProps {
  reading: PagedReading<Task>;
  by: Grouping;
  inSource?: boolean;
  plannedIds?: string[];
}

/** Tasks that are already in order, with a heading above each group. */
export function GroupedTasks({ reading, by, inSource, plannedIds, header, empty }: GroupedProps): ReactNode {
  const viewpoint = useViewpoint();
  const tasks = reading.data;
  const data = useMemo(() => tasks && insertHeadings(tasks, by, viewpoint), [tasks, by, viewpoint]);
  const under = by === 'priority' || by === 'dueDate' ? by : inSource ? 'source' : undefined;

  // A refusal stands under its task. One whose task is gone, or never came to be, stands above them all.
  const refused = useRefused((write) => taskBehind(write) !== null);
  const homeless = refused.filter((write) => !tasks?.some(({ id }) => id === taskBehind(write)));
  const above = (
    <>
      {header}
      {homeless.map((write) => (
        <Refusal key={write.key} write={write} />
      ))}
    </>
  );
  const rowOf = (task: Task): ReactElement => (
    <>
      <TaskRow task={task} under={under} planned={plannedIds?.includes(task.id)} />
      {refused.map((write) => taskBehind(write) === task.id && <Refusal key={write.key} write={write} />)}
    </>
  );
  return (
    <List
      reading={{ ...reading, data }}
      keyOf={(item) => item.id}
      kindOf={(item) => ('heading' in item ? 'heading' : 'task')}
      row={(item) => ('heading' in item ? <GroupHeading {...item} /> : rowOf(item))}
      header={above}
      empty={empty}
      footer={ROOM_FOR_ADD_BUTTON}
    />
  );
}

function groupingOf(filter: TaskFilter): Grouping {
  if (filter.view === 'open' || filter.view === 'upcoming') return 'dueDate';
  return ({ completion: 'completion', attention: 'status', newest: 'none' } as const)[orderOf(filter)];
}

/** The tasks that a filter finds, page after page. Put it in a `<Screen scroll={false}>`. */
export function TaskList({ filter, header, empty }: ListProps & { filter: TaskFilter }): ReactNode {
  const reading = useTasks(filter);
  const above = (
    <>
      {header}
      {reading.partial && reading.error && (
        <Notice icon={CloudOff} text="No connection, so some tasks may be missing here." />
      )}
    </>
  );
  const inSource = Boolean(filter.sourceId ?? filter.runId);
  return (
    <GroupedTasks
      reading={reading}
      by={groupingOf(filter)}
      inSource={inSource}
      header={above}
      empty={empty}
    />
  );
}

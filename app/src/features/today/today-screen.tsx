import { dateInWords } from '@tam/core/time/words';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { isUnreachable } from '../../sync/api';
import { useDate } from '../../sync/use-now';
import { Screen } from '../../ui/screen';
import { SetupChecklist } from '../company/setup-checklist';
import { useRoutine } from '../daily/use-routine';
import { Bell } from '../notifications/bell';
import { Refusals } from '../outbox/refusals';
import { AddTaskButton, NoTasks } from '../tasks/add-task-button';
import { taskBehind } from '../tasks/replay';
import { GroupedTasks } from '../tasks/task-list';
import { DayCard } from './day-card';

// Made once, so that a tick does not redraw them.
const ABOVE_TASKS = (
  <>
    <SetupChecklist />
    <DayCard />
    <Refusals about={(write) => taskBehind(write) === null} />
  </>
);
const NOTHING_DUE = (
  <NoTasks
    icon={ListChecks}
    title="Nothing is due today"
    text="Tasks from colleagues, projects, processes and meetings gather here."
  />
);
const ADD_BUTTON = <AddTaskButton />;

export function TodayScreen(): ReactNode {
  const reading = useRoutine();
  const { today, plan } = reading.data ?? {};
  const tasks = today?.tasks;
  const done = tasks?.filter(({ status }) => status === 'done').length;
  const subtitle = [
    dateInWords(useDate()),
    tasks?.length && `${done} of ${tasks.length} done`,
    isUnreachable(reading.error) && 'Offline',
  ];

  return (
    <Screen
      title="Today"
      subtitle={subtitle.filter(Boolean).join(' · ')}
      actions={<Bell unread={today?.unread} />}
      scroll={false}
    >
      <GroupedTasks
        reading={{ ...reading, data: tasks }}
        by="priority"
        plannedIds={plan?.taskIds}
        header={ABOVE_TASKS}
        empty={NOTHING_DUE}
      />
      {ADD_BUTTON}
    </Screen>
  );
}

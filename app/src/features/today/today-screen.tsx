import { spellDate } from '@tam/core/time/dates';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useDate } from '../../sync/use-now';
import { Screen } from '../../ui/screen';
import { ShiftStrip } from '../check-ins/shift-strip';
import { SetupChecklist } from '../company/setup-checklist';
import { DailyBanners } from '../daily/daily-banners';
import { Bell } from '../notifications/bell';
import { AddTaskButton, NoTasks } from '../tasks/add-task-button';
import { GroupedTasks } from '../tasks/task-list';
import { useToday } from './use-today';

/** Made once, so that a tick does not redraw it. */
const ABOVE_TASKS = (
  <>
    <SetupChecklist />
    <ShiftStrip />
    <DailyBanners />
  </>
);

export function TodayScreen(): ReactNode {
  const reading = useToday();
  const date = spellDate(useDate(), 'dddd D MMM');
  const tasks = reading.data?.tasks;
  const done = tasks?.filter(({ status }) => status === 'done').length;

  return (
    <Screen
      title="Today"
      subtitle={tasks?.length ? `${date} · ${done} of ${tasks.length} done` : date}
      actions={<Bell unread={reading.data?.unread} />}
      scroll={false}
    >
      <GroupedTasks
        reading={{ ...reading, data: tasks }}
        by="priority"
        header={ABOVE_TASKS}
        empty={
          <NoTasks
            icon={ListChecks}
            title="Nothing is due today"
            text="Tasks from colleagues, projects, processes and meetings gather here."
          />
        }
      />
      <AddTaskButton />
    </Screen>
  );
}

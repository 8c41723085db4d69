import { addDays } from '@tam/core/time/dates';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Forward from 'lucide-react-native/icons/forward';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Repeat from 'lucide-react-native/icons/repeat';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useParams } from '../../navigation/screens';
import { useSetParams } from '../../navigation/use-set-params';
import { useDate } from '../../sync/use-now';
import { Empty } from '../../ui/empty';
import { Choices } from '../../ui/fields/choice-field';
import { LinkTiles } from '../../ui/link-tiles';
import { Screen } from '../../ui/screen';
import { AddTaskButton, NoTasks } from './add-task-button';
import { SearchBox } from './search-box';
import { SOURCE_ICONS } from './tags';
import { TaskList } from './task-list';

const LINKS = [
  { screen: 'Projects', label: 'Projects', icon: SOURCE_ICONS.project },
  { screen: 'Processes', label: 'Processes', icon: SOURCE_ICONS.process },
  { screen: 'Meetings', label: 'Meetings', icon: SOURCE_ICONS.meeting },
  { screen: 'Repeats', label: 'Repeating', icon: Repeat },
] as const;

const VIEWS = [
  {
    value: 'upcoming',
    label: 'Upcoming',
    empty: {
      icon: CalendarDays,
      title: 'Nothing is coming up',
      text: 'Your tasks for tomorrow and later show here.',
    },
  },
  {
    value: 'assigned',
    label: 'Assigned by me',
    empty: {
      icon: Forward,
      title: 'You have assigned nothing',
      text: 'Follow the tasks that you give to colleagues here.',
    },
  },
  {
    value: 'done',
    label: 'Done',
    empty: {
      icon: ListChecks,
      title: 'Nothing is done yet',
      text: 'The tasks that you complete are kept here.',
    },
  },
] as const;

export function WorkScreen(): ReactNode {
  const setParams = useSetParams();
  const params = useParams();
  const today = useDate();
  const [q, setQ] = useState('');
  const view = VIEWS.find(({ value }) => value === params.view) ?? VIEWS[0];
  const preset = view.value === 'upcoming' ? { dueDate: addDays(today, 1) } : undefined;

  return (
    <Screen title="Work" scroll={false}>
      <TaskList
        filter={q ? { q } : { view: view.value }}
        header={
          <>
            <SearchBox onSearch={setQ} />
            {!q && <LinkTiles links={LINKS} />}
            {!q && (
              <Choices options={VIEWS} value={view.value} onChange={(value) => setParams({ view: value })} />
            )}
          </>
        }
        empty={
          q ? (
            <Empty
              icon={Search}
              title="No task matches"
              text="Try fewer or shorter words from its title or description."
            />
          ) : (
            <NoTasks {...view.empty} preset={preset} />
          )
        }
      />
      <AddTaskButton preset={preset} />
    </Screen>
  );
}

import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Loaded } from '../../ui/loaded';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { QuickAdd } from '../tasks/quick-add';
import { TaskRow } from '../tasks/task-row';
import { useTasks } from '../tasks/use-tasks';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 25;

export function PersonTasks({ memberId, canAssign }: { memberId: string; canAssign: boolean }): ReactNode {
  const reading = useTasks({ view: 'open', memberId });
  const [shown, setShown] = useState(FIRST_SHOWN);
  const [adding, setAdding] = useState(false);
  const hasMore = (reading.data?.length ?? 0) > shown || reading.loadMore !== undefined;
  function showMore(): void {
    setShown(shown + MORE_SHOWN);
    reading.loadMore?.();
  }
  return (
    <Section
      title="Open tasks"
      action={
        canAssign && <Button kind="quiet" icon={Plus} label="Assign a task" onPress={() => setAdding(true)} />
      }
    >
      <Loaded reading={reading}>
        {(tasks) =>
          tasks.length > 0 ? (
            tasks.slice(0, shown).map((task) => <TaskRow key={task.id} task={task} under="assignee" />)
          ) : (
            <Row title="No open tasks" />
          )
        }
      </Loaded>
      {hasMore && <Button kind="quiet" label="Show more" onPress={showMore} />}
      {adding && <QuickAdd preset={{ assigneeId: memberId }} onClose={() => setAdding(false)} />}
    </Section>
  );
}

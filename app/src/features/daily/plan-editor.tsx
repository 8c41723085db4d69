import { latenessAtStake } from '@tam/core/daily/stakes';
import { timeliness } from '@tam/core/daily/timeliness';
import { taskFields } from '@tam/core/tasks/contract';
import { counted, momentInWords } from '@tam/core/time/words';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Empty } from '../../ui/empty';
import { TextBox } from '../../ui/fields/text-field';
import { Inline } from '../../ui/layout';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { SectionTitle } from '../../ui/section';
import { TaskFacts } from '../tasks/task-facts';
import { CheckRow } from './check-row';
import { SubmitBar } from './submit-bar';
import { usePlanDraft } from './use-plan-draft';
import type { ShownRoutine } from './use-routine';

export function PlanEditor({ routine, header }: { routine: ShownRoutine; header: ReactNode }): ReactNode {
  const { day, now, plan } = routine;
  const draft = usePlanDraft(routine);
  const count = draft.choices.filter(({ picked }) => picked).length + (draft.newTitle.trim() ? 1 : 0);
  const isInTime = timeliness(day, 'plan', now) === 'on_time';

  const footer = (
    <SubmitBar
      label={
        count === 0
          ? 'Pick at least one task'
          : `${plan ? 'Update' : 'Submit'} plan · ${counted(count, 'task')}`
      }
      confirmation="Plan sent"
      stakes={[latenessAtStake(routine, 'plan')]}
      disabled={count === 0}
      onSubmit={draft.submit}
    />
  );
  const adder = (
    <Inline>
      <TextBox
        grow
        label="New task"
        placeholder="Add a task to the plan"
        maxLength={taskFields.shape.title.maxLength ?? undefined}
        enterKeyHint="done"
        blurOnSubmit={false}
        value={draft.newTitle}
        onChange={draft.setNewTitle}
        onSubmitEditing={draft.addTask}
      />
      <Button label="Add" disabled={!draft.newTitle.trim()} onPress={draft.addTask} />
    </Inline>
  );

  return (
    <Screen
      title="Daily plan"
      subtitle={
        isInTime
          ? `${plan ? 'You can change it until' : 'Due by'} ${momentInWords(day.planDueAt, day.rules.timezone)}`
          : 'Once submitted, it cannot change'
      }
      scroll={false}
      footer={footer}
    >
      <List
        reading={{ data: draft.choices, error: null, refetch: () => undefined, loadMore: draft.loadMore }}
        keyOf={({ task }) => task.id}
        header={
          <>
            {header}
            {adder}
            {draft.choices.length > 0 && <SectionTitle title="Pick what you will finish" />}
          </>
        }
        row={({ task, picked }) => (
          <CheckRow
            title={task.title}
            detail={'dueDate' in task && <TaskFacts task={task} />}
            value={picked}
            onChange={(value) => draft.pick(task.id, value)}
          />
        )}
        empty={<Empty icon={ClipboardList} title="No open tasks" text="Type above what you will work on." />}
      />
    </Screen>
  );
}

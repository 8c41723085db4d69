import { useNavigation } from '@react-navigation/native';
import { taskFields } from '@tam/core/tasks/contract';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Choices } from '../../ui/fields/choice-field';
import { TextField } from '../../ui/fields/text-field';
import { Inline, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { useForm } from '../../ui/use-form';
import { AssigneeChips, DueDateChips, PRIORITY_OPTIONS } from './chips';
import { TimeOffWarning } from './time-off';
import { useNewTask, type TaskPreset } from './use-new-task';

interface Props {
  preset?: TaskPreset;
  onClose: () => void;
  onAdded?: (id: string) => void;
}

export function QuickAdd({ preset, onClose, onAdded }: Props): ReactNode {
  const navigation = useNavigation();
  const { defaults, add } = useNewTask(preset);
  const form = useForm(taskFields, defaults, (fields) => {
    const id = add(fields);
    onAdded?.(id);
    onClose();
  });
  const { title, priority, dueDate, assigneeId, source, sourceId } = form.values;

  function openEditor(): void {
    onClose();
    navigation.navigate('TaskEditor', {
      ...(title.trim() && { title }),
      priority,
      dueDate,
      assigneeId,
      ...(sourceId && { source, sourceId }),
    });
  }

  return (
    <Dialog
      title={source === 'personal' ? 'New task' : `New task in this ${source}`}
      dirty={title.trim() !== ''}
      onClose={onClose}
      footer={
        <>
          <TimeOffWarning assigneeId={assigneeId} dueDate={dueDate} />
          {form.error ? <Notice tone="bad" text={form.error} /> : null}
          <Inline wrap>
            <Button label="More options" onPress={openEditor} />
            <Button grow kind="primary" label="Add" onPress={form.submit} />
          </Inline>
        </>
      }
    >
      <TextField
        label="Title"
        placeholder="What needs doing?"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        {...form.field('title')}
      />
      <Stack gap="xs">
        <AssigneeChips {...form.field('assigneeId')} />
        <DueDateChips {...form.field('dueDate')} />
        <Choices options={PRIORITY_OPTIONS} {...form.field('priority')} />
      </Stack>
    </Dialog>
  );
}

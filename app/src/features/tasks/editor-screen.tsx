import { useNavigation } from '@react-navigation/native';
import { taskFields, taskRoutes, type TaskFields } from '@tam/core/tasks/contract';
import { canBeReassigned, changedFields } from '@tam/core/tasks/edits';
import type { Task } from '@tam/core/tasks/entities';
import { useState, type ReactNode } from 'react';
import { useParams } from '../../navigation/screens';
import { ChoiceField } from '../../ui/fields/choice-field';
import { Field } from '../../ui/fields/field';
import { PersonField } from '../../ui/fields/person-field';
import { TextField } from '../../ui/fields/text-field';
import { FormScreen } from '../../ui/form';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { useForm, type Form } from '../../ui/use-form';
import { useSend } from '../../ui/use-write';
import { DueDateChips, PRIORITY_OPTIONS } from './chips';
import { TimeOffWarning } from './time-off';
import { useNewTask, type TaskPreset } from './use-new-task';
import { useTask } from './use-task';

function Fields({ form, assignable }: { form: Form<TaskFields>; assignable: boolean }): ReactNode {
  const dueDate = form.field('dueDate');
  return (
    <>
      <Section padded>
        <TextField label="Title" {...form.field('title')} />
        <TextField label="Description" multiline {...form.field('description')} />
        <ChoiceField label="Priority" options={PRIORITY_OPTIONS} {...form.field('priority')} />
      </Section>
      <Section padded>
        <Field label="Due date" error={dueDate.error}>
          <DueDateChips {...dueDate} />
        </Field>
        {assignable && <PersonField label="Assignee" {...form.field('assigneeId')} />}
        {assignable && <TimeOffWarning {...form.values} />}
      </Section>
    </>
  );
}

function NewTask({ preset }: { preset?: TaskPreset }): ReactNode {
  const navigation = useNavigation();
  const { defaults, add } = useNewTask(preset);
  const form = useForm(taskFields, defaults, (fields) => {
    add(fields);
    navigation.goBack();
  });
  // A title that came along from quick add is typed text too.
  const dirty = form.dirty || form.values.title !== '';
  return (
    <FormScreen title="New task" form={{ ...form, dirty }} submitLabel="Save">
      <Fields form={form} assignable />
    </FormScreen>
  );
}

function EditTask({ task }: { task: Task }): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const [opened] = useState(() => taskFields.parse(task));
  const form = useForm(taskFields, opened, async (fields) => {
    const edit = changedFields(opened, fields);
    if (Object.keys(edit).length > 0)
      await send(taskRoutes.updateTask, { ...edit, id: task.id }, `Edit “${fields.title}”`);
    navigation.goBack();
  });
  return (
    <FormScreen title="Edit task" form={form} submitLabel="Save">
      <Fields form={form} assignable={canBeReassigned(task)} />
    </FormScreen>
  );
}

function ExistingTask({ id }: { id: string }): ReactNode {
  const reading = useTask(id);
  if (reading.data) return <EditTask task={reading.data} />;
  return (
    <Screen title="Edit task">
      <Loaded reading={reading}>{() => null}</Loaded>
    </Screen>
  );
}

/** Edits the task that `id` names. Without one it makes a new task, starting from any other parameters. */
export default function TaskEditorScreen(): ReactNode {
  const { id, ...preset } = useParams();
  return id ? <ExistingTask id={id} /> : <NewTask preset={taskFields.partial().safeParse(preset).data} />;
}

import { useNavigation } from '@react-navigation/native';
import { repeatRule, startDateFor, type RepeatRule } from '@tam/core/sources/repeats';
import { repeatRoutes } from '@tam/core/sources/routes/repeats';
import { rhythmInWords } from '@tam/core/sources/words';
import { taskFields, taskRoutes } from '@tam/core/tasks/contract';
import { changedFields } from '@tam/core/tasks/edits';
import type { Task } from '@tam/core/tasks/entities';
import { useState, type ReactNode } from 'react';
import { useParams } from '../../navigation/screens';
import { useAccount } from '../../sync/context';
import { SwitchField } from '../../ui/fields/switch-field';
import { FormScreen } from '../../ui/form';
import { LoadedScreen } from '../../ui/loaded-screen';
import { Section } from '../../ui/section';
import { useForm } from '../../ui/use-form';
import { useSend } from '../../ui/use-write';
import { RepeatField } from '../sources/repeat-field';
import { useRepeatOf } from '../sources/use-repeat-of';
import { EditorFields, editorFields } from './editor-fields';
import { useNewTask, type TaskPreset } from './use-new-task';
import { useTask } from './use-task';

const { repeatTask, stopRepeat } = repeatRoutes;

function NewTask({ preset, rule }: { preset?: TaskPreset; rule?: RepeatRule }): ReactNode {
  const navigation = useNavigation();
  const { outbox } = useAccount();
  const { defaults, add } = useNewTask(preset);
  const form = useForm(editorFields, { ...defaults, repeat: rule ?? null }, ({ repeat, ...fields }) => {
    const taskId = add(fields);
    if (repeat) outbox.add(repeatTask, { ...repeat, taskId }, `Repeat “${fields.title}”`);
    navigation.goBack();
  });
  // A title that came along from quick add is typed text too.
  const dirty = form.dirty || form.values.title !== '';
  return (
    <FormScreen title="New task" form={{ ...form, dirty }} submitLabel="Save">
      <EditorFields form={form} />
      <Section padded>
        <RepeatField date={form.values.dueDate} {...form.field('repeat')} />
      </Section>
    </FormScreen>
  );
}

function EditTask({ task }: { task: Task }): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const series = useRepeatOf(task);
  const [opened] = useState(() => taskFields.parse(task));
  const [laterToo, setLaterToo] = useState(false);
  const form = useForm(editorFields, { ...opened, repeat: null }, async ({ repeat, ...fields }) => {
    const edit = changedFields(opened, fields);
    if ('sourceId' in edit) edit.source = fields.source;
    const title = `“${fields.title}”`;
    if (Object.keys(edit).length > 0)
      await send(taskRoutes.updateTask, { ...edit, id: task.id }, `Edit ${title}`);
    if (repeat) await send(repeatTask, { ...repeat, taskId: task.id }, `Repeat ${title}`);
    else if (series && laterToo) await send(stopRepeat, { id: series.id }, `Stop repeating ${title}`);
    navigation.goBack();
  });
  const { dueDate } = form.values;

  function changeLaterToo(on: boolean): void {
    setLaterToo(on);
    form.set('repeat', on ? repeatRule.parse(series) : null);
  }

  return (
    <FormScreen title="Edit task" form={form} submitLabel="Save">
      <EditorFields form={form} task={task} />
      {!task.runId && series !== undefined && (
        <Section padded>
          {series && (
            <SwitchField
              label="Change later ones too"
              hint={rhythmInWords(series)}
              value={laterToo}
              onChange={changeLaterToo}
            />
          )}
          {(!series || laterToo) && (
            <RepeatField date={dueDate} startDate={startDateFor(dueDate, series)} {...form.field('repeat')} />
          )}
        </Section>
      )}
    </FormScreen>
  );
}

function ExistingTask({ id }: { id: string }): ReactNode {
  return (
    <LoadedScreen title="Edit task" reading={useTask(id)}>
      {(task) => <EditTask task={task} />}
    </LoadedScreen>
  );
}

/** Edits the task that `id` names. Without one it makes a new task, starting from any other parameters. */
export default function TaskEditorScreen(): ReactNode {
  const { id, ...params } = useParams();
  if (id) return <ExistingTask id={id} />;
  return (
    <NewTask preset={taskFields.partial().safeParse(params).data} rule={repeatRule.safeParse(params).data} />
  );
}

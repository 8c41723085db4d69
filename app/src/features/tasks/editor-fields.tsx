import { repeatRule } from '@tam/core/sources/repeats';
import { taskFields } from '@tam/core/tasks/contract';
import { canBeReassigned } from '@tam/core/tasks/edits';
import type { Task } from '@tam/core/tasks/entities';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { ChoiceField } from '../../ui/fields/choice-field';
import { Field } from '../../ui/fields/field';
import { PersonField } from '../../ui/fields/person-field';
import { TextField } from '../../ui/fields/text-field';
import { Section } from '../../ui/section';
import type { Form } from '../../ui/use-form';
import { SourceField } from '../sources/source-field';
import { DueDateChips, PRIORITY_OPTIONS } from './chips';
import { TimeOffWarning } from './time-off';

export const editorFields = taskFields.extend({ repeat: repeatRule.nullable() });

interface Props {
  form: Form<z.input<typeof editorFields>>;
  /** Absent for a new task. */
  task?: Task;
}

export function EditorFields({ form, task }: Props): ReactNode {
  const dueDate = form.field('dueDate');
  const assignable = !task || canBeReassigned(task);
  return (
    <>
      <Section padded>
        <TextField label="Title" autoFocus={!task && form.values.title === ''} {...form.field('title')} />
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
      {!task?.runId && (
        <Section padded>
          <SourceField
            source={form.values.source}
            sourceId={form.values.sourceId}
            sourceName={task?.sourceName}
            error={form.field('sourceId').error}
            onChange={({ source, sourceId }) => {
              form.set('source', source);
              form.set('sourceId', sourceId);
            }}
          />
        </Section>
      )}
    </>
  );
}

import type { Step } from '@tam/core/sources/entities';
import { stepFields } from '@tam/core/sources/routes/processes';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { ChoiceField } from '../../ui/fields/choice-field';
import { NumberField } from '../../ui/fields/number-field';
import { PersonField } from '../../ui/fields/person-field';
import { TextField } from '../../ui/fields/text-field';
import { FormDialog } from '../../ui/form';
import { useForm } from '../../ui/use-form';
import { PRIORITY_OPTIONS } from '../tasks/chips';

interface Props {
  title: string;
  step: Step;
  onSave: (step: Step) => void;
  onRemove?: () => void;
  onClose: () => void;
}

export function StepDialog({ step, onSave, onRemove, ...dialog }: Props): ReactNode {
  const form = useForm(stepFields, step, onSave);
  return (
    <FormDialog {...dialog} form={form} submitLabel="Done">
      <TextField
        label="Title"
        autoFocus={step.title === ''}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        {...form.field('title')}
      />
      <NumberField
        label="Days after the start"
        hint="0 is the day that the run starts."
        {...form.field('offsetDays')}
      />
      <ChoiceField label="Priority" options={PRIORITY_OPTIONS} {...form.field('priority')} />
      <PersonField
        label="Assignee"
        none={{ label: 'Chosen for each run', onPick: () => form.set('assigneeId', null) }}
        {...form.field('assigneeId')}
      />
      {onRemove && <Button kind="danger" label="Remove step" onPress={onRemove} />}
    </FormDialog>
  );
}

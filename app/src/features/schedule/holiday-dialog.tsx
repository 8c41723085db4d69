import { scheduleRoutes } from '@tam/core/schedule/contract';
import type { Holiday } from '@tam/core/schedule/entities';
import type { ReactNode } from 'react';
import { DateField } from '../../ui/fields/date-field';
import { TextField } from '../../ui/fields/text-field';
import { FormDialog } from '../../ui/form';
import { useForm } from '../../ui/use-form';

export type HolidayDraft = Pick<Holiday, 'name' | 'date'>;

interface Props {
  holiday: Partial<HolidayDraft>;
  /** A refusal that it throws shows in the dialog, which otherwise closes. */
  onSave: (holiday: HolidayDraft) => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function HolidayDialog({ holiday: { name = '', date }, onSave, onClose, children }: Props): ReactNode {
  const form = useForm(scheduleRoutes.createHoliday.body, { name, date }, async (values) => {
    await onSave(values);
    onClose();
  });
  return (
    <FormDialog
      title={name ? 'Edit holiday' : 'New holiday'}
      form={form}
      submitLabel="Save holiday"
      onClose={onClose}
    >
      <TextField label="Name" autoFocus={!name} {...form.field('name')} />
      <DateField label="Date" {...form.field('date')} />
      {children}
    </FormDialog>
  );
}

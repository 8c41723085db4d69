import { scheduleRoutes } from '@tam/core/schedule/contract';
import type { ShiftAssignment } from '@tam/core/schedule/entities';
import { datesChanged } from '@tam/core/schedule/periods';
import { shiftInWords } from '@tam/core/schedule/words';
import { addDays } from '@tam/core/time/dates';
import type { ReactNode } from 'react';
import { useNames } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { ConfirmButton } from '../../ui/confirm-button';
import { DateField } from '../../ui/fields/date-field';
import { PersonField } from '../../ui/fields/person-field';
import { SelectField } from '../../ui/fields/select-field';
import { FormDialog } from '../../ui/form';
import { Inline } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { useForm } from '../../ui/use-form';
import { useAction, useSend } from '../../ui/use-write';
import { useShifts } from './use-shifts';

const { createShiftAssignment, updateShiftAssignment, deleteShiftAssignment } = scheduleRoutes;

interface Props {
  /** A saved assignment, or what is known of a new one. */
  assignment: Partial<ShiftAssignment>;
  onClose: () => void;
}

export function AssignmentDialog({ assignment, onClose }: Props): ReactNode {
  const { id, memberId, shiftId, shiftName } = assignment;
  const send = useSend();
  const nameOf = useNames();
  const today = useDate();
  const shifts = useShifts().data ?? [];
  const options = shifts.map((shift) => ({
    value: shift.id,
    label: shift.name,
    detail: shiftInWords(shift),
  }));

  const defaults = { from: addDays(today, 1), to: null, ...assignment };
  const form = useForm(createShiftAssignment.body, defaults, async (values) => {
    const label = `Assign a shift to ${nameOf(values.memberId)}`;
    if (id) await send(updateShiftAssignment, { id, from: values.from, to: values.to }, label);
    else await send(createShiftAssignment, values, label);
    onClose();
  });
  const remove = useAction(async (savedId: string) => {
    await send(deleteShiftAssignment, { id: savedId }, `Remove an assignment to ${shiftName}`).finally(
      onClose,
    );
  });
  const changed = datesChanged(id ? defaults : null, { from: form.values.from, to: form.values.to ?? null });

  return (
    <FormDialog
      title={id && memberId ? `${nameOf(memberId)} on ${shiftName}` : 'Assign a shift'}
      form={form}
      submitLabel={id ? 'Save dates' : 'Assign'}
      onClose={onClose}
    >
      {!memberId && <PersonField label="Person" {...form.field('memberId')} />}
      {!shiftId && <SelectField label="Shift" options={options} {...form.field('shiftId')} />}
      <Inline align="flex-start">
        <DateField grow label="First day" {...form.field('from')} />
        <DateField
          grow
          label="Last day"
          placeholder="No end"
          min={form.values.from}
          onClear={() => form.set('to', null)}
          {...form.field('to')}
        />
      </Inline>
      {changed && changed.from <= today && (
        <Notice
          tone="warn"
          text="Days that have begun are judged again, which can add or remove penalties."
        />
      )}
      {id ? (
        <ConfirmButton
          label="Remove assignment"
          question="Remove this assignment?"
          consequence="Its past days are judged again without it. To keep them, set a last day instead."
          busy={remove.busy}
          onPress={() => remove.onPress(id)}
        />
      ) : null}
    </FormDialog>
  );
}

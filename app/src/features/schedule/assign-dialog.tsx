import * as input from '@tam/core/contract/input';
import { scheduleRoutes } from '@tam/core/schedule/contract';
import { shiftInWords } from '@tam/core/schedule/words';
import { addDays } from '@tam/core/time/dates';
import { counted } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { useNames } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { PeopleField } from '../../ui/fields/person-field';
import { SelectField } from '../../ui/fields/select-field';
import { SwitchField } from '../../ui/fields/switch-field';
import { FormDialog } from '../../ui/form';
import { toast } from '../../ui/toast';
import { useForm } from '../../ui/use-form';
import { useSend } from '../../ui/use-write';
import { PeriodFields } from './period-fields';
import { useShifts } from './use-shifts';

const { createShiftAssignment } = scheduleRoutes;
const schema = createShiftAssignment.body
  .omit({ memberId: true })
  .extend({ memberIds: input.ids(200).min(1, 'Pick at least one person.') });

interface Props {
  memberId?: string;
  shiftId?: string;
  onClose: () => void;
}

/** Puts people on a shift, and asks for whichever of the two is not given. */
export function AssignDialog({ memberId, shiftId, onClose }: Props): ReactNode {
  const send = useSend();
  const nameOf = useNames();
  const shifts = useShifts().data ?? [];
  const options = shifts.map((shift) => ({
    value: shift.id,
    label: shift.name,
    detail: shiftInWords(shift),
  }));
  const defaults = {
    memberIds: memberId ? [memberId] : [],
    shiftId,
    from: addDays(useDate(), 1),
    to: null,
    endsOthers: true,
  };
  const form = useForm(schema, defaults, async ({ memberIds, ...values }) => {
    const terms = { ...values, endsOthers: !values.to && values.endsOthers };
    const answers = await Promise.all(
      memberIds.map((id) =>
        send(createShiftAssignment, { ...terms, memberId: id }, `Assign a shift to ${nameOf(id)}`),
      ),
    );
    if (answers.every(Boolean)) toast(`Assigned ${counted(answers.length, 'person', 'people')}.`);
    onClose();
  });

  return (
    <FormDialog title="Assign a shift" form={form} submitLabel="Assign" onClose={onClose}>
      {!shiftId && <SelectField label="Shift" options={options} {...form.field('shiftId')} />}
      {!memberId && <PeopleField label="People" {...form.field('memberIds')} />}
      <PeriodFields saved={null} from={form.field('from')} to={form.field('to')} />
      {!form.values.to && (
        <SwitchField
          label="Replace their other shifts"
          hint={form.values.endsOthers ? 'Those end the day before.' : 'They work this one as well.'}
          {...form.field('endsOthers')}
        />
      )}
    </FormDialog>
  );
}

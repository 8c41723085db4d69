import { scheduleRoutes } from '@tam/core/schedule/contract';
import type { ShiftAssignment } from '@tam/core/schedule/entities';
import type { ReactNode } from 'react';
import { useNames } from '../../sync/context';
import { ConfirmButton } from '../../ui/confirm-button';
import { FormDialog } from '../../ui/form';
import { useForm } from '../../ui/use-form';
import { useAction, useSend } from '../../ui/use-write';
import { PeriodFields } from './period-fields';

const { updateShiftAssignment, deleteShiftAssignment } = scheduleRoutes;
const schema = updateShiftAssignment.body.required({ from: true });

interface Props {
  assignment: ShiftAssignment;
  onClose: () => void;
}

export function AssignmentDialog({ assignment, onClose }: Props): ReactNode {
  const { id, memberId, shiftName, from, to } = assignment;
  const send = useSend();
  const title = `${useNames()(memberId)} on ${shiftName}`;
  const form = useForm(schema, { from, to }, (dates) =>
    send(updateShiftAssignment, { id, ...dates }, `Change the dates of ${title}`).then(onClose),
  );
  const remove = useAction(() => send(deleteShiftAssignment, { id }, `Remove ${title}`).finally(onClose));

  return (
    <FormDialog title={title} form={form} submitLabel="Save dates" onClose={onClose}>
      <PeriodFields saved={assignment} from={form.field('from')} to={form.field('to')} />
      <ConfirmButton
        label="Remove assignment"
        question="Remove this assignment?"
        consequence="Its past days are judged again without it. To keep them, set a last day instead."
        confirmLabel="Remove"
        {...remove}
      />
    </FormDialog>
  );
}

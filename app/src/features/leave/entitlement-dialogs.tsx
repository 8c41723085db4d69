import { leaveRoutes } from '@tam/core/leave/contract';
import type { LeaveEntitlement } from '@tam/core/leave/entities';
import { counted } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { useMe, useServices } from '../../sync/context';
import { NumberField } from '../../ui/fields/number-field';
import { SwitchField } from '../../ui/fields/switch-field';
import { TextField } from '../../ui/fields/text-field';
import { FormDialog } from '../../ui/form';
import { useForm } from '../../ui/use-form';
import { useSend } from '../../ui/use-write';

interface Props {
  entitlement: LeaveEntitlement;
  onClose: () => void;
}

export function AllowanceDialog({
  entitlement: { memberId, name, year, ownAllowance },
  onClose,
}: Props): ReactNode {
  const { leaveDaysPerYear } = useMe().company;
  const send = useSend();
  const route = leaveRoutes.setLeaveAllowance;
  const form = useForm(route.body, { days: ownAllowance, year, thatYearOnly: false }, async (values) => {
    await send(route, { ...values, id: memberId }, `Set the leave allowance of ${name}`);
    onClose();
  });
  return (
    <FormDialog title="Own allowance" form={form} submitLabel="Save" onClose={onClose}>
      <NumberField
        kind="decimal"
        label="Days a year"
        hint={`Leave it empty for the company's ${counted(leaveDaysPerYear, 'day')}.`}
        onClear={() => form.set('days', null)}
        {...form.field('days')}
      />
      <SwitchField
        label={`Only in ${year}`}
        hint="Otherwise it holds for later years too."
        {...form.field('thatYearOnly')}
      />
    </FormDialog>
  );
}

export function AdjustmentDialog({ entitlement: { memberId, name, year }, onClose }: Props): ReactNode {
  const { device } = useServices();
  const send = useSend();
  const route = leaveRoutes.adjustLeave;
  const form = useForm(route.body, { memberId, year, reason: '' }, async (values) => {
    await send(route, { ...values, id: device.newId() }, `Adjust the leave of ${name}`);
    onClose();
  });
  return (
    <FormDialog title={`Adjust ${year}`} form={form} submitLabel="Adjust" onClose={onClose}>
      <NumberField
        kind="signed"
        label="Days"
        hint="2 adds two days, and -0.5 takes half a day away."
        {...form.field('days')}
      />
      <TextField label="Reason" hint={`${name} sees this.`} {...form.field('reason')} />
    </FormDialog>
  );
}

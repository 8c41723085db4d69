import { rewardRoutes } from '@tam/core/rewards/contract';
import { counted } from '@tam/core/time/words';
import { useState, type ReactNode } from 'react';
import { useNames } from '../../sync/context';
import { Button } from '../../ui/button';
import { NumberField } from '../../ui/fields/number-field';
import { TextField } from '../../ui/fields/text-field';
import { FormDialog } from '../../ui/form';
import { useForm } from '../../ui/use-form';
import { useSend } from '../../ui/use-write';

function BonusDialog({ memberId, onClose }: { memberId: string; onClose: () => void }): ReactNode {
  const name = useNames()(memberId);
  const send = useSend();
  const form = useForm(rewardRoutes.giveBonus.body, { memberId, points: 5, reason: '' }, async (bonus) => {
    await send(rewardRoutes.giveBonus, bonus, `Give ${name} ${counted(bonus.points, 'point')}`);
    onClose();
  });
  return (
    <FormDialog title={`Bonus for ${name}`} form={form} submitLabel="Give points" onClose={onClose}>
      <NumberField label="Points" {...form.field('points')} />
      <TextField
        label="Reason"
        hint={`${name} will read this.`}
        autoFocus
        multiline
        {...form.field('reason')}
      />
    </FormDialog>
  );
}

export function BonusButton({ memberId }: { memberId: string }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button grow kind="primary" label="Give a bonus" onPress={() => setOpen(true)} />
      {open && <BonusDialog memberId={memberId} onClose={() => setOpen(false)} />}
    </>
  );
}

import * as input from '@tam/core/contract/input';
import { rewardRoutes } from '@tam/core/rewards/contract';
import type { LocalDate } from '@tam/core/time/dates';
import { dateInWords } from '@tam/core/time/words';
import { useState, type ReactNode } from 'react';
import { useDate } from '../../sync/use-now';
import { Button } from '../../ui/button';
import { DateField } from '../../ui/fields/date-field';
import { TextField } from '../../ui/fields/text-field';
import { FormDialog } from '../../ui/form';
import { toast } from '../../ui/toast';
import { useForm } from '../../ui/use-form';
import { useSend } from '../../ui/use-write';

const excuse = rewardRoutes.excuseDay.body.extend({ date: input.date });

interface Props {
  memberId: string;
  /** The day that the form starts with. Today, unless given. */
  date?: LocalDate;
}

function ExcuseDialog({ memberId, date, onClose }: Props & { onClose: () => void }): ReactNode {
  const today = useDate();
  const send = useSend();
  const form = useForm(excuse, { memberId, date: date ?? today, reason: '' }, async (values) => {
    const day = dateInWords(values.date);
    if (await send(rewardRoutes.excuseDay, values, `Excuse ${day}`)) toast(`${day} is excused`);
    onClose();
  });
  return (
    <FormDialog title="Excuse a day" form={form} submitLabel="Excuse" onClose={onClose}>
      <DateField
        label="Day"
        hint="Its records are voided, and it neither adds to the streak nor breaks it."
        max={today}
        {...form.field('date')}
      />
      <TextField label="Reason" autoFocus={date !== undefined} multiline {...form.field('reason')} />
    </FormDialog>
  );
}

export function ExcuseDayButton({ memberId, date }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        grow={!date}
        label={date ? 'Excuse the day' : 'Excuse a day'}
        spokenLabel={date && `Excuse the day, ${dateInWords(date)}`}
        onPress={() => setOpen(true)}
      />
      {open && <ExcuseDialog memberId={memberId} date={date} onClose={() => setOpen(false)} />}
    </>
  );
}

import { scheduleRoutes } from '@tam/core/schedule/contract';
import type { DateRange } from '@tam/core/time/dates';
import { counted, rangeInWords } from '@tam/core/time/words';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { ConfirmButton } from '../../ui/confirm-button';
import { toast } from '../../ui/toast';
import { useAction, useSend } from '../../ui/use-write';

export function CopyWeekButton({ week }: { week: DateRange }): ReactNode {
  const send = useSend();
  const copy = useAction(async () => {
    const copied = await send(scheduleRoutes.copyLastWeek, { week: week.from }, "Copy last week's roster");
    if (!copied) return;
    const people = counted(copied.peopleChanged, 'person', 'people');
    toast(
      copied.daysChanged > 0
        ? `Changed ${counted(copied.daysChanged, 'day')} for ${people}.`
        : 'The weeks already match.',
    );
  });
  return (
    <ConfirmButton
      kind="primary"
      icon={Copy}
      label="Copy last week"
      confirmLabel="Copy"
      question="Copy last week?"
      consequence={`${rangeInWords(week.from, week.to)} gets the shifts and days off of the week before, in place of its own. Past days, leave and holidays stay as they are. People are told what changes.`}
      {...copy}
    />
  );
}

import { checkInRoutes } from '@tam/core/check-ins/contract';
import type { CheckInToReview } from '@tam/core/check-ins/entities';
import { distanceInWords } from '@tam/core/check-ins/words';
import { counted } from '@tam/core/time/words';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { toggled } from '../../ui/fields/choice-field';
import { FormDialog } from '../../ui/form';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useForm } from '../../ui/use-form';
import { useSend } from '../../ui/use-write';
import { CheckRow } from '../daily/check-row';
import { Remarks, useHeadline } from './evidence';

interface Props {
  checkIns: CheckInToReview[];
}

const route = checkInRoutes.approveCheckIns;
const idsOf = (checkIns: CheckInToReview[]): string[] => checkIns.map(({ id }) => id);

function Choice({
  checkIn,
  ...box
}: {
  checkIn: CheckInToReview;
  value: boolean;
  onChange: () => void;
}): ReactNode {
  const headline = useHeadline(checkIn);
  const detail = (
    <>
      <Text variant="small" tone="muted">
        {headline} · {distanceInWords(checkIn.distanceM)} away
      </Text>
      <Remarks checkIn={checkIn} forReviewer />
    </>
  );
  return (
    <CheckRow
      title={checkIn.memberName}
      spokenLabel={`${checkIn.memberName}, ${headline}`}
      detail={detail}
      {...box}
    />
  );
}

/** Those that are only out of range start ticked. Any other doubt deserves a deliberate tap. */
function Chooser({ checkIns, onClose }: Props & { onClose: () => void }): ReactNode {
  const send = useSend();
  const routine = checkIns.filter(
    ({ status, warnings }) => status === 'out_of_range' && warnings.length === 0,
  );
  const form = useForm(route.body, { ids: idsOf(routine) }, async (chosen) => {
    await send(route, chosen, `Approve ${counted(chosen.ids.length, 'check-in')}`);
    onClose();
  });
  const { ids } = form.values;
  const all = checkIns.every(({ id }) => ids.includes(id));

  return (
    <FormDialog
      title="Approve several"
      form={form}
      submitLabel={`Approve ${counted(ids.length, 'check-in')}`}
      onClose={onClose}
    >
      <Stack gap="none">
        <CheckRow title="All" value={all} onChange={() => form.set('ids', all ? [] : idsOf(checkIns))} />
        {checkIns.map((checkIn) => (
          <Choice
            key={checkIn.id}
            checkIn={checkIn}
            value={ids.includes(checkIn.id)}
            onChange={() => form.set('ids', toggled(ids, checkIn.id))}
          />
        ))}
      </Stack>
    </FormDialog>
  );
}

export function ApproveSeveral({ checkIns }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="quiet"
        label="Approve several"
        disabled={checkIns.length === 0}
        onPress={() => setOpen(true)}
      />
      {open && <Chooser checkIns={checkIns} onClose={() => setOpen(false)} />}
    </>
  );
}

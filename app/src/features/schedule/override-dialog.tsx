import { useNavigation } from '@react-navigation/native';
import { scheduleRoutes } from '@tam/core/schedule/contract';
import type { RosterDay, Shift } from '@tam/core/schedule/entities';
import type { Choice } from '@tam/core/schedule/roster';
import { dayInWords, hoursInWords } from '@tam/core/schedule/words';
import type { LocalDate } from '@tam/core/time/dates';
import { dateInWords } from '@tam/core/time/words';
import { useState, type ReactNode } from 'react';
import { useNames } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { OptionRow } from '../../ui/fields/option-row';
import { Stack } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { messageOf, useAction, useSend } from '../../ui/use-write';
import { useShifts } from './use-shifts';

export interface RosterCell {
  memberId: string;
  day: RosterDay;
}

const formatCautions = ({ date, leave }: RosterDay, today: LocalDate): string =>
  [
    date <= today && 'This day has begun, so a change can add or remove penalties.',
    (leave.morning ?? leave.afternoon) && 'A shift does not cancel the leave. A day off gives it back.',
  ]
    .filter(Boolean)
    .join(' ');

export function OverrideDialog({ memberId, day, onClose }: RosterCell & { onClose: () => void }): ReactNode {
  const { navigate } = useNavigation();
  const send = useSend();
  const shifts = useShifts();
  const { date } = day;
  const title = `${useNames()(memberId)}, ${dateInWords(date)}`;
  const cautions = formatCautions(day, useDate());
  const [refusal, setRefusal] = useState<string>();

  const choose = useAction((shiftId: Choice) => {
    const label = `Roster: ${title}`;
    const sent: Promise<unknown> =
      shiftId === undefined
        ? send(scheduleRoutes.clearDayOverride, { memberId, date }, label)
        : send(scheduleRoutes.setDayOverride, { memberId, date, shiftId }, label);
    return sent.then(onClose, (error: unknown) => setRefusal(messageOf(error)));
  });
  const current = day.kind === 'weekend' ? null : day.shift?.id;
  const renderOption = (choice: Choice, label: string, detail?: string, disabled = false): ReactNode => (
    <OptionRow
      key={String(choice)}
      label={label}
      detail={detail}
      selected={choice !== undefined && choice === current}
      disabled={disabled || choose.busy}
      onPress={() => choose.onPress(choice)}
    />
  );
  function renderShift(shift: Shift): ReactNode {
    const isDisabled = day.holidayName !== null && !shift.worksOnHolidays;
    return renderOption(
      shift.id,
      shift.name,
      isDisabled ? 'Does not work on holidays' : hoursInWords(shift),
      isDisabled,
    );
  }
  function openUsualShifts(): void {
    onClose();
    navigate('Assignments', { id: memberId });
  }

  return (
    <Dialog title={title} onClose={onClose} footer={refusal && <Notice tone="bad" text={refusal} />}>
      <Text tone="muted">{dayInWords(day)}</Text>
      {cautions ? <Notice tone="warn" text={cautions} /> : null}
      <Stack gap="none">
        <Loaded reading={shifts}>{(loadedShifts) => loadedShifts.map(renderShift)}</Loaded>
        {renderOption(null, 'Day off')}
        {day.overridden && renderOption(undefined, 'Back to the usual schedule')}
      </Stack>
      <Button label="Their usual shifts" onPress={openUsualShifts} />
    </Dialog>
  );
}

import { useNavigation } from '@react-navigation/native';
import { scheduleRoutes } from '@tam/core/schedule/contract';
import type { Shift } from '@tam/core/schedule/entities';
import { defaultDeadlines, isOvernight } from '@tam/core/schedule/shift-rules';
import { weekdaysInWords } from '@tam/core/schedule/words';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactNode } from 'react';
import { useParams } from '../../navigation/screens';
import { useMe } from '../../sync/context';
import { ConfirmButton } from '../../ui/confirm-button';
import { Empty } from '../../ui/empty';
import { NumberField } from '../../ui/fields/number-field';
import { SwitchField } from '../../ui/fields/switch-field';
import { TextField } from '../../ui/fields/text-field';
import { WeekdaysField } from '../../ui/fields/weekdays-field';
import { FormScreen } from '../../ui/form';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { useForm } from '../../ui/use-form';
import { useAction, useSend } from '../../ui/use-write';
import { getChangedFields } from '../company/changed-fields';
import { AssignmentList } from './assignment-list';
import { DeadlineFields, HoursFields } from './shift-fields';
import { useShifts } from './use-shifts';

const { createShift, updateShift, deleteShift } = scheduleRoutes;

const NEW_SHIFT = {
  name: '',
  start: '09:00',
  end: '17:00',
  weekdays: [1, 2, 3, 4, 5],
  breakMin: 0,
  worksOnHolidays: false,
};

function RemoveButton({ shift, onRemoved }: { shift: Shift; onRemoved: () => void }): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const remove = useAction(async () => {
    await send(deleteShift, { id: shift.id }, `Remove the shift ${shift.name}`);
    onRemoved();
    navigation.goBack();
  });
  return (
    <ConfirmButton
      label="Remove shift"
      question={`Remove ${shift.name}?`}
      consequence="From tomorrow nobody works it, and its assignments end. Past days keep it."
      confirmLabel="Remove"
      {...remove}
    />
  );
}

/** Where two shifts for everyone share a weekday, the older one holds. */
function forEveryoneHint(older: Shift[], weekdays: number[]): string {
  const shared = (other: Shift): number[] => other.weekdays.filter((day) => weekdays.includes(day));
  const rival = older.find((other) => other.forEveryone && shared(other).length > 0);
  const exception = rival ? ` On ${weekdaysInWords(shared(rival))}, ${rival.name} comes first.` : '';
  return `From tomorrow, all who have no shift assigned work it.${exception}`;
}

function ShiftForm({ shift, older }: { shift?: Shift; older: Shift[] }): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const blank = {
    ...NEW_SHIFT,
    ...defaultDeadlines(NEW_SHIFT, useMe().company),
    forEveryone: older.length === 0,
  };
  const [initialShift] = useState(shift);
  const form = useForm(createShift.body, shift ?? blank, async (values) => {
    const terms = { ...values, breakMin: values.breakMin ?? 0 };
    if (initialShift) {
      const changes = getChangedFields(initialShift, terms);
      // When `start` or `end` changes, the server recomputes any deadline that the request omits.
      const { planDeadline, reportDeadline } = terms;
      const deadlines = changes.start || changes.end ? { planDeadline, reportDeadline } : {};
      await send(
        updateShift,
        { ...changes, ...deadlines, id: initialShift.id },
        `Change the shift ${terms.name}`,
      );
    } else {
      await send(createShift, terms, `Add the shift ${terms.name}`);
    }
    navigation.goBack();
  });

  return (
    <FormScreen title={shift?.name ?? 'New shift'} form={form} submitLabel="Save shift">
      {shift && <Notice text="Changes apply from tomorrow. Today and past days keep their times." />}
      <Section padded>
        <TextField label="Name" placeholder="Such as Early, Late or Night" {...form.field('name')} />
        <HoursFields form={form} />
        <WeekdaysField
          label={isOvernight(form.values) ? 'Days it starts on' : 'Days'}
          {...form.field('weekdays')}
        />
        <NumberField
          label="Unpaid break, in minutes"
          hint="Taken off paid time, unless it was clocked out for."
          onClear={() => form.set('breakMin', null)}
          {...form.field('breakMin')}
        />
        <SwitchField
          label="For everyone"
          hint={forEveryoneHint(form.values.forEveryone ? older : [], form.values.weekdays)}
          {...form.field('forEveryone')}
        />
        <SwitchField label="Works on holidays" {...form.field('worksOnHolidays')} />
      </Section>
      <Section
        padded
        title="Deadlines"
        note="A late or night shift gets its own: the plan 30 min after it starts, the report 1 h after it ends."
      >
        <DeadlineFields form={form} />
      </Section>
      {shift && (
        <AssignmentList
          title="People on this shift"
          emptyText={shift.forEveryone ? 'Everyone who has no shift assigned' : 'Nobody yet'}
          shiftId={shift.id}
        />
      )}
      {shift && <RemoveButton shift={shift} onRemoved={form.skipDiscardPrompt} />}
    </FormScreen>
  );
}

export default function ShiftScreen(): ReactNode {
  const { id } = useParams<'Shift'>();
  const reading = useShifts();
  const shifts = reading.data;
  const shift = shifts?.find((each) => each.id === id);
  if (shifts && id === 'new') return <ShiftForm older={shifts} />;
  if (shifts && shift)
    return <ShiftForm key={id} shift={shift} older={shifts.slice(0, shifts.indexOf(shift))} />;
  return (
    <Screen title="Shift">
      <Loaded reading={reading}>{() => <Empty icon={CalendarX} title="This shift was removed" />}</Loaded>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { attendanceRoutes } from '@tam/core/attendance/contract';
import { faultInPeriods, MOST_PERIODS } from '@tam/core/attendance/corrections';
import type { DayDetail } from '@tam/core/attendance/entities';
import { periodsAt, suggestTimes } from '@tam/core/attendance/picked-times';
import * as input from '@tam/core/contract/input';
import { badInput } from '@tam/core/contract/problem';
import { minutesOf } from '@tam/core/settlement/periods';
import { minutesBetween, type Instant } from '@tam/core/time/instants';
import { counted, dateInWords, durationInWords } from '@tam/core/time/words';
import { localDate } from '@tam/core/time/zones';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useParams } from '../../navigation/screens';
import { useServices } from '../../sync/context';
import { useNow } from '../../sync/use-now';
import { useRead } from '../../sync/use-read';
import { useReviewerName } from '../../sync/use-reviewers';
import { Button, IconButton } from '../../ui/button';
import { Choices } from '../../ui/fields/choice-field';
import { FieldRow } from '../../ui/fields/field-row';
import { TextField } from '../../ui/fields/text-field';
import { TimeField } from '../../ui/fields/time-field';
import { FormScreen } from '../../ui/form';
import { Stack } from '../../ui/layout';
import { LoadedScreen } from '../../ui/loaded-screen';
import { Notice } from '../../ui/notice';
import { Section, SectionTitle } from '../../ui/section';
import { useForm } from '../../ui/use-form';
import { useSend } from '../../ui/use-write';
import { useShownMember } from './use-shown-member';

const TITLE = 'Fix this day';
const USUAL_REASONS = ['Forgot to clock in', 'Forgot to clock out', 'Phone was flat'];

const time = z.string().min(1, 'Pick a time.');
const fix = z.object({ times: z.array(z.object({ in: time, out: time })), reason: input.reason });

/** What the day would come to, with any penalty that these times bring. */
function Outcome({ periods, terms }: Pick<DayDetail, 'periods' | 'terms'>): ReactNode {
  const { workedMin, paidMin } = minutesOf(periods, terms.breakMin);
  const hours = `Worked ${durationInWords(workedMin)}, paid ${durationInWords(paidMin)}.`;
  const lateMin = terms.dueInAt && periods[0] ? minutesBetween(terms.dueInAt, periods[0].in) : 0;
  if (lateMin <= terms.lateGraceMin || terms.lateCheckinPoints === 0) return <Notice text={hours} />;
  const penalty = `${durationInWords(lateMin)} late: ${counted(terms.lateCheckinPoints, 'point')}.`;
  return <Notice tone="warn" text={`${hours}\n${penalty}`} />;
}

function FixForm({ day }: { day: DayDetail }): ReactNode {
  const { date, memberId, terms } = day;
  const navigation = useNavigation();
  const { device } = useServices();
  const { name } = useShownMember();
  const reviewer = useReviewerName(memberId);
  const now = useNow();
  const send = useSend();

  const form = useForm(fix, { times: suggestTimes(day, now), reason: '' }, async ({ reason }) => {
    if (fault) throw badInput('periods', fault);
    await send(
      attendanceRoutes.createCorrection,
      { id: device.newId(), memberId, date, periods, reason },
      `Fix ${dateInWords(date)}`,
    );
    navigation.goBack();
  });
  const { times } = form.values;
  const periods = times.every((each) => each.in && each.out) ? periodsAt(day, times) : [];
  const fault = faultInPeriods(periods, now);

  function removePeriod(removedIndex: number): void {
    const remainingTimes = times.filter((_, index) => index !== removedIndex);
    form.set('times', remainingTimes);
  }

  /** Names the date of a time that falls on another day. */
  function labelOf(word: string, at?: Instant): string {
    const on = at ? localDate(at, terms.timezone) : date;
    return on === date ? word : `${word}, ${dateInWords(on)}`;
  }

  return (
    <FormScreen
      title={TITLE}
      subtitle={[dateInWords(date), name].filter(Boolean).join(' · ')}
      form={form}
      submitLabel={day.canReview ? 'Save correction' : `Send to ${reviewer}`}
    >
      <Section padded>
        {times.map((_, index) => (
          <Stack key={index} gap="none">
            {times.length > 1 && (
              <SectionTitle
                title={`Period ${index + 1}`}
                action={
                  <IconButton
                    label={`Remove period ${index + 1}`}
                    icon={X}
                    onPress={() => removePeriod(index)}
                  />
                }
              />
            )}
            <FieldRow>
              <TimeField
                label={labelOf(index > 0 ? 'In again' : 'In', periods[index]?.in)}
                {...form.field(`times.${index}.in`)}
              />
              <TimeField label={labelOf('Out', periods[index]?.out)} {...form.field(`times.${index}.out`)} />
            </FieldRow>
          </Stack>
        ))}
        {times.length < MOST_PERIODS && (
          <Button
            kind="quiet"
            icon={Plus}
            label="Add another period"
            onPress={() => form.set('times', [...times, { in: '', out: '' }])}
          />
        )}
        {periods.length > 0 &&
          (fault ? <Notice tone="warn" text={fault} /> : <Outcome periods={periods} terms={terms} />)}
      </Section>
      <Section padded note="The check-ins stay on record beside the correction.">
        <TextField label="Reason" onSubmitEditing={form.submit} {...form.field('reason')} />
        <Choices
          options={USUAL_REASONS.map((value) => ({ value, label: value }))}
          {...form.field('reason')}
        />
      </Section>
    </FormScreen>
  );
}

export default function FixDayScreen(): ReactNode {
  const { date } = useParams<'FixDay'>();
  const reading = useRead(attendanceRoutes.getAttendanceDay, { date, memberId: useShownMember().memberId });
  return (
    <LoadedScreen title={TITLE} reading={reading}>
      {(day) => <FixForm day={day} />}
    </LoadedScreen>
  );
}

import { spanOf, type LeaveSpan } from '@tam/core/leave/halves';
import { scheduledDay } from '@tam/core/schedule/scheduled-day';
import { monthOf, yearOf, type LocalDate } from '@tam/core/time/dates';
import { useState, type ReactNode } from 'react';
import { useDate } from '../../sync/use-now';
import { Chip, Chips } from '../../ui/chip';
import { Choices } from '../../ui/fields/choice-field';
import { Stack } from '../../ui/layout';
import { MonthGrid, type DayLook } from '../../ui/month-grid';
import { Section } from '../../ui/section';
import { MonthStepper } from '../../ui/stepper';
import { space, TARGET } from '../../ui/theme';
import { useLeaveFacts } from './use-leave-facts';

interface Props {
  memberId: string;
  span: LeaveSpan | null;
  onChange: (span: LeaveSpan) => void;
}

const PARTS = [
  { value: 'day', label: 'Full day' },
  { value: 'morning', label: 'Morning' },
  { value: 'afternoon', label: 'Afternoon' },
] as const;

const BOOKED_LOOKS = {
  approved: { tone: 'info', mark: 'Off', meaning: 'has leave' },
  pending: { tone: 'warn', mark: 'Off?', meaning: 'leave asked for' },
} as const;

function Halves({ span, onChange }: Pick<Props, 'onChange'> & { span: LeaveSpan }): ReactNode {
  const { halfStart, halfEnd } = span;
  if (span.start === span.end) {
    return (
      <Choices
        options={PARTS}
        value={halfEnd ? 'morning' : halfStart ? 'afternoon' : 'day'}
        onChange={(part) =>
          onChange({ ...span, halfStart: part === 'afternoon', halfEnd: part === 'morning' })
        }
      />
    );
  }
  return (
    <Chips>
      <Chip
        label="Half first day"
        selected={halfStart}
        onPress={() => onChange({ ...span, halfStart: !halfStart })}
      />
      <Chip
        label="Half last day"
        selected={halfEnd}
        onPress={() => onChange({ ...span, halfEnd: !halfEnd })}
      />
    </Chips>
  );
}

/** One tap picks a day, a later day makes it a range, and any other tap starts again. */
export function SpanPicker({ memberId, span, onChange }: Props): ReactNode {
  const today = useDate();
  const [month, setMonth] = useState(monthOf(today));
  const { data: facts, getSchedule } = useLeaveFacts(memberId, yearOf(month));

  function lookOf(date: LocalDate): DayLook {
    const picked = span !== null && span.start <= date && date <= span.end;
    const schedule = getSchedule({ from: date, to: date });
    if (!schedule) return { selected: picked };
    const { kind, holidayName } = scheduledDay(schedule, date);
    const isEnd = date === span?.start || date === span?.end;
    if (kind === 'weekend') return { selected: isEnd, tone: 'muted', meaning: 'day off' };
    if (kind === 'holiday')
      return { selected: isEnd, tone: 'accent', mark: 'Hol', meaning: holidayName ?? 'holiday' };
    const booked = facts?.booked.find(({ start, end }) => start <= date && date <= end);
    return { selected: picked, ...(booked && BOOKED_LOOKS[booked.status]) };
  }

  function pick(date: LocalDate): void {
    const start = span && span.start === span.end && span.start < date ? span.start : date;
    onChange(spanOf({ start, end: date }));
  }

  return (
    <Section>
      <Stack gap="none" pad="xs">
        <MonthStepper month={month} onChange={setMonth} />
        <MonthGrid month={month} today={today} lookOf={lookOf} onPress={pick} />
        {span && (
          <Stack style={{ minHeight: TARGET, paddingHorizontal: space.xs }}>
            <Halves span={span} onChange={onChange} />
          </Stack>
        )}
      </Stack>
    </Section>
  );
}

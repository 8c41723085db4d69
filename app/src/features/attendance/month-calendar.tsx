import type { AttendanceDay } from '@tam/core/attendance/entities';
import type { LocalDate, Month } from '@tam/core/time/dates';
import type { ReactNode } from 'react';
import { useDate } from '../../sync/use-now';
import { Inline } from '../../ui/layout';
import { MonthGrid, type DayLook } from '../../ui/month-grid';
import { Section } from '../../ui/section';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { LEGEND, looksOf } from './looks';

interface Props {
  month: Month;
  days: AttendanceDay[];
  onOpen: (date: LocalDate) => void;
}

export function MonthCalendar({ month, days, onOpen }: Props): ReactNode {
  function lookOf(date: LocalDate): DayLook {
    const day = days.find((each) => each.date === date);
    if (!day) return { disabled: true };
    const looks = looksOf(day);
    return {
      tone: looks[0]?.tone,
      mark: looks.map(({ mark }) => mark).join(''),
      meaning: looks.map(({ meaning }) => meaning).join(', '),
    };
  }
  return (
    <Section padded>
      <MonthGrid month={month} today={useDate()} lookOf={lookOf} onPress={onOpen} />
      <Inline wrap>
        {LEGEND.map(({ tone, mark, meaning }) => (
          <Inline key={mark} gap="xs">
            <Tag tone={tone} label={mark} />
            <Text variant="small" tone="muted">
              {meaning}
            </Text>
          </Inline>
        ))}
      </Inline>
    </Section>
  );
}

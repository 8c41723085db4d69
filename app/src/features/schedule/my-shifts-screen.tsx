import { weekOf } from '@tam/core/schedule/roster';
import { scheduledDay, workDateAt, type ScheduledDay } from '@tam/core/schedule/scheduled-day';
import { dayInWords, hoursInWords } from '@tam/core/schedule/words';
import { addDays, datesIn } from '@tam/core/time/dates';
import { dateInWords, rangeInWords } from '@tam/core/time/words';
import { localTime } from '@tam/core/time/zones';
import type { ReactNode } from 'react';
import { useMe } from '../../sync/context';
import { useDate, useNow } from '../../sync/use-now';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { lookOf } from './day-look';

const WEEKS_SHOWN = 5;

function DayRow({ day, title }: { day: ScheduledDay; title: string }): ReactNode {
  if (!day.expected)
    return <Row title={title} value={<Tag label={dayInWords(day)} tone={lookOf(day).tone} />} />;
  const { shift, startsAt, endsAt } = day;
  const time = (at: string): string => localTime(at, day.rules.timezone);
  const about = [shift?.name, day.holidayName, day.leaveDays > 0 && 'Half a day of leave']
    .filter(Boolean)
    .join(' · ');
  const deadlines = day.plansDaily && `Plan ${time(day.planDueAt)} · Report ${time(day.reportDueAt)}`;
  const hours = startsAt && endsAt && hoursInWords({ start: time(startsAt), end: time(endsAt) });
  return (
    <Row
      title={title}
      detail={[about, deadlines].filter(Boolean).join('\n')}
      value={hours ? <Text variant="strong">{hours}</Text> : 'No set hours'}
    />
  );
}

/** Worked out from the schedule that the device keeps, so it needs no network. */
export default function MyShiftsScreen(): ReactNode {
  const { schedule } = useMe();
  const today = useDate();
  const first = workDateAt(schedule, useNow());
  const weeks = Array.from({ length: WEEKS_SHOWN }, (_, index) => weekOf(addDays(first, 7 * index)));
  return (
    <Screen title="My shifts">
      {weeks.map((week) => (
        <Section key={week.from} title={rangeInWords(week.from, week.to)}>
          {datesIn(week)
            .filter((date) => date >= first)
            .map((date) => (
              <DayRow key={date} title={dateInWords(date, today)} day={scheduledDay(schedule, date)} />
            ))}
        </Section>
      ))}
    </Screen>
  );
}

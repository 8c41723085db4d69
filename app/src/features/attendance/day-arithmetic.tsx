import type { DayDetail } from '@tam/core/attendance/entities';
import { latenessInWords, periodsInWords } from '@tam/core/attendance/words';
import { LEAVE_TYPE_NAMES } from '@tam/core/leave/words';
import { minutesOf } from '@tam/core/settlement/periods';
import { counted, durationInWords } from '@tam/core/time/words';
import { localTime } from '@tam/core/time/zones';
import type { ReactNode } from 'react';
import { Inline } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { looksOf } from './looks';

/** "Shift 09:00. In 09:14. 14 min late, grace 10. -1 point". */
function arrivalInWords({ firstIn, lateMin, terms, records, checkIns, status }: DayDetail): string {
  if (!firstIn) {
    if (checkIns.some(({ type }) => type === 'in')) return 'No clock-in counts so far.';
    return status === null || status === 'absent' ? 'No clock-in.' : 'No work was expected.';
  }
  const arrival = `In ${localTime(firstIn, terms.timezone)}.`;
  if (!terms.dueInAt) return arrival;
  if (lateMin === 0) return `Shift ${localTime(terms.dueInAt, terms.timezone)}. ${arrival} Not late.`;
  const lateness = latenessInWords(terms.dueInAt, firstIn, terms);
  const penalty = records.find(({ kind, voidedAt }) => kind === 'late_checkin' && !voidedAt);
  return penalty ? `${lateness}\n${counted(penalty.points, 'point')}` : lateness;
}

function termsInWords({ terms }: DayDetail): string {
  const { shiftName, startsAt, endsAt, holidayName, leave, timezone } = terms;
  const halves = (['morning', 'afternoon'] as const).map((half) => {
    const type = leave[half];
    return type && LEAVE_TYPE_NAMES[type] + (leave.morning === leave.afternoon ? '' : ` in the ${half}`);
  });
  const shift =
    startsAt && endsAt && `${shiftName} ${periodsInWords([{ in: startsAt, out: endsAt }], timezone)}`;
  return [shift, holidayName, ...new Set(halves)].filter(Boolean).join(' · ');
}

function Hours({ day }: { day: DayDetail }): ReactNode {
  const { periods, terms, workedMin, paidMin, overtimeMin, holidayMin } = day;
  const { clockedMin } = minutesOf(periods, terms.breakMin);
  const less = (minutes: number): string => `− ${durationInWords(minutes)}`;
  return (
    <Section
      title="Hours"
      note={day.lastOut ? undefined : 'With no clock-out, the time runs to the end of the working day.'}
    >
      <Row
        title="Worked"
        detail={periodsInWords(periods, terms.timezone)}
        value={durationInWords(workedMin)}
      />
      {workedMin > clockedMin && <Row title="Clocked out in between" value={less(workedMin - clockedMin)} />}
      {clockedMin > paidMin && (
        <Row
          title="Unpaid break"
          detail={workedMin > clockedMin ? `The rest of ${durationInWords(terms.breakMin)}` : undefined}
          value={less(clockedMin - paidMin)}
        />
      )}
      <Row title="Paid" value={<Text variant="strong">{durationInWords(paidMin)}</Text>} />
      {overtimeMin > 0 && (
        <Row
          title="Of that, overtime"
          detail={`The week reached ${durationInWords(day.weekPaidMin)}, past ${durationInWords(terms.overtimeWeeklyMin ?? 0)}`}
          value={durationInWords(overtimeMin)}
        />
      )}
      {holidayMin > 0 && <Row title="Of that, on a holiday" value={durationInWords(holidayMin)} />}
    </Section>
  );
}

/** How a day's status and hours came about. */
export function DayArithmetic({ day }: { day: DayDetail }): ReactNode {
  const [looks, terms] = [looksOf(day), termsInWords(day)];
  return (
    <>
      <Section padded>
        {looks.length > 0 && (
          <Inline wrap>
            {looks.map(({ tone, meaning }) => (
              <Tag key={meaning} tone={tone} label={meaning} />
            ))}
            {day.corrected && <Tag label="Corrected" />}
          </Inline>
        )}
        <Text variant="strong">{arrivalInWords(day)}</Text>
        {terms ? (
          <Text variant="small" tone="muted">
            {terms}
          </Text>
        ) : null}
      </Section>
      {day.periods.length > 0 && <Hours day={day} />}
    </>
  );
}

import type { RoutineDay } from '@tam/core/daily/entities';
import { dateInWords, momentInWords } from '@tam/core/time/words';
import { localDate, localTime } from '@tam/core/time/zones';
import type { ReactNode } from 'react';
import { useMe, useNames } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { useCanReview } from '../../sync/use-reviewers';
import { Stack } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { ExcuseDayButton } from '../rewards/excuse-day-button';
import { PlannedList } from './planned-list';

const OUTCOMES = {
  open: { label: 'Still open', tone: 'muted' },
  completed: { label: 'All done', tone: 'good' },
  missed: { label: 'Missed', tone: 'bad' },
  skipped: { label: 'Not counted', tone: 'muted' },
  excused: { label: 'Excused', tone: 'info' },
} as const;

export function PastDay({ day, memberId }: { day: RoutineDay; memberId: string }): ReactNode {
  const { date, outcome, plan, report, excused, closesAt } = day;
  const { timezone } = useMe().company;
  const today = useDate();
  const nameOf = useNames();
  const canExcuse = useCanReview(memberId) && outcome === 'missed';

  function sentInWords({ submittedAt: at, late }: { submittedAt: string; late: boolean }): string {
    const when = localDate(at, timezone) === date ? localTime(at, timezone) : momentInWords(at, timezone);
    return at >= closesAt ? `${when}, after close` : late ? `${when}, late` : when;
  }
  const times = [
    plan ? `Plan ${sentInWords(plan)}` : 'No plan',
    report ? `Report ${sentInWords(report)}` : 'No report',
  ];

  return (
    <Stack gap="sm" style={{ paddingBottom: space.lg }}>
      <Section title={dateInWords(date, today)} action={<Tag {...OUTCOMES[excused ? 'excused' : outcome]} />}>
        {plan && <PlannedList plan={plan} items={report?.items} />}
        <Stack pad="md" gap="sm" align="flex-start">
          <Text variant="small" tone="muted">
            {times.join(' · ')}
          </Text>
          {excused && (
            <Text variant="small">
              Excused by {nameOf(excused.reviewerId)}: {excused.reason}
            </Text>
          )}
          {canExcuse && <ExcuseDayButton memberId={memberId} date={date} />}
        </Stack>
      </Section>
      {plan && report?.afterClose && (
        <Section
          title="Amended after close"
          note={`Made ${momentInWords(report.afterClose.at, timezone)}. It does not count.`}
        >
          <PlannedList plan={plan} items={report.afterClose.items} />
        </Section>
      )}
    </Stack>
  );
}

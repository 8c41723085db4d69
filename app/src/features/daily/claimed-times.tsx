import type { LateSync } from '@tam/core/daily/entities';
import { momentInWords } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { useMe } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';

/** The phone's time beside the deadline and the arrival, for each of the plan and the report that waited. */
export function ClaimedTimes({ sync: { plan, report } }: { sync: LateSync }): ReactNode {
  const { timezone } = useMe().company;
  const today = useDate();
  const dropped = plan?.held?.droppedTitles.map((title) => `“${title}”`).join(', ');
  return Object.entries({ Plan: plan, Report: report }).map(([name, claim]) => {
    if (!claim) return null;
    const times = {
      [`${name}, by the phone`]: claim.actedAt,
      'Due by': claim.dueAt,
      Arrived: claim.arrivedAt,
    };
    return (
      <Stack key={name} gap="xs">
        {Object.entries(times).map(([label, at]) => (
          <Inline key={label} wrap justify="space-between" style={{ maxWidth: 320, rowGap: 0 }}>
            <Text tone="muted">{label}</Text>
            <Text variant="strong">{momentInWords(at, timezone, today)}</Text>
          </Inline>
        ))}
        {claim === plan && dropped && <Text variant="small">This change takes {dropped} off the plan.</Text>}
      </Stack>
    );
  });
}

import { clockStateAt } from '@tam/core/check-ins/clock';
import type { ReactNode } from 'react';
import { useMe } from '../../sync/context';
import { useNow } from '../../sync/use-now';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, space, useColors } from '../../ui/theme';
import { ClockButton } from './clock-button';
import { StatusTag } from './status-tag';
import { useRecentCheckIns } from './use-recent-check-ins';
import { dayInWords, presenceInWords } from './words';

/** Today's slim line with the shift and the clock button. */
export function ShiftStrip(): ReactNode {
  const { schedule, workplaces } = useMe();
  const backgroundColor = useColors().surface;
  const clock = clockStateAt(schedule, useRecentCheckIns().data ?? [], useNow());
  const { day, last } = clock;
  if (!day.clocksIn && clock.next === 'in') return null;

  return (
    <Inline pad="xs" style={{ paddingLeft: space.md, borderRadius: RADIUS, backgroundColor }}>
      <Stack grow gap="none">
        <Inline wrap gap="none" style={{ columnGap: space.sm }}>
          <Text variant="strong">{presenceInWords(clock)}</Text>
          {last && (last.unsent || last.status !== 'accepted') && <StatusTag checkIn={last} />}
        </Inline>
        <Text variant="small" tone="muted">
          {workplaces.length === 0 ? 'No workplace yet' : dayInWords(day)}
        </Text>
      </Stack>
      <ClockButton
        clock={clock}
        kind={day.expected && !last && workplaces.length > 0 ? 'primary' : 'secondary'}
      />
    </Inline>
  );
}

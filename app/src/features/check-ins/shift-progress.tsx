import type { ClockState } from '@tam/core/check-ins/clock';
import { minutesBetween } from '@tam/core/time/instants';
import type { ReactNode } from 'react';
import { useNow } from '../../sync/use-now';
import { Progress } from '../../ui/progress';

/** How much of the shift has passed, for someone who is clocked in. */
export function ShiftProgress({ clock: { next, day } }: { clock: ClockState }): ReactNode {
  const now = useNow();
  if (next === 'in' || !day.startsAt || !day.endsAt) return null;
  const total = minutesBetween(day.startsAt, day.endsAt);
  const done = Math.min(total, Math.max(0, minutesBetween(day.startsAt, now)));
  return <Progress label="Minutes of the shift" done={done} total={total} thin />;
}

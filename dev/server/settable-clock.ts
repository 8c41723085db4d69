import type { Instant } from '@tam/core/time/instants';
import { systemClock, type Clock } from '@tam/server/platform/clock';

export interface SettableClock extends Clock {
  /** Where the clock stands still, or null while it follows real time. */
  stoppedAt: Instant | null;
}

export function settableClock(stoppedAt: Instant | null = null): SettableClock {
  const clock: SettableClock = { stoppedAt, now: () => clock.stoppedAt ?? systemClock.now() };
  return clock;
}

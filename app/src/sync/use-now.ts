import { workDateAt } from '@tam/core/schedule/scheduled-day';
import type { LocalDate } from '@tam/core/time/dates';
import type { Instant } from '@tam/core/time/instants';
import { localDate } from '@tam/core/time/zones';
import { useCallback, useSyncExternalStore } from 'react';
import { useAccount, useMe } from './context';

const LOOK_EVERY_MS = 2000;

/** Redraws only when what `read` makes of the time changes. */
function useClock(read: (now: Instant) => string): string {
  const { clock } = useAccount();
  const subscribe = useCallback(
    (look: () => void) => {
      const timer = setInterval(look, LOOK_EVERY_MS);
      const stopFollowing = clock.onJump(look);
      return (): void => {
        clearInterval(timer);
        stopFollowing();
      };
    },
    [clock],
  );
  return useSyncExternalStore(subscribe, () => read(clock.now()));
}

/** The server's time, to the minute. */
export const useNow = (): Instant => useClock((now) => `${now.slice(0, 16)}:00.000Z`);

/** Today's calendar date in the company's zone. */
export function useDate(): LocalDate {
  const { timezone } = useMe().company;
  return useClock((now) => localDate(now, timezone));
}

/** The same, except that a night shift keeps its date until it closes. */
export function useWorkDate(): LocalDate {
  const { schedule } = useMe();
  return useClock((now) => workDateAt(schedule, now));
}

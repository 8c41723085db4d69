import type { Clocking } from '../attendance/check-in-dates';
import type { Period } from '../attendance/entities';
import { minutesBetween, type Instant } from '../time/instants';

/** Of repeated clock-ins the earliest counts; of clock-outs, the last. */
export function pairUp(clockings: Pick<Clocking, 'type' | 'at'>[]): {
  pairs: Period[];
  openSince: Instant | null;
} {
  const pairs: Period[] = [];
  let openSince: Instant | null = null;
  for (const { type, at } of clockings) {
    if (type === 'in') {
      openSince ??= at;
    } else {
      const since = openSince ?? pairs.pop()?.in;
      if (since) pairs.push({ in: since, out: at });
      openSince = null;
    }
  }
  return { pairs, openSince };
}

/**
 * Whether one of `periods` spans a break (a clock-out followed by a clock-in) that has a rejected check-in.
 * Without that check-in `pairUp` merges the periods on both sides, which raises `paidMin` by the break.
 */
export function spansRejectedBreak(periods: readonly Period[], checkIns: readonly Clocking[]): boolean {
  return checkIns.some((breakStart, index) => {
    const breakEnd = checkIns[index + 1];
    if (breakStart.type !== 'out' || breakEnd?.type !== 'in') return false;
    const isRejected = breakStart.status === 'rejected' || breakEnd.status === 'rejected';
    return isRejected && periods.some((period) => period.in < breakStart.at && breakEnd.at < period.out);
  });
}

export interface Minutes {
  /** From the first in to the last out. */
  workedMin: number;
  /** The sum of the periods. */
  clockedMin: number;
  paidMin: number;
}

/** Time that was clocked out counts towards the unpaid break, so nobody loses it twice. */
export function minutesOf(periods: readonly Period[], breakMin: number): Minutes {
  const [first, last] = [periods[0], periods.at(-1)];
  const workedMin = first && last ? minutesBetween(first.in, last.out) : 0;
  const clockedMin = periods.reduce((sum, period) => sum + minutesBetween(period.in, period.out), 0);
  return { workedMin, clockedMin, paidMin: Math.max(0, Math.min(clockedMin, workedMin - breakMin)) };
}

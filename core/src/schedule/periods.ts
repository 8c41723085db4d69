import { badInput } from '../contract/problem';
import { addDays, earliest, latest, type LocalDate } from '../time/dates';

/** An assignment's dates. Both ends are included, and a null `to` means that it has no end. */
export interface Period {
  from: LocalDate;
  to: LocalDate | null;
}

export function assertInOrder({ from, to }: Period): void {
  if (to && to < from) throw badInput('to', 'Pick a last day on or after the first day.');
}

/**
 * The span of the dates that only one of two periods holds, or null where there are none. So an
 * assignment that began in a locked month can still be ended.
 */
export function datesChanged(
  before: Period | null,
  after: Period | null,
): { from: LocalDate; to?: LocalDate } | null {
  if (!before || !after) {
    const only = before ?? after;
    return only && { from: only.from, to: only.to ?? undefined };
  }
  const [firstEnd, lastEnd] = [before.to, after.to].filter((end) => end !== null).sort();
  if (before.from === after.from) {
    return firstEnd && firstEnd !== lastEnd ? { from: addDays(firstEnd, 1), to: lastEnd } : null;
  }
  const to = before.to === after.to ? addDays(latest(before.from, after.from), -1) : lastEnd;
  return { from: earliest(before.from, after.from), to };
}

import type { DayOff, DayOutline } from './entities';

/** How much of a day the member is away for, or null where they work all of it. */
export function partOff({ employed, kind, leave }: DayOutline): DayOff['part'] | null {
  if (!employed || kind !== 'working' || (leave.morning && leave.afternoon)) return 'day';
  if (leave.morning) return 'morning';
  return leave.afternoon ? 'afternoon' : null;
}

import type { RecentAttendance } from '@tam/core/check-ins/clock';
import type { RecentCheckIn } from '@tam/core/check-ins/today';
import { todayRoutes } from '@tam/core/today/contract';
import type { Unsent } from '../../sync/outbox-entries';
import { useRead, type Reading } from '../../sync/use-read';

/** One that is `unsent` has no verdict yet. It stands as accepted, so that the button moves on. */
export type ShownCheckIn = RecentCheckIn & { unsent?: boolean };

function replay(checkIns: ShownCheckIn[], write: Unsent): ShownCheckIn[] {
  if (write.route !== 'createCheckIn') return checkIns;
  const { id, type } = write.input;
  if (!id || checkIns.some((checkIn) => checkIn.id === id)) return checkIns;
  return [
    ...checkIns,
    write.answer ?? { id, type, at: write.at, status: 'accepted', reasons: [], unsent: true },
  ];
}

export const EMPTY_ATTENDANCE: RecentAttendance<ShownCheckIn> = { checkIns: [], corrections: [] };

/** Returns the member's latest check-ins, including those in the outbox, and the corrections that apply to them. */
export function useRecentCheckIns(): Reading<RecentAttendance<ShownCheckIn>> {
  const today = useRead(todayRoutes.getToday, {});
  const data = today.data && {
    checkIns: today.unsent.reduce(replay, today.data.checkIns),
    corrections: today.data.corrections,
  };
  return { ...today, data };
}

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

/** The member's latest check-ins, with those that are still on this device. */
export function useRecentCheckIns(): Reading<ShownCheckIn[]> {
  const today = useRead(todayRoutes.getToday, {});
  return { ...today, data: today.data && today.unsent.reduce(replay, today.data.checkIns) };
}

import { leaveRoutes } from '@tam/core/leave/contract';
import type { Schedule } from '@tam/core/schedule/schedule';
import { LOOK_AHEAD_DAYS } from '@tam/core/schedule/scheduled-day';
import { addDays, type DateRange } from '@tam/core/time/dates';
import type { AnswerOf } from '../../sync/api';
import { useMe } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { useRead, type Reading } from '../../sync/use-read';

interface LeaveFactsReading extends Reading<AnswerOf<typeof leaveRoutes.getLeaveFacts>> {
  /** Returns the fetched schedule, else the cached one if it covers `range`, else null. */
  getSchedule: (range: DateRange) => Schedule | null;
}

/** Fetches the data needed to count and validate a leave request of `memberId` that starts in `year`. */
export function useLeaveFacts(memberId: string, year: number): LeaveFactsReading {
  const me = useMe();
  const today = useDate();
  const reading = useRead(leaveRoutes.getLeaveFacts, { memberId, year });

  function getSchedule({ from, to }: DateRange): Schedule | null {
    if (reading.data) return reading.data.schedule;
    const isCached = memberId === me.member.id && from >= today && to <= addDays(today, LOOK_AHEAD_DAYS);
    return isCached ? me.schedule : null;
  }
  return { ...reading, getSchedule };
}

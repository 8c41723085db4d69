import type { InputOf } from '@tam/core/contract/route';
import type { scheduleRoutes } from '@tam/core/schedule/contract';
import type { DayOff } from '@tam/core/schedule/entities';
import { partOff } from '@tam/core/schedule/part-off';
import { scheduledDay } from '@tam/core/schedule/scheduled-day';
import { datesIn } from '@tam/core/time/dates';
import { loadPerson } from '../../access/people';
import type { Read } from '../../platform/context';
import { loadSchedules } from '../../settlement/load-schedules';
import { activeMemberIds } from './members';

export async function listDaysOff(
  read: Read,
  { memberId, ...range }: InputOf<typeof scheduleRoutes.listDaysOff>,
): Promise<{ items: DayOff[] }> {
  const memberIds = memberId ? [(await loadPerson(read, memberId)).id] : await activeMemberIds(read);
  const schedules = await loadSchedules(read, memberIds, range);
  const dates = datesIn(range);
  const items = [...schedules].flatMap(([id, schedule]) =>
    dates.flatMap((date) => {
      const part = partOff(scheduledDay(schedule, date));
      return part ? [{ memberId: id, date, part }] : [];
    }),
  );
  // The sort is stable, so each member's dates stay in ascending order.
  return { items: items.sort((a, b) => a.memberId.localeCompare(b.memberId)) };
}

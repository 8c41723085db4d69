import type { InputOf } from '@tam/core/contract/route';
import type { LeaveRoutes } from '@tam/core/leave/contract';
import type { CalendarLeave } from '@tam/core/leave/entities';
import { scheduledDay } from '@tam/core/schedule/scheduled-day';
import { datesIn, earliest, latest, monthRange } from '@tam/core/time/dates';
import { seenBy } from '../../access/review';
import type { Read } from '../../platform/context';
import { withSchedules } from '../../settlement/load-schedules';
import { isBooked } from './booked';

export async function getLeaveCalendar(
  read: Read,
  { month }: InputOf<LeaveRoutes['getLeaveCalendar']>,
): Promise<{ items: CalendarLeave[] }> {
  const { from, to } = monthRange(month);
  const rows = await read.db
    .selectFrom('leave_requests as request')
    .innerJoin('members', 'members.id', 'request.memberId')
    .select(['members.id', 'name', 'start', 'end', 'halfStart', 'halfEnd', 'type', 'status'])
    .select(seenBy(read.actor, 'request.memberId').as('seen'))
    .where('request.companyId', '=', read.companyId)
    .where(isBooked)
    .where('end', '>=', from)
    .where('start', '<=', to)
    .orderBy('start')
    .orderBy('name')
    .execute();
  const shown = rows.filter((row) => row.seen || row.status === 'approved');

  const items = (await withSchedules(read, shown, { from, to })).map((row) => {
    const dates = datesIn({ from: latest(row.start, from), to: earliest(row.end, to) }).filter((date) => {
      const { employed, kind } = scheduledDay(row.schedule, date);
      return employed && kind === 'working';
    });
    return { ...row, memberId: row.id, dates, request: row.seen ? row : null };
  });
  return { items: items.filter(({ dates }) => dates.length > 0) };
}

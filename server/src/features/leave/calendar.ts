import type { InputOf } from '@tam/core/contract/route';
import type { LeaveRoutes } from '@tam/core/leave/contract';
import type { CalendarLeave } from '@tam/core/leave/entities';
import { monthRange } from '@tam/core/time/dates';
import { seenBy } from '../../access/review';
import type { Read } from '../../platform/context';
import { isBooked } from './booked';

export async function getLeaveCalendar(
  { db, companyId, actor }: Read,
  { month }: InputOf<LeaveRoutes['getLeaveCalendar']>,
): Promise<{ items: CalendarLeave[] }> {
  const { from, to } = monthRange(month);
  const rows = await db
    .selectFrom('leave_requests as request')
    .innerJoin('members', 'members.id', 'request.memberId')
    .select([
      'request.id',
      'memberId',
      'name',
      'start',
      'end',
      'halfStart',
      'halfEnd',
      'type',
      'status',
      'days',
    ])
    .select(seenBy(actor, 'request.memberId').as('seen'))
    .where('request.companyId', '=', companyId)
    .where(isBooked)
    .where('end', '>=', from)
    .where('start', '<=', to)
    .where('active', '=', true)
    .orderBy('start')
    .orderBy('name')
    .execute();
  const shown = rows.filter((row) => row.seen || row.status === 'approved');
  return { items: shown.map((row) => ({ ...row, request: row.seen ? row : null })) };
}

import { isDeepStrictEqual } from 'node:util';
import { countLeave } from '@tam/core/leave/count';
import { spanInWords } from '@tam/core/leave/words';
import { earliest, latest, type LocalDate } from '@tam/core/time/dates';
import { counted } from '@tam/core/time/words';
import { sql } from 'kysely';
import { loadPeople } from '../../access/people';
import { circleOf } from '../../access/review';
import type { Audience, Tx } from '../../platform/context';
import { anyOf } from '../../platform/database/sql';
import { loadSchedules } from '../../settlement/load-schedules';
import { isBooked } from './booked';

/**
 * Counts again the requests that touch dates whose holidays or shifts changed, and tells each member whose
 * count moved. The caller holds those members' locks.
 */
export async function recountLeave(
  tx: Tx,
  members: Audience,
  { from, to }: { from: LocalDate; to?: LocalDate | null },
): Promise<void> {
  let affected = tx.db
    .selectFrom('leave_requests')
    .select(['id', 'memberId', 'start', 'end', 'halfStart', 'halfEnd', 'days', 'charges'])
    .where('companyId', '=', tx.companyId)
    .where(isBooked)
    .where('end', '>=', from);
  if (to) affected = affected.where('start', '<=', to);
  if (members !== 'everyone') affected = affected.where('memberId', '=', anyOf(members));
  const requests = await affected.execute();
  if (requests.length === 0) return;

  const memberIds = [...new Set(requests.map((request) => request.memberId))];
  const dates = requests.flatMap(({ start, end }) => [start, end]);
  const [people, schedules] = await Promise.all([
    loadPeople(tx, memberIds),
    loadSchedules(tx, memberIds, { from: dates.reduce(earliest), to: dates.reduce(latest) }),
  ]);

  const changed = [];
  for (const request of requests) {
    const { id, memberId } = request;
    const schedule = schedules.get(memberId);
    if (!schedule) continue;
    const { days, charges } = countLeave(schedule, request);
    if (isDeepStrictEqual(charges, request.charges)) continue;
    changed.push({ id, days, charges });
    tx.notify({
      memberId,
      kind: 'leave-changed',
      refId: id,
      title: `Your leave now counts as ${counted(days, 'day')}`,
      body: `${spanInWords(request)} was ${counted(request.days, 'day')} before your working days changed.`,
      link: '/leave',
      evenToActor: true,
    });
    tx.hint('leave', id, circleOf(people(memberId)));
  }
  if (changed.length === 0) return;

  await sql`
    update leave_requests set days = changed.days, charges = changed.charges
    from jsonb_to_recordset(${JSON.stringify(changed)}) as changed (id uuid, days numeric, charges jsonb)
    where leave_requests.id = changed.id
  `.execute(tx.db);
}

import type { Page } from '@tam/core/contract/output';
import type { InputOf } from '@tam/core/contract/route';
import type { scheduleRoutes } from '@tam/core/schedule/contract';
import type { RosterRow } from '@tam/core/schedule/entities';
import { rosterDayOf, weekOf } from '@tam/core/schedule/roster';
import { datesIn } from '@tam/core/time/dates';
import type { Read } from '../../platform/context';
import { paged } from '../../platform/database/paging';
import { withSchedules } from '../../settlement/load-schedules';
import { teamDuring } from './members';

export async function getRoster(
  read: Read,
  input: InputOf<typeof scheduleRoutes.getRoster>,
): Promise<Page<RosterRow>> {
  const week = weekOf(input.week);
  const dates = datesIn(week);
  const { items, nextCursor } = await paged(teamDuring(read, week), input, ['name', 'id']);
  const rows = (await withSchedules(read, items, week)).map(({ id, name, schedule }) => ({
    memberId: id,
    name,
    days: dates.map((date) => rosterDayOf(schedule, date)),
  }));
  return { items: rows, nextCursor };
}

import type { checkInRoutes as routes } from '@tam/core/check-ins/contract';
import { refused } from '@tam/core/contract/problem';
import type { InputOf, OutputOf } from '@tam/core/contract/route';
import { counted } from '@tam/core/time/words';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { lockPerson } from '../../access/people';
import { audit } from '../../platform/audit';
import type { Read, Runtime, Write } from '../../platform/context';
import type { Db } from '../../platform/database/connect';
import { paged } from '../../platform/database/paging';
import { anyOf } from '../../platform/database/sql';
import type { Tables } from '../../platform/database/tables';
import { isWaiting } from './approvals';

const BATCH = 500;

/** The files go before the transaction commits, so a failure leaves none on disk that no row knows of. */
async function erase(runtime: Runtime, db: Db, chosen: RawBuilder<unknown>): Promise<number> {
  const { rows } = await chosen.$castTo<{ id: string; photoPath: string }>().execute(db);
  if (rows.length === 0) return 0;
  const ids = rows.map(({ id }) => id);
  await db.updateTable('check_ins').set({ photoPath: null }).where('id', '=', anyOf(ids)).execute();
  for (const { photoPath } of rows) await runtime.photos.remove(photoPath);
  return rows.length;
}

/** Erases the photos that have been kept as long as their company wants, but never one under review. */
export async function eraseOldPhotos(runtime: Runtime): Promise<void> {
  const due = sql`
    select old.* from companies, lateral (
      select id, "photoPath" from check_ins
      where "companyId" = companies.id and "photoPath" is not null and not (${isWaiting} or "worthALook")
        and "receivedAt" <= ${runtime.clock.now()}::timestamptz - make_interval(days => "photoKeepDays")
      order by "receivedAt" limit ${sql.lit(BATCH)} for update skip locked
    ) as old
    where "photoKeepDays" is not null`;
  let erased: number;
  do erased = await runtime.transaction((db) => erase(runtime, db, due));
  while (erased >= BATCH);
}

const leavers = ({
  db,
  companyId,
  today,
}: Read): SelectQueryBuilder<Tables, 'members', { memberId: string; name: string }> =>
  db
    .selectFrom('members')
    .select(['id as memberId', 'name'])
    .where('companyId', '=', companyId)
    .where((member) => member.or([member('active', '=', false), member('endDate', '<', today)]));

export function listLeaverPhotos(
  read: Read,
  paging: InputOf<typeof routes.listLeaverPhotos>,
): Promise<OutputOf<typeof routes.listLeaverPhotos>> {
  const hasPhotos = sql<boolean>`exists (select from check_ins where "memberId" = members.id and "photoPath" is not null)`;
  return paged(leavers(read).where(hasPhotos), paging, ['members.name', 'members.id']);
}

export async function eraseMemberPhotos(write: Write, { id }: { id: string }): Promise<void> {
  const person = await lockPerson(write, id);
  if (!(await leavers(write).where('id', '=', id).executeTakeFirst())) {
    throw refused('still_a_member', `${person.name} has not left. Deactivate them first.`);
  }
  const all = sql`select id, "photoPath" from check_ins where "memberId" = ${id} and "photoPath" is not null`;
  const erased = await erase(write.runtime, write.db, all);
  if (erased === 0) return;
  await audit(write, { kind: 'check-in', summary: `Erased ${counted(erased, 'photo')}`, memberId: id });
  write.hint('check-ins', null, person.reviewerIds);
}

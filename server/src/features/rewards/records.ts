import type { Page } from '@tam/core/contract/output';
import { notFound } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import type { rewardRoutes } from '@tam/core/rewards/contract';
import type { DisciplineRecord } from '@tam/core/rewards/entities';
import { recordInWords } from '@tam/core/rewards/words';
import { sql, type SelectQueryBuilder } from 'kysely';
import { lockRowOwner, type Person } from '../../access/people';
import { assertCanReview, visibleMemberId } from '../../access/review';
import type { Read, Scope, Write } from '../../platform/context';
import { paged } from '../../platform/database/paging';
import type { Tables } from '../../platform/database/tables';
import { voidRecords } from './void';

const DISPUTE = sql<DisciplineRecord['dispute']>`(
  select to_json(dispute) from (
    select id, reason, status, "reviewerId", answer from disputes where "recordId" = discipline_records.id
  ) as dispute)`;

const records = ({
  db,
  companyId,
}: Scope): SelectQueryBuilder<Tables, 'discipline_records', DisciplineRecord> =>
  db
    .selectFrom('discipline_records')
    .selectAll()
    .select(DISPUTE.as('dispute'))
    .where('companyId', '=', companyId);

const findRecord = (scope: Scope, id: string): Promise<DisciplineRecord> =>
  records(scope)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('record'));

export const lockRecord = (write: Write, id: string): Promise<[Person, DisciplineRecord]> =>
  lockRowOwner(write, () => findRecord(write, id));

export async function listDisciplineRecords(
  read: Read,
  { memberId, ...paging }: InputOf<typeof rewardRoutes.listDisciplineRecords>,
): Promise<Page<DisciplineRecord>> {
  const own = records(read).where('memberId', '=', await visibleMemberId(read, memberId));
  return paged(own, paging, ['date', 'kind'], 'desc');
}

/** Voiding again changes nothing. A record that only lost its cause can still be voided for good. */
export async function voidDisciplineRecord(
  write: Write,
  { id, reason }: InputOf<typeof rewardRoutes.voidDisciplineRecord>,
): Promise<DisciplineRecord> {
  const [person, record] = await lockRecord(write, id);
  assertCanReview(write.actor, person);
  if (record.voidedBy) return record;

  const summary = `Voided: ${recordInWords(record)}`;
  await voidRecords(write, person, { date: record.date, records: [record], reason, summary });
  write.notify({
    memberId: person.id,
    kind: 'penalty-voided',
    refId: id,
    title: summary,
    body: `${write.actor.name}: ${reason}`,
    link: '/rewards',
  });
  return findRecord(write, id);
}

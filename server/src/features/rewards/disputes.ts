import { randomUUID } from 'node:crypto';
import { notAllowed, notFound, refused } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import type { rewardRoutes } from '@tam/core/rewards/contract';
import type { Dispute } from '@tam/core/rewards/entities';
import { recordInWords } from '@tam/core/rewards/words';
import { assertMonthOpen } from '../../access/month-lock';
import { assertCanReview, circleOf } from '../../access/review';
import type { Write } from '../../platform/context';
import { notifyReviewers } from '../notifications/notify-reviewers';
import { lockRecord } from './records';
import { voidRecords } from './void';

export async function createDispute(
  write: Write,
  { id, recordId, reason }: InputOf<typeof rewardRoutes.createDispute>,
): Promise<Dispute> {
  const { db, companyId, actor, actedAt } = write;
  const [person, record] = await lockRecord(write, recordId);
  if (person.id !== actor.id) throw notAllowed();
  if (record.voidedAt) throw refused('record_void', 'This record is already void, and costs you nothing.');
  if (record.dispute) throw refused('already_disputed', 'You have already disputed this record.');
  await assertMonthOpen(write, record.date);

  const raised = { recordId, memberId: actor.id, reason, createdAt: actedAt };
  const dispute = await db
    .insertInto('disputes')
    .values({ id: id ?? randomUUID(), companyId, ...raised, status: 'pending' })
    .returningAll()
    .executeTakeFirstOrThrow();
  write.hint('rewards', recordId, circleOf(person));
  notifyReviewers(write, person, {
    refId: dispute.id,
    title: `${person.name} disputes a record`,
    body: `${recordInWords(record)}: ${reason}`,
  });
  return dispute;
}

export async function decideDispute(
  write: Write,
  { id, status, reason }: InputOf<typeof rewardRoutes.decideDispute>,
): Promise<Dispute> {
  const { db, companyId, actor, now } = write;
  const { recordId } = await db
    .selectFrom('disputes')
    .select('recordId')
    .where('id', '=', id)
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow(() => notFound('dispute'));
  const [person, record] = await lockRecord(write, recordId);
  assertCanReview(actor, person);

  const dispute = await db
    .updateTable('disputes')
    .set({ status, reviewerId: actor.id, decidedAt: now, answer: reason })
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .returningAll()
    .executeTakeFirstOrThrow(() => refused('already_decided', 'This dispute was already answered.'));
  const summary = `${status === 'approved' ? 'Voided' : 'Still stands'}: ${recordInWords(record)}`;
  if (status === 'approved')
    await voidRecords(write, person, { date: record.date, records: [record], reason, summary });
  write.hint('rewards', recordId, circleOf(person));
  write.notify({
    memberId: person.id,
    kind: 'dispute-decided',
    refId: recordId,
    title: summary,
    body: `${actor.name}: ${reason}`,
    link: '/rewards',
  });
  return dispute;
}

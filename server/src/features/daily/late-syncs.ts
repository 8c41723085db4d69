import { randomUUID } from 'node:crypto';
import { notFound, refused } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import type { dailyRoutes } from '@tam/core/daily/contract';
import type { LateSync, ReportItem, Submission } from '@tam/core/daily/entities';
import type { Sending, WaitCost } from '@tam/core/daily/sending';
import { dueAt } from '@tam/core/daily/timeliness';
import { dateInWords, momentInWords } from '@tam/core/time/words';
import { sql } from 'kysely';
import { assertMonthOpen } from '../../access/month-lock';
import { lockPerson, type Person } from '../../access/people';
import { askedToReview, assertCanReview } from '../../access/review';
import { audit } from '../../platform/audit';
import type { Write } from '../../platform/context';
import { routineChanged } from './store';

/** Asks a reviewer to accept a submission's own time, if its wait cost the member anything. */
export async function raiseLateSync(
  write: Write,
  person: Person,
  { day, actedAt, arrivedAt }: Sending,
  { kind, points, costsStreak, heldItems }: WaitCost & { kind: Submission },
): Promise<void> {
  if (points <= 0 && !costsStreak) return;
  const latest = { costsStreak, heldItems: heldItems ? JSON.stringify(heldItems) : null };
  const whose = { companyId: write.companyId, memberId: person.id, date: day.date, kind };
  const times = { dueAt: dueAt(day, kind), actedAt, arrivedAt };
  const { id } = await write.db
    .insertInto('late_syncs')
    .values({ id: randomUUID(), ...whose, ...times, ...latest, points, status: 'pending' })
    .onConflict((conflict) =>
      conflict
        .columns(['memberId', 'date', 'kind'])
        .where('status', '=', sql.lit('pending'))
        .doUpdateSet(latest),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  for (const memberId of askedToReview(person)) {
    write.notify({
      memberId,
      kind: 'approval-needed',
      refId: id,
      title: `${person.name}’s ${kind} arrived late`,
      body: `By their phone it was made on ${momentInWords(actedAt, day.rules.timezone)}. You can accept that time.`,
      link: '/approvals',
      key: `late-sync:${id}`,
    });
  }
}

async function acceptOwnTime(
  write: Write,
  sync: LateSync & { heldItems: ReportItem[] | null },
): Promise<void> {
  const { memberId, date, kind, actedAt, arrivedAt, heldItems } = sync;
  const items = heldItems && JSON.stringify(heldItems);
  await assertMonthOpen(write, date);
  await write.db
    .updateTable(kind === 'plan' ? 'daily_plans' : 'daily_reports')
    .set({
      submittedAt: sql`least("submittedAt", ${actedAt})`,
      ...(items && {
        items,
        // An amendment that was really made after close stays where it is.
        afterClose: sql`case when "afterClose" -> 'items' <> ${items} then "afterClose" end`,
      }),
    })
    .where('memberId', '=', memberId)
    .where('date', '=', date)
    .execute();
  const { timezone } = write.actor;
  await audit(write, {
    kind: 'discipline',
    summary: `Accepted the phone’s time for the ${kind} of ${dateInWords(date)}`,
    memberId,
    changes: [
      { label: 'Submitted', from: momentInWords(arrivedAt, timezone), to: momentInWords(actedAt, timezone) },
    ],
  });
}

export async function decideLateSync(
  write: Write,
  { id, status, reason }: InputOf<typeof dailyRoutes.decideLateSync>,
): Promise<LateSync> {
  const { db, companyId, actor, now } = write;
  const found = db
    .selectFrom('late_syncs')
    .selectAll()
    .where('id', '=', id)
    .where('companyId', '=', companyId);
  const { memberId } = await found.executeTakeFirstOrThrow(() => notFound('plan or report'));
  const person = await lockPerson(write, memberId);
  assertCanReview(actor, person);

  const sync = await db
    .updateTable('late_syncs')
    .set({ status, reviewerId: actor.id, decidedAt: now, decisionReason: reason || null })
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .returningAll()
    .executeTakeFirstOrThrow(() => refused('already_decided', 'This was already decided.'));
  if (status === 'approved') await acceptOwnTime(write, sync);
  write.notify({
    memberId,
    kind: 'late-sync-decided',
    refId: id,
    title: `Your ${sync.kind} for ${dateInWords(sync.date)} counts from when ${status === 'approved' ? 'you made it' : 'it arrived'}`,
    body: reason ? `${actor.name}: ${reason}` : `${actor.name} accepted your phone’s time.`,
    link: '/rewards',
  });
  await routineChanged(write, person, sync.date);
  return sync;
}

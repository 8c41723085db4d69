import { randomUUID } from 'node:crypto';
import { notFound, refused } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import type { dailyRoutes } from '@tam/core/daily/contract';
import type { LateSync } from '@tam/core/daily/entities';
import { atOwnTimes, costOfWait, type ClaimedDay, type Claims } from '@tam/core/daily/late-sync';
import { waitedInWords } from '@tam/core/daily/words';
import { scheduledDay } from '@tam/core/schedule/scheduled-day';
import type { LocalDate } from '@tam/core/time/dates';
import { dateInWords, momentInWords } from '@tam/core/time/words';
import { sql } from 'kysely';
import { assertMonthOpen } from '../../access/month-lock';
import { lockPerson, type Person } from '../../access/people';
import { assertCanReview } from '../../access/review';
import { audit } from '../../platform/audit';
import type { Write } from '../../platform/context';
import type { Notice } from '../../platform/notices';
import { loadSchedule } from '../../settlement/load-schedules';
import { notifyReviewers } from '../notifications/notify-reviewers';
import { plansOf, reportRow, reportsOf, routineChanged } from './store';
import { loadTasks } from './submission';

type OpenClaims = Claims & Pick<LateSync, 'id' | 'memberId' | 'date'>;

/** What the actor's devices claim about a date that no reviewer has decided yet. Mostly nothing. */
export async function openClaims({ db, actor }: Write, date: LocalDate): Promise<OpenClaims> {
  const pending = await db
    .selectFrom('late_syncs')
    .select(['id', 'plan', 'report'])
    .where('memberId', '=', actor.id)
    .where('date', '=', date)
    .where('status', '=', sql.lit('pending'))
    .executeTakeFirst();
  return { id: randomUUID(), memberId: actor.id, date, plan: null, report: null, ...pending };
}

async function loadClaimedDay(write: Write, claims: OpenClaims): Promise<ClaimedDay> {
  const { memberId, date } = claims;
  const [schedule, plan, report, heldTasks] = await Promise.all([
    loadSchedule(write, memberId, { from: date, to: date }),
    plansOf(write, memberId).where('date', '=', date).executeTakeFirstOrThrow(),
    reportsOf(write, memberId).where('date', '=', date).executeTakeFirst(),
    loadTasks(write, claims.plan?.held?.taskIds ?? []),
  ]);
  return { memberId, schedule, day: scheduledDay(schedule, date), plan, report, claims, heldTasks };
}

/** Explains to the member why a submission made before its deadline shows as late, or was not applied. */
function buildMemberNotice(claims: OpenClaims): Pick<Notice, 'kind' | 'title' | 'body' | 'link'> {
  const day = dateInWords(claims.date);
  if (claims.plan?.held) {
    return {
      kind: 'plan-change-held',
      title: `Your change to the plan for ${day} awaits approval`,
      body: 'It arrived after the deadline. Until it is accepted, the plan stays as it was.',
      link: '/plan',
    };
  }
  return {
    kind: 'approval-needed',
    title: `The time of your ${waitedInWords(claims)} for ${day} awaits approval`,
    body: 'It arrived after the deadline. Once accepted, it counts from when you made it.',
    link: '/rewards',
  };
}

function askForReview(write: Write, person: Person, claims: OpenClaims): void {
  const { id, date } = claims;
  notifyReviewers(write, person, {
    refId: id,
    title: `${person.name}’s ${waitedInWords(claims)} arrived late`,
    body: `For ${dateInWords(date)}. You can accept the time that their phone gives.`,
    key: `late-sync:${id}`,
  });
  const notice = buildMemberNotice(claims);
  write.notify({ ...notice, memberId: person.id, refId: id, key: `${notice.kind}:${id}`, evenToActor: true });
}

/** Follows a submission, once it is stored. A reviewer is asked as soon as the wait costs the member anything. */
export async function updateClaims(
  write: Write,
  person: Person,
  before: OpenClaims,
  change: Partial<Claims>,
): Promise<void> {
  const { db, companyId } = write;
  const claims = { ...before, ...change };
  const { id, plan, report } = claims;
  if (!plan && !report) {
    if (before.plan ?? before.report) await db.deleteFrom('late_syncs').where('id', '=', id).execute();
    return;
  }
  const cost = costOfWait(await loadClaimedDay(write, claims));
  const row = { ...cost, plan: plan && JSON.stringify(plan), report: report && JSON.stringify(report) };
  await db
    .insertInto('late_syncs')
    .values({ ...claims, ...row, companyId, status: 'pending' })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  if (cost.points > 0 || cost.costsStreak) askForReview(write, person, claims);
}

async function acceptOwnTimes(write: Write, sync: LateSync): Promise<void> {
  const { db, actor } = write;
  const { memberId, date } = sync;
  await assertMonthOpen(write, date);
  const { plan, report } = atOwnTimes(await loadClaimedDay(write, sync));
  await db
    .updateTable('daily_plans')
    .set(plan)
    .where('memberId', '=', memberId)
    .where('date', '=', date)
    .execute();
  if (report) {
    await db
      .updateTable('daily_reports')
      .set(reportRow(report))
      .where('memberId', '=', memberId)
      .where('date', '=', date)
      .execute();
  }
  const changes = Object.entries({ Plan: sync.plan, Report: sync.report }).flatMap(([label, claim]) =>
    claim
      ? {
          label,
          from: momentInWords(claim.arrivedAt, actor.timezone),
          to: momentInWords(claim.actedAt, actor.timezone),
        }
      : [],
  );
  const summary = `Accepted the phone’s time for the ${waitedInWords(sync)} of ${dateInWords(date)}`;
  await audit(write, { kind: 'discipline', summary, memberId, changes });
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
  if (status === 'approved') await acceptOwnTimes(write, sync);
  write.notify({
    memberId,
    kind: 'late-sync-decided',
    refId: id,
    title: `${status === 'approved' ? 'Accepted' : 'Not accepted'}: the time of your ${waitedInWords(sync)} for ${dateInWords(sync.date)}`,
    body: reason ? `${actor.name}: ${reason}` : `${actor.name} accepted your phone’s time.`,
    link: '/rewards',
  });
  await routineChanged(write, person, sync.date);
  return sync;
}

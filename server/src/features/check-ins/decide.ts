import type { checkInRoutes } from '@tam/core/check-ins/contract';
import type { CheckIn } from '@tam/core/check-ins/entities';
import { awaitsDecision } from '@tam/core/check-ins/verdict';
import { CHECK_IN_NAMES, WARNING_WORDS } from '@tam/core/check-ins/words';
import { notFound, refused } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import { momentInWords } from '@tam/core/time/words';
import { sql } from 'kysely';
import { lockPeople, type People } from '../../access/people';
import { assertCanReview, circleOf } from '../../access/review';
import { audit } from '../../platform/audit';
import type { Write } from '../../platform/context';
import { anyOf, inCompany } from '../../platform/database/sql';
import { assertDaysOpen, settleAround } from './days';
import { lockForReview } from './find';

type Decision = InputOf<typeof checkInRoutes.decideCheckIn>;

/** "clock-in of Mon 8 Feb, 09:14". */
const inWords = ({ actor }: Write, { type, at }: CheckIn): string =>
  `${CHECK_IN_NAMES[type]} of ${momentInWords(at, actor.timezone)}`;

/** The caller holds the members' locks and has checked that the actor reviews them. */
async function record(
  write: Write,
  people: People,
  checkIns: CheckIn[],
  { status, reason }: Omit<Decision, 'id'>,
): Promise<CheckIn[]> {
  const { db, actor, now } = write;
  await assertDaysOpen(write, checkIns);
  const decided = await db
    .updateTable('check_ins')
    .set({ status, worthALook: false, reviewerId: actor.id, decidedAt: now, decisionReason: reason || null })
    .set('selfApproved', sql`${status === 'approved'} and "memberId" = ${actor.id}`)
    .where('id', '=', anyOf(checkIns.map(({ id }) => id)))
    .returningAll()
    .execute();
  await settleAround(write, decided);

  for (const checkIn of checkIns) {
    const { id, memberId } = checkIn;
    write.hint('check-ins', id, circleOf(people(memberId)));
    // Approving one that already counted is no news to the member.
    if (status === 'approved' && !awaitsDecision(checkIn)) continue;
    write.notify({
      memberId,
      kind: 'check-in-decided',
      refId: id,
      title: `Your ${CHECK_IN_NAMES[checkIn.type]} was ${status}`,
      body: `${actor.name} ${status} your ${inWords(write, checkIn)}${reason ? `: ${reason}` : '.'}`,
      link: `/check-ins/${id}`,
    });
  }
  return decided;
}

export async function decideCheckIn(write: Write, decision: Decision): Promise<CheckIn> {
  const [person, checkIn] = await lockForReview(write, decision.id);
  if (checkIn.decidedAt) throw refused('already_decided', `This check-in was already ${checkIn.status}.`);

  const [decided] = await record(write, () => person, [checkIn], decision);
  if (!decided) throw notFound('check-in');
  if (decision.status === 'rejected') {
    const summary = `Rejected the ${inWords(write, checkIn)}`;
    await audit(write, { kind: 'check-in', summary, memberId: person.id, reason: decision.reason });
  }
  return decided;
}

export async function approveCheckIns(
  write: Write,
  { ids }: { ids: string[] },
): Promise<{ items: CheckIn[] }> {
  const chosen = write.db
    .selectFrom('check_ins')
    .where(inCompany(write.companyId))
    .where('id', '=', anyOf(ids));
  const owners = await chosen.select('memberId').execute();
  if (owners.length < ids.length) throw notFound('check-in');

  const memberIds = [...new Set(owners.map(({ memberId }) => memberId))];
  const [people, checkIns] = await Promise.all([lockPeople(write, memberIds), chosen.selectAll().execute()]);
  for (const memberId of memberIds) assertCanReview(write.actor, people(memberId));

  const undecided = checkIns.filter(({ decidedAt }) => !decidedAt);
  return { items: await record(write, people, undecided, { status: 'approved' }) };
}

export async function dismissWarnings(write: Write, { id }: { id: string }): Promise<CheckIn> {
  const [person, checkIn] = await lockForReview(write, id);
  if (!checkIn.worthALook) return checkIn;

  await write.db.updateTable('check_ins').set({ worthALook: false }).where('id', '=', id).execute();
  await audit(write, {
    kind: 'check-in',
    summary: `Dismissed the warnings on the ${inWords(write, checkIn)}`,
    memberId: person.id,
    changes: checkIn.warnings.map((warning) => ({
      label: 'Warning',
      from: WARNING_WORDS[warning],
      to: null,
    })),
  });
  write.hint('check-ins', id, circleOf(person));
  return { ...checkIn, worthALook: false };
}

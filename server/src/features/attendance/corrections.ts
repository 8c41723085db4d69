import { randomUUID } from 'node:crypto';
import { withNeighbours } from '@tam/core/attendance/check-in-dates';
import type { attendanceRoutes as routes } from '@tam/core/attendance/contract';
import { assertCorrectable } from '@tam/core/attendance/corrections';
import type { Correction, Period } from '@tam/core/attendance/entities';
import { periodsInWords } from '@tam/core/attendance/words';
import { refused } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import { isEmployedOn } from '@tam/core/schedule/employment';
import { dateInWords } from '@tam/core/time/words';
import { assertMonthOpen } from '../../access/month-lock';
import { lockPerson, type Person } from '../../access/people';
import { assertCanSee, canReview, circleOf } from '../../access/review';
import { audit } from '../../platform/audit';
import type { Write } from '../../platform/context';
import { loadSchedule } from '../../settlement/load-schedules';
import { settle } from '../../settlement/settle';
import { notifyReviewers } from '../notifications/notify-reviewers';
import { lockForReview, saveStatus } from './correction-store';

type Decision = InputOf<typeof routes.decideCorrection>;

/** Refuses a correction that cannot hold, and gives the periods that it would replace. */
async function checkCorrection(
  write: Write,
  person: Person,
  correction: Pick<Correction, 'date' | 'periods'>,
): Promise<Period[]> {
  const { date } = correction;
  const around = withNeighbours({ from: date, to: date });
  const [schedule, days] = await Promise.all([
    loadSchedule(write, person.id, around),
    write.db
      .selectFrom('attendance_days')
      .select(['date', 'periods'])
      .where('memberId', '=', person.id)
      .where((row) => row.between('date', around.from, around.to))
      .execute(),
    assertMonthOpen(write, date),
  ]);
  assertCorrectable(
    schedule,
    correction,
    days.filter((day) => day.date !== date),
    write.now,
  );
  if (!isEmployedOn(schedule, date)) {
    throw refused('not_employed', `${person.name} was not with the company on ${dateInWords(date)}.`, 'date');
  }
  return days.find((day) => day.date === date)?.periods ?? [];
}

/** `replaced` is for the audit log of an approval. */
async function decide(
  write: Write,
  person: Person,
  { id, status, reason }: Decision,
  replaced: Period[],
): Promise<Correction> {
  const { actor } = write;
  const correction = await saveStatus(write, person, { id, status, reason });
  const { date, memberId } = correction;
  const [day, times] = [dateInWords(date), periodsInWords(correction.periods, actor.timezone)];
  const enteredByReviewer = correction.authorId === actor.id;
  write.notify({
    memberId,
    kind: 'correction-decided',
    refId: id,
    title: enteredByReviewer
      ? `${actor.name} corrected your times`
      : `${actor.name} ${status} your correction`,
    body: [`${day}: ${times}`, enteredByReviewer ? correction.reason : reason].filter(Boolean).join(' · '),
    link: `/days/${date}`,
  });
  if (status === 'approved') {
    await audit(write, {
      kind: 'correction',
      summary: `${enteredByReviewer ? 'Corrected' : 'Approved a correction of'} ${day} for ${person.name}`,
      memberId,
      changes: [{ label: 'Times', from: periodsInWords(replaced, actor.timezone) || null, to: times }],
      reason: correction.reason,
    });
    await settle(write, [memberId], { from: date, to: date });
  }
  return correction;
}

export async function createCorrection(
  write: Write,
  { id = randomUUID(), memberId, date, periods, reason }: InputOf<typeof routes.createCorrection>,
): Promise<Correction> {
  const { db, actor, companyId, actedAt } = write;
  const person = await lockPerson(write, memberId ?? actor.id);
  assertCanSee(actor, person);
  const replaced = await checkCorrection(write, person, { date, periods });
  const correction = await db
    .insertInto('corrections')
    .values({
      id,
      companyId,
      memberId: person.id,
      authorId: actor.id,
      date,
      periods: JSON.stringify(periods),
      reason,
      status: 'pending',
      createdAt: actedAt,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  if (canReview(actor, person)) return decide(write, person, { id, status: 'approved' }, replaced);

  write.hint('attendance', person.id, circleOf(person));
  notifyReviewers(write, person, {
    refId: id,
    title: `${person.name} asks to fix ${dateInWords(date)}`,
    body: `${periodsInWords(periods, actor.timezone)} · ${reason}`,
  });
  return correction;
}

export async function decideCorrection(write: Write, decision: Decision): Promise<Correction> {
  const [person, correction] = await lockForReview(write, decision.id);
  if (correction.status !== 'pending')
    throw refused('already_decided', `This correction is already ${correction.status}.`);
  const replaced = decision.status === 'approved' ? await checkCorrection(write, person, correction) : [];
  return decide(write, person, decision, replaced);
}

import { randomUUID } from 'node:crypto';
import { refused } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import { balanceIn, ownAllowanceIn, type LeaveTerms } from '@tam/core/leave/balance';
import type { LeaveRoutes } from '@tam/core/leave/contract';
import type { LeaveAdjustment, LeaveBalance } from '@tam/core/leave/entities';
import { yearOf } from '@tam/core/time/dates';
import { counted } from '@tam/core/time/words';
import { lockPerson, type Person } from '../../access/people';
import { circleOf } from '../../access/review';
import { audit } from '../../platform/audit';
import type { Write } from '../../platform/context';
import { loadLedger } from './ledger';

/** Keeps the allowance and the cap that past years had, when the company's settings change. */
export async function leaveSettingsChanged(
  write: Write,
  before: LeaveTerms,
  after: LeaveTerms,
): Promise<void> {
  const { leaveDaysPerYear, carryOverMaxDays } = before;
  if (leaveDaysPerYear === after.leaveDaysPerYear && carryOverMaxDays === after.carryOverMaxDays) return;
  const throughYear = yearOf(write.today) - 1;
  await write.db
    .insertInto('past_leave_terms')
    .values({ companyId: write.companyId, throughYear, leaveDaysPerYear, carryOverMaxDays })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  write.hint('leave', null, 'everyone');
}

function balanceChanged(write: Write, person: Person, title: string, body: string): void {
  write.notify({ memberId: person.id, kind: 'leave-changed', refId: person.id, title, body, link: '/leave' });
  write.hint('leave', null, circleOf(person));
}

export async function setLeaveAllowance(
  write: Write,
  { id: memberId, days, year = yearOf(write.today), thatYearOnly }: InputOf<LeaveRoutes['setLeaveAllowance']>,
): Promise<LeaveBalance> {
  const { db, companyId } = write;
  const [person, ledger] = await Promise.all([lockPerson(write, memberId), loadLedger(write, memberId)]);
  if (year < yearOf(write.today)) {
    throw refused(
      'year_over',
      `${year} is over, so its allowance stays. Make an adjustment instead.`,
      'year',
    );
  }

  const versions = [{ companyId, memberId, fromYear: year, days }];
  let replaced = db
    .deleteFrom('leave_allowances')
    .where('memberId', '=', memberId)
    .where('fromYear', '>=', year);
  if (thatYearOnly) {
    versions.push({ companyId, memberId, fromYear: year + 1, days: ownAllowanceIn(ledger, year + 1) });
    replaced = replaced.where('fromYear', '<=', year + 1);
  }
  await replaced.execute();
  await db.insertInto('leave_allowances').values(versions).execute();

  const balance = balanceIn(await loadLedger(write, memberId), year);
  const [from, to] = [counted(balanceIn(ledger, year).allowance, 'day'), counted(balance.allowance, 'day')];
  const when = thatYearOnly ? `for ${year}` : `from ${year} on`;
  await audit(write, {
    kind: 'leave',
    summary: `Set the leave allowance ${when}`,
    memberId,
    changes: [{ label: 'Allowance', from, to }],
  });
  balanceChanged(write, person, `Your leave allowance is ${to}`, `${write.actor.name} set it ${when}.`);
  return balance;
}

export async function adjustLeave(
  write: Write,
  {
    id = randomUUID(),
    memberId,
    year = yearOf(write.today),
    days,
    reason,
  }: InputOf<LeaveRoutes['adjustLeave']>,
): Promise<LeaveAdjustment> {
  const person = await lockPerson(write, memberId);
  const adjustment = { id, memberId, year, days, reason, authorId: write.actor.id, at: write.actedAt };
  await write.db
    .insertInto('leave_adjustments')
    .values({ ...adjustment, companyId: write.companyId })
    .execute();

  const change = `${counted(Math.abs(days), 'day')} ${days > 0 ? 'added to' : 'taken from'}`;
  await audit(write, { kind: 'leave', summary: `${change} the leave for ${year}`, memberId, reason });
  balanceChanged(write, person, `${change} your leave for ${year}`, reason);
  return adjustment;
}

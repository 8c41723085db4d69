import { refused } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import { monthClosesAt } from '@tam/core/reports/closing';
import type { ReportRoutes } from '@tam/core/reports/contract';
import type { MonthClosing, MonthLock } from '@tam/core/reports/entities';
import {
  addDays,
  earliest,
  monthOf,
  monthRange,
  type DateRange,
  type LocalDate,
  type Month,
} from '@tam/core/time/dates';
import type { Instant } from '@tam/core/time/instants';
import { momentInWords, monthInWords } from '@tam/core/time/words';
import { localDate } from '@tam/core/time/zones';
import { lockedThrough } from '../../access/month-lock';
import { audit } from '../../platform/audit';
import type { Read, Write } from '../../platform/context';
import { loadSchedules } from '../../settlement/load-schedules';
import { settle } from '../../settlement/settle';
import { loadUnresolved } from './unresolved';

const lockOf = (month: Month, last: LocalDate | null): MonthLock => ({
  month,
  locked: last !== null && month <= monthOf(last),
  lockedThrough: last,
});

export const loadMonthLock = async (read: Read, month: Month): Promise<MonthLock> =>
  lockOf(month, await lockedThrough(read));

/** When a month can be locked, and the dates that are locked with it: its own and any open ones before. */
async function loadClosing(read: Read, lock: MonthLock): Promise<{ closesAt: Instant; dates: DateRange }> {
  const { from, to } = monthRange(lock.month);
  const members = await read.db
    .selectFrom('members')
    .select(['id', 'joinedAt'])
    .where('companyId', '=', read.companyId)
    .orderBy('joinedAt')
    .execute();
  const schedules = await loadSchedules(
    read,
    members.map(({ id }) => id),
    { from: to, to },
  );
  const firstOpen = lock.lockedThrough
    ? addDays(lock.lockedThrough, 1)
    : localDate(members[0]?.joinedAt ?? read.now, read.actor.timezone);
  return {
    closesAt: monthClosesAt([...schedules.values()], lock.month),
    dates: { from: earliest(firstOpen, from), to },
  };
}

export async function getMonthClosing(read: Read, { month }: { month: Month }): Promise<MonthClosing> {
  const lock = await loadMonthLock(read, month);
  const { closesAt, dates } = await loadClosing(read, lock);
  const closing = { ...lock, closesAt };
  return { ...closing, ...(await loadUnresolved(read, dates, closing)) };
}

async function moveLock(
  write: Write,
  before: MonthLock,
  last: LocalDate,
  reason?: string | null,
): Promise<MonthLock> {
  await write.db
    .updateTable('companies')
    .set({ lockedThrough: last })
    .where('id', '=', write.companyId)
    .execute();
  const inWords = (date: LocalDate | null): string | null => date && monthInWords(monthOf(date));
  await audit(write, {
    kind: 'lock',
    summary: `${before.locked ? 'Reopened' : 'Locked'} ${monthInWords(before.month)}`,
    changes: [{ label: 'Locked through', from: inWords(before.lockedThrough), to: inWords(last) }],
    reason: reason || null,
  });
  write.hint('company', null, 'everyone');
  return lockOf(before.month, last);
}

export async function lockMonth(write: Write, { month }: { month: Month }): Promise<MonthLock> {
  const lock = await loadMonthLock(write, month);
  if (lock.locked) return lock;
  const { closesAt, dates } = await loadClosing(write, lock);
  if (write.now < closesAt) {
    const moment = momentInWords(closesAt, write.actor.timezone);
    throw refused(
      'month_not_closed',
      `${monthInWords(month)} can be locked once its last day closes: ${moment}.`,
    );
  }
  // After an outage the minute tick may not have judged the last days yet.
  await settle(write, 'everyone');
  return moveLock(write, lock, dates.to);
}

export async function reopenMonth(
  write: Write,
  { month, reason }: InputOf<ReportRoutes['reopenMonth']>,
): Promise<MonthLock> {
  const lock = await loadMonthLock(write, month);
  if (!lock.locked) return lock;
  const { from } = monthRange(month);
  const reopened = await moveLock(write, lock, addDays(from, -1), reason);
  // Settlement skipped the check-ins, plans and reports that arrived while the month was locked.
  await settle(write, 'everyone', { from });
  return reopened;
}

import { refused } from '@tam/core/contract/problem';
import { isLockedOn } from '@tam/core/reports/lock';
import { monthOf, type LocalDate } from '@tam/core/time/dates';
import { monthInWords } from '@tam/core/time/words';
import type { Scope, Tx } from '../platform/context';
import { onlyRow, statement } from '../platform/database/statement';

const selectLock = statement(({ companyId }: { companyId: string }, db) =>
  db.selectFrom('companies').select('lockedThrough').where('id', '=', companyId),
);

/** The last date whose figures may not change. Locking is company-wide, so it holds for the transaction. */
export async function lockedThrough({ db, companyId }: Scope): Promise<LocalDate | null> {
  return (await onlyRow(db, selectLock({ companyId }))).lockedThrough;
}

export const isMonthLocked = async (scope: Scope, date: LocalDate): Promise<boolean> =>
  isLockedOn({ lockedThrough: await lockedThrough(scope) }, date);

/** Refuses a change whose earliest date lies in a locked month. */
export async function assertMonthOpen(tx: Tx, date: LocalDate): Promise<void> {
  if (await isMonthLocked(tx, date)) {
    throw refused(
      'month_locked',
      `${monthInWords(monthOf(date))} is locked for payroll. An admin can reopen it.`,
    );
  }
}

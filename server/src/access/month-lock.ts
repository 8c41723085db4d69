import { refused } from '@tam/core/contract/problem';
import { monthOf, type LocalDate } from '@tam/core/time/dates';
import { monthInWords } from '@tam/core/time/words';
import type { Scope, Tx } from '../platform/context';

/** The last date whose figures may not change. Locking is company-wide, so it holds for the transaction. */
export async function lockedThrough({ db, companyId }: Scope): Promise<LocalDate | null> {
  const company = await db
    .selectFrom('companies')
    .select('lockedThrough')
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  return company.lockedThrough;
}

/** Refuses a change whose earliest date lies in a locked month. */
export async function assertMonthOpen(tx: Tx, date: LocalDate): Promise<void> {
  const last = await lockedThrough(tx);
  if (last && date <= last) {
    throw refused(
      'month_locked',
      `${monthInWords(monthOf(date))} is locked for payroll. An admin can reopen it.`,
    );
  }
}

import type { ReportQuery } from '@tam/core/reports/contract';
import { monthRange } from '@tam/core/time/dates';
import { sql, type RawBuilder } from 'kysely';
import { seenBy, visibleMemberId } from '../../access/review';
import type { Read } from '../../platform/context';

/**
 * A table `people`: the members whom a report covers, each with the month's attendance sums.
 * That is everyone with a day in it and, until it is over, everyone who will have one.
 */
export async function reportedPeople(
  read: Read,
  { month, memberId }: ReportQuery,
): Promise<RawBuilder<unknown>> {
  const { actor, companyId, today } = read;
  const { from, to } = monthRange(month);
  const covered = memberId
    ? sql`members.id = ${await visibleMemberId(read, memberId)}`
    : sql`${seenBy(actor, 'members.id')} and (sums.month is not null or (
        ${today <= to} and active and "startDate" <= ${to} and ("endDate" is null or "endDate" >= ${from})
      ))`;
  return sql`(
    select members.id as "memberId", name,
      coalesce("daysPresent", 0) as "daysPresent", coalesce("daysLate", 0) as "daysLate",
      coalesce("daysAbsent", 0) as "daysAbsent", coalesce("leaveDays", 0) as "leaveDays",
      coalesce("workedMin", 0) as "workedMin"
    from members left join attendance_months as sums
      on sums."companyId" = ${companyId} and sums.month = ${from} and sums."memberId" = members.id
    where members."companyId" = ${companyId} and ${covered}
  ) as people`;
}

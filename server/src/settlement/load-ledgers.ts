import { withNeighbours, type Clocking } from '@tam/core/attendance/check-in-dates';
import type { ReviewCause } from '@tam/core/attendance/entities';
import type { DisciplineRecord } from '@tam/core/rewards/entities';
import type { Schedule } from '@tam/core/schedule/schedule';
import type { DayFacts } from '@tam/core/settlement/facts';
import type { Badge, TalliedDay } from '@tam/core/settlement/tally';
import type { DateRange, LocalDate } from '@tam/core/time/dates';
import type { Instant } from '@tam/core/time/instants';
import { sql, type RawBuilder } from 'kysely';
import type { Scope } from '../platform/context';
import { inCompany, instantText, listOf } from '../platform/database/sql';
import { statement } from '../platform/database/statement';
import { loadSchedules } from './load-schedules';

type OnDates<Fact> = (NonNullable<Fact> & { date: LocalDate })[];

export interface LateFlag {
  id: string;
  late: boolean;
}
export type StoredRecord = Omit<DisciplineRecord, 'memberId' | 'dispute'>;
export type StoredBadge = Badge & { id: string; at: Instant };

/** The columns of a member that settlement keeps. */
export interface Progress {
  points: number;
  currentStreak: number;
  bestStreak: number;
  openFrom: LocalDate;
  settleAt: Instant | null;
}

/** One member's facts for some dates, and what was last derived from them. */
export interface Ledger {
  memberId: string;
  schedule: Schedule;
  lockedThrough: LocalDate | null;
  checkIns: Clocking[];
  corrections: OnDates<DayFacts['correction']>;
  confirmations: OnDates<{ causes: ReviewCause[] }>;
  plans: OnDates<DayFacts['plan'] & LateFlag>;
  reports: OnDates<DayFacts['report'] & LateFlag>;
  excuses: OnDates<DayFacts['excused']>;
  progress: Progress;
  /** The rewards plus the records that stand. */
  points: number;
  /** Earliest first, starting with the last one before the dates. */
  days: TalliedDay[];
  records: StoredRecord[];
  badges: StoredBadge[];
}

const instant = (column: string): RawBuilder<unknown> =>
  sql`${instantText(sql.ref(column))} as ${sql.ref(column)}`;

const COUNTED_POINTS = sql`
  (select coalesce(sum(points), 0) from rewards where "memberId" = members.id) +
  (select coalesce(sum(points), 0) from discipline_records where "memberId" = members.id and "voidedAt" is null)`;

const IN_PASS = sql`"memberId" = members.id and date between pass.first and pass.last`;

const LEDGER = sql`
  members.id as "memberId",
  (select "lockedThrough" from companies where id = members."companyId"),
  ${listOf(sql`
    select type, status, ${instant('at')} from check_ins
    where "memberId" = members.id and at >= pass.before and at < pass.after + 1 order by seq`)} as "checkIns",
  ${listOf(sql`
    select date, periods, ${instant('createdAt')} from corrections
    where ${IN_PASS} and status = 'approved' order by seq`)} as corrections,
  ${listOf(sql`select date, causes from day_confirmations where ${IN_PASS}`)} as confirmations,
  ${listOf(sql`
    select id, date, late, "taskIds", "excusedTaskIds", ${instant('submittedAt')} from daily_plans where ${IN_PASS}`)} as plans,
  ${listOf(sql`select id, date, late, items, ${instant('submittedAt')} from daily_reports where ${IN_PASS}`)} as reports,
  ${listOf(sql`select date, reason from excused_days where ${IN_PASS}`)} as excuses,
  (select to_json(progress) from (
    select points, "currentStreak", "bestStreak", "openFrom", ${instant('settleAt')}
  ) as progress) as progress,
  ${listOf(sql`
    select date, status, ${instant('firstIn')}, ${instant('lastOut')}, periods, "workedMin", "lateMin", "paidMin",
      "overtimeMin", "holidayMin", "leaveDays", "annualLeaveDays", "sickLeaveDays", "unpaidLeaveDays",
      "needsReview", "reviewCauses", corrected, streak, "bestStreak", "weekPaidMin"
    from attendance_days
    where "memberId" = members.id and date <= pass.last and date >= coalesce(
      (select max(date) from attendance_days where "memberId" = members.id and date < pass.first), pass.first
    ) order by date`)} as days,
  ${listOf(sql`
    select id, date, kind, points, evidence, ${instant('at')}, ${instant('voidedAt')}, "voidedBy", "voidReason"
    from discipline_records where ${IN_PASS}`)} as records,
  ${listOf(sql`
    select id, date, "streakLength", points, ${instant('at')} from rewards
    where ${IN_PASS} and kind = 'streak_badge' order by date`)} as badges`;

export interface Pass extends DateRange {
  /** It reaches past today, so whatever is stored for any later date is loaded too. */
  isLast: boolean;
  /** Sums the points again, as is needed after a void or a bonus. Otherwise the stored total is trusted. */
  recount: boolean;
}

/** `first` and `last` bound the pass, and the range holds its neighbours too. */
interface Wanted extends DateRange, Pick<Pass, 'recount'> {
  companyId: string;
  memberIds: readonly string[];
  first: LocalDate;
  last: LocalDate;
}

const selectLedgers = statement(
  ({ companyId, memberIds, first, last, from, to, recount }: Wanted) => sql<Omit<Ledger, 'schedule'>>`
    with pass (first, last, before, after) as materialized (
      select ${first}::date, ${last}::date, ${from}::date, ${to}::date
    )
    select ${LEDGER}, case when ${recount} then ${COUNTED_POINTS} else points end as points
    from pass, members where id = any(${memberIds}) and ${inCompany(companyId)}
  `,
);

/** One round trip, however many members there are. */
export async function loadLedgers(scope: Scope, memberIds: readonly string[], pass: Pass): Promise<Ledger[]> {
  const around = withNeighbours(pass);
  const [schedules, { rows }] = await Promise.all([
    loadSchedules(scope, memberIds, around),
    scope.db.executeQuery(
      selectLedgers({
        ...around,
        companyId: scope.companyId,
        memberIds,
        first: pass.from,
        last: pass.isLast ? 'infinity' : pass.to,
        recount: pass.recount,
      }),
    ),
  ]);
  return rows.flatMap((row) => {
    const schedule = schedules.get(row.memberId);
    return schedule ? [{ ...row, schedule }] : [];
  });
}

import type { InputOf } from '@tam/core/contract/route';
import type { dailyRoutes } from '@tam/core/daily/contract';
import type { RoutineDay } from '@tam/core/daily/entities';
import { scheduledDay } from '@tam/core/schedule/scheduled-day';
import { isClosed, isOwed, streakOutcome } from '@tam/core/settlement/routine';
import { datesIn, monthRange } from '@tam/core/time/dates';
import { sql, type SqlBool } from 'kysely';
import { visibleMemberId } from '../../access/review';
import type { Read } from '../../platform/context';
import { loadSchedule } from '../../settlement/load-schedules';
import { plansOf, reportsOf } from './store';

export async function listRoutineDays(
  read: Read,
  input: InputOf<typeof dailyRoutes.listRoutineDays>,
): Promise<{ items: RoutineDay[] }> {
  const { db, now, today } = read;
  const memberId = await visibleMemberId(read, input.memberId);
  const month = monthRange(input.month);
  const inMonth = sql<SqlBool>`date between ${month.from} and ${month.to}`;
  const [schedule, plans, reports, excusedDays] = await Promise.all([
    loadSchedule(read, memberId, month),
    plansOf(read, memberId).where(inMonth).execute(),
    reportsOf(read, memberId).where(inMonth).execute(),
    db.selectFrom('excused_days').selectAll().where('memberId', '=', memberId).where(inMonth).execute(),
  ]);

  const days = datesIn(month).flatMap((date): RoutineDay[] => {
    const ofDate = (row: { date: string }): boolean => row.date === date;
    const [plan, report, excused] = [plans.find(ofDate), reports.find(ofDate), excusedDays.find(ofDate)];
    const day = scheduledDay(schedule, date);
    const facts = { schedule, day, now, plan, report, excused };
    if (!plan && !excused && (date > today || !isOwed(facts, 'plan'))) return [];
    const judged = streakOutcome(facts);
    const outcome = judged === 'skipped' && !isClosed(facts) ? 'open' : judged;
    const { closesAt } = day;
    return [
      { date, outcome, closesAt, plan: plan ?? null, report: report ?? null, excused: excused ?? null },
    ];
  });
  return { items: days.reverse() };
}

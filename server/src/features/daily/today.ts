import type { DailyToday } from '@tam/core/daily/today';
import { sql, type AliasedRawBuilder } from 'kysely';
import { instantText, listOf } from '../../platform/database/sql';
import type { TodayValues } from '../today/values';
import { PLANNED_TASKS } from './store';

type Fragment = { [Name in keyof DailyToday]: AliasedRawBuilder<DailyToday[Name], Name> }[keyof DailyToday];

const SUBMISSION = sql`id, "memberId", date, late, ${instantText(sql`"submittedAt"`)} as "submittedAt"`;

export function dailyToday({ memberId, today }: TodayValues): Fragment[] {
  const recent = sql`"memberId" = ${memberId} and date >= ${today}::date - 1`;
  return [
    listOf<DailyToday['plans'][number]>(sql`
      select ${SUBMISSION}, "taskIds", "excusedTaskIds", ${PLANNED_TASKS} as tasks
      from daily_plans where ${recent}`).as('plans'),
    listOf<DailyToday['reports'][number]>(sql`
      select ${SUBMISSION}, items, "afterClose" from daily_reports where ${recent}`).as('reports'),
    listOf<DailyToday['excusedDays'][number]>(sql`
      select date, reason from excused_days where ${recent}`).as('excusedDays'),
    sql<number>`(select "currentStreak" from members where id = ${memberId})`.as('streak'),
    sql<DailyToday['newBadge']>`(
      select json_build_object('id', id, 'streakLength', "streakLength", 'points', points)
      from rewards where ${recent} and kind = 'streak_badge' order by date desc limit 1)`.as('newBadge'),
  ];
}

import type { RecentCheckIn, RecentCorrection } from '@tam/core/check-ins/today';
import { sql, type AliasedRawBuilder } from 'kysely';
import { instantText, listOf } from '../../platform/database/sql';
import type { TodayValues } from '../today/values';

/** Reaches back to the start of any shift that can still be open or current. */
const RECENT = sql`interval '36 hours'`;

export const checkInsToday = ({
  memberId,
  now,
  today,
}: TodayValues): [
  AliasedRawBuilder<RecentCheckIn[], 'checkIns'>,
  AliasedRawBuilder<RecentCorrection[], 'corrections'>,
] => [
  listOf<RecentCheckIn>(sql`
    select id, type, ${instantText(sql`at`)} as at, status, reasons from (
      select * from check_ins
      where "memberId" = ${memberId} and at >= ${now}::timestamptz - ${RECENT} order by at desc, seq desc limit 50
    ) as recent order by recent.at, seq`).as('checkIns'),
  listOf<RecentCorrection>(sql`
    select date, periods, ${instantText(sql`"createdAt"`)} as "createdAt" from corrections
    where "memberId" = ${memberId} and date >= ${today} - 1 and status = 'approved' order by seq`).as(
    'corrections',
  ),
];

import type { RecentCheckIn } from '@tam/core/check-ins/today';
import { sql, type AliasedRawBuilder } from 'kysely';
import { instantText, listOf } from '../../platform/database/sql';
import type { TodayValues } from '../today/values';

/** Reaches back to the start of any shift that can still be open or current. */
const RECENT = sql`interval '36 hours'`;

export const checkInsToday = ({
  memberId,
  now,
}: TodayValues): AliasedRawBuilder<RecentCheckIn[], 'checkIns'>[] => [
  listOf<RecentCheckIn>(sql`
    select id, type, ${instantText(sql`at`)} as at, status, reasons from (
      select * from check_ins
      where "memberId" = ${memberId} and at >= ${now}::timestamptz - ${RECENT} order by at desc, seq desc limit 50
    ) as recent order by recent.at, seq`).as('checkIns'),
];

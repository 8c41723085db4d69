import type { RecentCheckIn } from '@tam/core/check-ins/today';
import { addMinutes } from '@tam/core/time/instants';
import { sql, type AliasedRawBuilder } from 'kysely';
import type { Read } from '../../platform/context';
import { instantText, listOf } from '../../platform/database/sql';

/** Reaches back to the start of any shift that can still be open or current. */
const RECENT_MIN = 36 * 60;

export const checkInsToday = ({ actor, now }: Read): AliasedRawBuilder<RecentCheckIn[], 'checkIns'>[] => [
  listOf<RecentCheckIn>(sql`
    select id, type, ${instantText(sql`at`)} as at, status, reasons from (
      select * from check_ins
      where "memberId" = ${actor.id} and at >= ${addMinutes(now, -RECENT_MIN)} order by at desc, seq desc limit 50
    ) as recent order by recent.at, seq`).as('checkIns'),
];

import { MOST_UNREAD_COUNTED } from '@tam/core/notifications/today';
import { sql, type AliasedRawBuilder } from 'kysely';
import type { TodayValues } from '../today/values';

export const notificationsToday = ({ memberId }: TodayValues): AliasedRawBuilder<number, 'unread'>[] => [
  sql<number>`(select count(*) from (
    select from notifications where "memberId" = ${memberId} and not read limit ${sql.lit(MOST_UNREAD_COUNTED)}
  ) as unread)`.as('unread'),
];

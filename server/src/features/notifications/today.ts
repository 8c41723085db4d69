import { MOST_UNREAD_COUNTED } from '@tam/core/notifications/today';
import { sql, type AliasedRawBuilder } from 'kysely';
import type { Read } from '../../platform/context';

export const notificationsToday = ({ actor }: Read): AliasedRawBuilder<number, 'unread'>[] => [
  sql<number>`(select count(*) from (
    select from notifications where "memberId" = ${actor.id} and not read limit ${sql.lit(MOST_UNREAD_COUNTED)}
  ) as unread)`.as('unread'),
];

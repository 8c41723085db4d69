import type { Site } from '@tam/core/check-ins/distance';
import type { CheckInPolicy } from '@tam/core/check-ins/verdict';
import {
  PHONE_HABIT_DAYS,
  SHARED_DEVICE_HOURS,
  type Attempt,
  type Precedents,
} from '@tam/core/check-ins/warnings';
import type { LocalDate } from '@tam/core/time/dates';
import { sql } from 'kysely';
import type { Read } from '../../platform/context';
import { instantText, listOf } from '../../platform/database/sql';
import { onlyRow, statement } from '../../platform/database/statement';

export interface Circumstances extends Precedents, CheckInPolicy {
  lockedThrough: LocalDate | null;
  workplaces: Site[];
}

type Sought = Pick<Attempt, 'at' | 'deviceId'> & { companyId: string; memberId: string; photoHash: string };

const SHARING = sql`make_interval(hours => ${sql.lit(SHARED_DEVICE_HOURS)})`;
const HABIT = sql`make_interval(days => ${sql.lit(PHONE_HABIT_DAYS)})`;

const selectCircumstances = statement(({ companyId, memberId, at, deviceId, photoHash }: Sought, db) => {
  const inCompany = sql`from check_ins where "companyId" = companies.id`;
  const own = sql`from check_ins where "memberId" = ${memberId}`;
  // A colleague's check-in that has not committed yet cannot be read, but it holds this lock.
  const photoInFlight = sql`not pg_try_advisory_xact_lock(hashtextextended(companies.id::text || ${photoHash}, 2))`;
  return db
    .selectFrom('companies')
    .where('id', '=', companyId)
    .select([
      'warningsFlag',
      'browserCheckIns',
      'lockedThrough',
      listOf<Site>(sql`
        select id, name, lat, lng, "radiusM" from workplaces
        where "companyId" = companies.id and "archivedAt" is null order by seq`).as('workplaces'),
      sql<boolean>`${photoInFlight} or exists (select ${inCompany} and "photoHash" = ${photoHash})`.as(
        'photoSeen',
      ),
      sql<boolean>`exists (
        select ${inCompany} and "deviceId" = ${deviceId} and "memberId" <> ${memberId}
        and at between ${at}::timestamptz - ${SHARING} and ${at}::timestamptz + ${SHARING})`.as(
        'deviceShared',
      ),
      sql<boolean>`exists (select ${own} and "deviceId" = ${deviceId})`.as('deviceKnown'),
      sql<boolean>`exists (select ${own})`.as('hasCheckedIn'),
      sql<boolean>`exists (
        select ${own} and client = 'phone' and at >= ${at}::timestamptz - ${HABIT})`.as('usesPhone'),
      sql<Precedents['previous']>`(
        select json_build_object('lat', lat, 'lng', lng, 'at', ${instantText(sql`at`)})
        ${own} and at <= ${at} order by at desc, seq desc limit 1)`.as('previous'),
    ]);
});

/** All that a new check-in is judged against, in one query. */
export const loadCircumstances = (
  { db, companyId, actor }: Read,
  { at, deviceId }: Attempt,
  photoHash: string,
): Promise<Circumstances> =>
  onlyRow(db, selectCircumstances({ companyId, memberId: actor.id, at, deviceId, photoHash }));

import type { Site } from '@tam/core/check-ins/distance';
import type { CheckInPolicy } from '@tam/core/check-ins/verdict';
import {
  PHONE_HABIT_DAYS,
  SHARED_DEVICE_HOURS,
  type Attempt,
  type Precedents,
} from '@tam/core/check-ins/warnings';
import type { LocalDate } from '@tam/core/time/dates';
import { addMinutes, DAY_MIN } from '@tam/core/time/instants';
import { sql } from 'kysely';
import type { Read } from '../../platform/context';
import { instantText, listOf } from '../../platform/database/sql';

export interface Circumstances extends Precedents, CheckInPolicy {
  lockedThrough: LocalDate | null;
  workplaces: Site[];
}

/** All that a new check-in is judged against, in one query. */
export function loadCircumstances(
  { db, companyId, actor }: Read,
  { at, deviceId }: Attempt,
  photoHash: string,
): Promise<Circumstances> {
  const inCompany = sql`from check_ins where "companyId" = companies.id`;
  const own = sql`from check_ins where "memberId" = ${actor.id}`;
  const sharingMin = SHARED_DEVICE_HOURS * 60;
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
      sql<boolean>`exists (select ${inCompany} and "photoHash" = ${photoHash})`.as('photoSeen'),
      sql<boolean>`exists (
        select ${inCompany} and "deviceId" = ${deviceId} and "memberId" <> ${actor.id}
        and at between ${addMinutes(at, -sharingMin)} and ${addMinutes(at, sharingMin)})`.as('deviceShared'),
      sql<boolean>`exists (select ${own} and "deviceId" = ${deviceId})`.as('deviceKnown'),
      sql<boolean>`exists (select ${own})`.as('hasCheckedIn'),
      sql<boolean>`exists (
        select ${own} and client = 'phone' and at >= ${addMinutes(at, -PHONE_HABIT_DAYS * DAY_MIN)})`.as(
        'usesPhone',
      ),
      sql<Precedents['previous']>`(
        select json_build_object('lat', lat, 'lng', lng, 'at', ${instantText(sql`at`)})
        ${own} and at <= ${at} order by at desc, seq desc limit 1)`.as('previous'),
    ])
    .executeTakeFirstOrThrow();
}

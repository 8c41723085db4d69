import { notFound } from '@tam/core/contract/problem';
import type { Schedule } from '@tam/core/schedule/schedule';
import type { DateRange } from '@tam/core/time/dates';
import { sql, type RawBuilder } from 'kysely';
import type { Scope } from '../platform/context';
import { inCompany, instantText, listOf } from '../platform/database/sql';
import { statement } from '../platform/database/statement';

type CompanyPart = Pick<Schedule, 'rules' | 'shifts' | 'holidays' | 'firstWorkplaceAt'>;
type MemberPart = Omit<Schedule, keyof CompanyPart> & { id: string };

/** Sent as a value, so that the plan cannot take the index of the whole company's approved leave. */
const APPROVED = 'approved';

type Wanted = DateRange & { companyId: string; ids: readonly string[] };

const companyPart = ({ from, to }: Wanted): RawBuilder<CompanyPart> => sql`
    ${listOf(sql`select "validFrom", rules from rule_versions where "companyId" = companies.id order by 1`)} as rules,
    ${listOf(sql`
      select id, ${listOf(sql`
        select "validFrom", terms from shift_versions
        where "companyId" = companies.id and "shiftId" = shifts.id order by 1`)} as versions
      from shifts where "companyId" = companies.id order by seq`)} as shifts,
    ${listOf(sql`
      select date, name from holidays where "companyId" = companies.id and date between ${from} and ${to}`)} as holidays,
    (select ${instantText(sql`min("createdAt")`)} from workplaces where "companyId" = companies.id) as "firstWorkplaceAt"`;

const memberParts = ({ companyId, ids, from, to }: Wanted): RawBuilder<MemberPart> => sql`
  select id, ${instantText(sql`"joinedAt"`)} as "joinedAt", "startDate", "endDate",
    ${listOf(sql`
      select ${instantText(sql`"leftAt"`)} as "leftAt", ${instantText(sql`"backAt"`)} as "backAt"
      from away_spells where "memberId" = members.id order by seq`)} as away,
    ${listOf(sql`
      select "validFrom", "clocksIn", "plansDaily" from duty_versions where "memberId" = members.id order by 1`)} as duties,
    ${listOf(sql`
      select "shiftId", "from", "to" from shift_assignments
      where "memberId" = members.id and "from" <= ${to} and ("to" is null or "to" >= ${from}) order by seq`)} as assignments,
    ${listOf(sql`
      select date, "shiftId" from day_overrides
      where "memberId" = members.id and date between ${from} and ${to}`)} as overrides,
    ${listOf(sql`
      select type, start, "end", "halfStart", "halfEnd" from leave_requests
      where "memberId" = members.id and status = ${APPROVED} and start <= ${to} and "end" >= ${from}`)} as leave
  from members where id = any(${ids}) and ${inCompany(companyId)}`;

const selectSchedules = statement(
  (wanted: Wanted) => sql<CompanyPart & { members: MemberPart[] }>`
    select ${companyPart(wanted)}, ${listOf(memberParts(wanted))} as members from companies where id = ${wanted.companyId}
  `,
);

/** Each member's schedule, good for the dates in `range`. One query, however many members there are. */
export async function loadSchedules(
  { db, companyId }: Scope,
  memberIds: readonly string[],
  range: DateRange,
): Promise<Map<string, Schedule>> {
  const wanted = { companyId, ids: memberIds, from: range.from, to: range.to };
  const [found] = (await db.executeQuery(selectSchedules(wanted))).rows;
  if (!found) throw notFound('company');
  const { members, ...company } = found;
  return new Map(members.map(({ id, ...member }) => [id, { ...member, ...company }]));
}

export async function loadSchedule(scope: Scope, memberId: string, range: DateRange): Promise<Schedule> {
  const schedule = (await loadSchedules(scope, [memberId], range)).get(memberId);
  if (!schedule) throw notFound('member');
  return schedule;
}

/** These members in the same order, each with their schedule. */
export async function withSchedules<Member extends { id: string }>(
  scope: Scope,
  members: readonly Member[],
  range: DateRange,
): Promise<(Member & { schedule: Schedule })[]> {
  const ids = members.map(({ id }) => id);
  const schedules = await loadSchedules(scope, ids, range);
  return members.flatMap((member) => {
    const schedule = schedules.get(member.id);
    return schedule ? [{ ...member, schedule }] : [];
  });
}

/** The company's newest rules, which may not hold yet. */
export const latestRules = ({ db, companyId }: Scope): Promise<Schedule['rules'][number]> =>
  db
    .selectFrom('rule_versions')
    .select(['validFrom', 'rules'])
    .where('companyId', '=', companyId)
    .orderBy('validFrom', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();

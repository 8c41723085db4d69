import { sql, type RawBuilder } from 'kysely';
import type { Tx } from '../platform/context';
import type { Tables } from '../platform/database/tables';
import type { Difference } from './difference';

type Table = keyof Tables;
/** None where there are no rows to write. */
type Statements = RawBuilder<unknown>[];

const given = (table: Table, rows: object[]): RawBuilder<unknown> =>
  sql`json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)}) as given`;

/** The names are this folder's own, never a caller's. */
const columns = (names: string[], prefix = ''): RawBuilder<unknown> =>
  sql.raw(names.map((name) => `${prefix}"${name}"`).join(', '));

function upsert(table: Table, key: string[], rows: object[]): Statements {
  if (!rows[0]) return [];
  const names = Object.keys(rows[0]).sort();
  return [
    sql`insert into ${sql.table(table)} (${columns(names)}) select ${columns(names)} from ${given(table, rows)}
      on conflict (${columns(key)}) do update set (${columns(names)}) = (${columns(names, 'excluded.')})`,
  ];
}

function remove(table: Table, key: string[], rows: object[]): Statements {
  if (!rows[0]) return [];
  return [
    sql`delete from ${sql.table(table)} where (${columns(key)}) in (select ${columns(key)} from ${given(table, rows)})`,
  ];
}

function update(table: Table, rows: { id: string }[]): Statements {
  if (!rows[0]) return [];
  const names = Object.keys(rows[0]).sort();
  return [
    sql`update ${sql.table(table)} as stored set (${columns(names)}) = (${columns(names, 'given.')})
      from ${given(table, rows)} where stored.id = given.id and stored.id = any(${rows.map((row) => row.id)})`,
  ];
}

/** Writes the differences in one round trip, with a statement only for each table that changes. */
export async function saveDifferences({ db, companyId }: Tx, differences: Difference[]): Promise<void> {
  function write(
    table: Table,
    part: 'days' | 'records' | 'badges',
    key: string[],
    fixed?: object,
  ): Statements {
    const rows = (which: 'saved' | 'removed'): object[] =>
      differences.flatMap((each) =>
        each[part][which].map((row) => ({ ...row, ...fixed, companyId, memberId: each.memberId })),
      );
    return [...remove(table, key, rows('removed')), ...upsert(table, key, rows('saved'))];
  }
  const plans = differences.flatMap((each) => each.plans);
  const reports = differences.flatMap((each) => each.reports);
  const members = differences.flatMap(({ memberId, progress }) =>
    progress ? [{ id: memberId, ...progress }] : [],
  );
  const statements = [
    ...write('attendance_days', 'days', ['memberId', 'date']),
    ...write('discipline_records', 'records', ['id']),
    ...write('rewards', 'badges', ['id'], { kind: 'streak_badge' }),
    ...update('daily_plans', plans),
    ...update('daily_reports', reports),
    ...update('members', members),
  ];
  await Promise.all(statements.map((statement) => statement.execute(db)));
}

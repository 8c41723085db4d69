import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Tx } from '../platform/context';
import { variant } from '../platform/database/statement';
import type { Tables } from '../platform/database/tables';
import type { Difference } from './difference';

type Table = keyof Tables;
/** None where there are no rows to write. */
type Statements = CompiledQuery[];

/** The names are this folder's own, never a caller's. */
const columns = (names: string[], prefix = ''): RawBuilder<unknown> =>
  sql.raw(names.map((name) => `${prefix}"${name}"`).join(', '));

/** `build` gets the rows as a table `given`, the names of their columns, and their ids. */
function writing(
  verb: string,
  table: Table,
  rows: object[],
  build: (given: RawBuilder<unknown>, names: string[], ids: unknown[]) => RawBuilder<unknown>,
): Statements {
  if (!rows[0]) return [];
  const names = Object.keys(rows[0]).sort();
  const write = variant(
    `${verb} ${table} ${names.join()}`,
    ({ json, ids }: { json: string; ids: unknown[] }) =>
      build(sql`json_populate_recordset(null::${sql.table(table)}, ${json}) as given`, names, ids),
  );
  return [write({ json: JSON.stringify(rows), ids: rows.map((row) => 'id' in row && row.id) })];
}

const upsert = (table: Table, key: string[], rows: object[]): Statements =>
  writing(
    'upsert',
    table,
    rows,
    (given, names) => sql`
      insert into ${sql.table(table)} (${columns(names)}) select ${columns(names)} from ${given}
      on conflict (${columns(key)}) do update set (${columns(names)}) = (${columns(names, 'excluded.')})`,
  );

const remove = (table: Table, key: string[], rows: object[]): Statements =>
  writing(
    'delete',
    table,
    rows,
    (given) => sql`
      delete from ${sql.table(table)} where (${columns(key)}) in (select ${columns(key)} from ${given})`,
  );

const update = (table: Table, rows: { id: string }[]): Statements =>
  writing(
    'update',
    table,
    rows,
    (given, names, ids) => sql`
      update ${sql.table(table)} as stored set (${columns(names)}) = (${columns(names, 'given.')})
      from ${given} where stored.id = given.id and stored.id = any(${ids})`,
  );

/** Writes the differences without waiting, with a statement only for each table that changes. */
export function saveDifferences({ companyId, send }: Tx, differences: Difference[]): void {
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
  statements.forEach(send);
}

import { sql, type CompiledQuery, type Insertable } from 'kysely';
import type { Db } from './connect';
import { offline } from './driver';
import type { Tables } from './tables';

interface Query<Row> {
  compile(db: Db): CompiledQuery<Row>;
}

/**
 * A query whose text is built once, for the paths where Kysely's building and compiling would show.
 * `build` is given symbols that stand for the values. It can place them in the query, and do nothing else with them.
 */
export function statement<Values extends object, Row>(
  build: (values: Values, db: Db) => Query<Row>,
): (values: Values) => CompiledQuery<Row> {
  const symbols = new Proxy({} as Values, { get: (_, name) => Symbol(String(name)) });
  const { sql: text, query, queryId, parameters } = build(symbols, offline).compile(offline);
  const readers = parameters.map((parameter) => {
    if (typeof parameter !== 'symbol') return () => parameter;
    const name = parameter.description as keyof Values;
    return (values: Values) => values[name];
  });
  return (values) => ({ sql: text, query, queryId, parameters: readers.map((read) => read(values)) });
}

/** Runs a statement that is sure to give a row. */
export async function onlyRow<Row>(db: Db, query: CompiledQuery<Row>): Promise<Row> {
  const [row] = (await db.executeQuery(query)).rows;
  if (!row) throw new Error(`No row came of: ${query.sql}`);
  return row;
}

const variants = new Map<string, (values: never) => CompiledQuery>();

/** A statement that comes in a few forms, each built when it is first needed. `form` tells them all apart. */
export function variant<Values extends object, Row>(
  form: string,
  build: (values: Values, db: Db) => Query<Row>,
): (values: Values) => CompiledQuery<Row> {
  if (!variants.has(form)) variants.set(form, statement(build));
  return variants.get(form) as (values: Values) => CompiledQuery<Row>;
}

/** The insert of one row, built once for each set of columns. */
export function insertOf<Table extends keyof Tables>(
  table: Table,
  row: Insertable<Tables[Table]>,
): CompiledQuery {
  const names = Object.keys(row);
  const insert = variant(
    `insert ${table} ${names.join()}`,
    (values: Record<string, unknown>) => sql`
      insert into ${sql.table(table)} (${sql.join(names.map((name) => sql.ref(name)))})
      values (${sql.join(names.map((name) => values[name]))})
    `,
  );
  return insert(row);
}

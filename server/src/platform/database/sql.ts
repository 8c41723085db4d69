import { sql, type ColumnType, type RawBuilder, type SqlBool } from 'kysely';

/** A jsonb column: read as `Value`, written as `JSON.stringify(value)`. */
export type Json<Value> = ColumnType<Value, string, string>;

/** For `.where(column, '=', anyOf(values))`. Unlike `in`, it is one prepared statement for any length, none too. */
export const anyOf = <Value>(values: readonly Value[]): RawBuilder<Value> => sql`any(${values})`;

/**
 * Keeps a look-up by id to one company. No index serves this spelling. With `=`, a plan that was made while the
 * table was small may go by the company, and then reads all of its rows for as long as the plan is kept.
 */
export const inCompany = (companyId: string): RawBuilder<SqlBool> =>
  sql`"companyId" is not distinct from ${companyId}`;

/** An instant inside JSON that PostgreSQL builds, which would otherwise spell it differently. */
export const instantText = (value: RawBuilder<unknown>): RawBuilder<string> =>
  sql`to_char(${value}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** The rows of a subquery as a JSON array, so that one round trip can bring several lists. */
export const listOf = <Row = unknown>(rows: RawBuilder<unknown>): RawBuilder<Row[]> =>
  sql`(select coalesce(json_agg(item), '[]') from (${rows}) as item)`;

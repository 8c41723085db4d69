import type { Page } from '@tam/core/contract/output';
import { badInput, type Problem } from '@tam/core/contract/problem';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool, type StringReference } from 'kysely';
import pg from 'pg';

const badCursor = (): Problem => badInput('cursor', 'Use the nextCursor of an earlier page of this list.');

/**
 * Runs a query for one page. `by` names values that are never null and that together tell rows apart.
 * The cursor holds those of the last row, so rows that come or go meanwhile shift nothing.
 */
export async function paged<Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
  { cursor, limit }: { cursor?: string; limit: number },
  by: (StringReference<Schema, From> | Expression<unknown>)[],
  direction: 'asc' | 'desc' = 'asc',
): Promise<Page<Row>> {
  const keys = by.map((key) => (typeof key === 'string' ? sql.ref(key) : key));
  let page = query.limit(limit + 1);
  for (const key of keys) page = page.orderBy(key, direction);
  if (cursor) {
    const after = cursor.split('.').map((part) => Buffer.from(part, 'base64url').toString());
    if (after.length !== keys.length) throw badCursor();
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    page = page.where(sql<SqlBool>`(${sql.join(keys)}) ${beyond} (${sql.join(after)})`);
  }
  const rows = (await page
    .select(sql`array[${sql.join(keys.map((key) => sql`(${key})::text`))}]`.as('pageKeys'))
    .execute()
    .catch((error: unknown) => {
      const isDataError = error instanceof pg.DatabaseError && error.code?.startsWith('22');
      throw cursor && isDataError ? badCursor() : error;
    })) as (Row & { pageKeys: string[] })[];
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const nextCursor = last?.pageKeys.map((key) => Buffer.from(key).toString('base64url')).join('.') ?? null;
  return { items: rows.slice(0, limit), nextCursor };
}

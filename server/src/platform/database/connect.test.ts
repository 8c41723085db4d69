import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { useServer } from '../../../../test/api/use-server';
import { statement } from './statement';

const server = useServer();
beforeAll(() => sql`create table numbers (n integer primary key)`.execute(server.db));

const insert = statement(({ n }: { n: number }) => sql`insert into numbers values (${n})`);
const find = (n: number) => sql`select from numbers where n = ${n}`;
const isStored = async (n: number) => (await find(n).execute(server.db)).rows.length > 0;

test('a statement that is sent without waiting runs in its turn, and is committed', async () => {
  const { rows } = await server.runtime.transaction((db, send) => {
    send(insert({ n: 1 }));
    return find(1).execute(db);
  });

  expect(rows).toHaveLength(1);
  expect(await isStored(1)).toBe(true);
});

test.each([
  ['a read', (db) => find(2).execute(db)],
  ['the commit', async () => undefined],
  ['another failure', () => Promise.reject(new Error('Refused'))],
])('its failure undoes the transaction, and is the error given when %s follows', async (_, next) => {
  const attempt = server.runtime.transaction((db, send) => {
    send(insert({ n: 2 }));
    send(insert({ n: 2 }));
    return next(db);
  });

  await expect(attempt).rejects.toMatchObject({ constraint: 'numbers_pkey' });
  expect(await isStored(2)).toBe(false);
});

test('it is rolled back even when the work fails before it has left', async () => {
  const attempt = server.runtime.transaction((_, send) => {
    send(insert({ n: 3 }));
    throw new Error('Refused');
  });

  await expect(attempt).rejects.toThrow('Refused');
  expect(await isStored(3)).toBe(false);
});

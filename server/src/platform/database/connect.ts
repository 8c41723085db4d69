import type { Kysely } from 'kysely';
import pg from 'pg';
import { kyselyOver } from './driver';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

export interface Database {
  db: Db;
  /** Queries started together inside it, as with `Promise.all`, run in that order and share a round trip. */
  transaction<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
}

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, (text) => text);
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(TIMESTAMPTZ, (text) => new Date(text).toISOString());

/** A pool that outlives its connections: a broken one fails its own queries and is replaced. */
export function createPool(config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({ connectionTimeoutMillis: 8000, keepAlive: true, ...config });
  const reportedByQueries = (): void => undefined;
  pool.on('error', reportedByQueries);
  pool.on('connect', (client) => client.on('error', reportedByQueries));
  return pool;
}

export function connect(connectionString: string, max: number): Database & { close(): Promise<void> } {
  const pool = createPool({
    connectionString,
    max,
    types,
    pipeline: true,
    idleTimeoutMillis: 600_000,
    options: '-c timezone=UTC -c jit=off',
  });
  const dbOfClient = new WeakMap<pg.PoolClient, Db>();

  async function transaction<Result>(work: (db: Db) => Promise<Result>): Promise<Result> {
    const client = await pool.connect();
    const db = dbOfClient.get(client) ?? kyselyOver(client);
    dbOfClient.set(client, db);
    let broken = false;
    try {
      const [, result] = await Promise.all([client.query('begin'), work(db)]);
      const { command } = await client.query('commit');
      if (command !== 'COMMIT') throw new Error('A statement failed unnoticed, so nothing was committed.');
      return result;
    } catch (error) {
      // Work that still runs beside the part that failed must not reach the connection's next user.
      dbOfClient.delete(client);
      await db.destroy();
      await client.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return { db: kyselyOver(pool), transaction, close: () => pool.end() };
}

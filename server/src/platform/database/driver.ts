import {
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
} from 'kysely';
import type pg from 'pg';
import type { Tables } from './tables';

const MOST_STATEMENTS = 1000;
const MOST_PARAMETERS = 60;
const configs = new Map<string, pg.QueryConfig>();

/** A named statement is planned once on each connection. Bulk inserts differ every time, so they get no name. */
function configOf({ sql: text, parameters }: CompiledQuery): pg.QueryConfig {
  const known = configs.get(text);
  if (known) return known;
  if (parameters.length > MOST_PARAMETERS || configs.size >= MOST_STATEMENTS) return { text };
  const name = parameters.length > 0 ? `s${configs.size}` : undefined;
  // pg copies a config's own properties on every query, which is slow, and shares its prototype.
  const config = Object.create({ name, text }) as pg.QueryConfig;
  configs.set(text, config);
  return config;
}

type Run = (config: pg.QueryConfig, values: unknown[]) => Promise<pg.QueryResult>;

/** Kysely's own driver neither prepares statements nor lets a transaction send several in one round trip. */
class PreparingDriver extends DummyDriver implements DatabaseConnection {
  constructor(private readonly run: Run) {
    super();
  }

  override acquireConnection(): Promise<DatabaseConnection> {
    return Promise.resolve(this);
  }

  override beginTransaction(): never {
    throw new Error('Open transactions with Database.transaction.');
  }

  streamQuery(): never {
    throw new Error('A pipelined connection cannot stream.');
  }

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    const values = query.parameters as unknown[];
    const { rows, rowCount, command } = await this.run(configOf(query), values);
    // This is how PostgreSQL answers the commit of a transaction that has already failed.
    if (command === 'ROLLBACK') throw new Error('A statement failed unnoticed, so nothing was committed.');
    return { rows: rows as Row[], numAffectedRows: BigInt(rowCount ?? 0) };
  }
}

const kyselyOn = (driver: Driver): Kysely<Tables> =>
  new Kysely<Tables>({
    log: [],
    dialect: {
      createAdapter: () => new PostgresAdapter(),
      createDriver: () => driver,
      createIntrospector: (db) => new PostgresIntrospector(db),
      createQueryCompiler: () => new PostgresQueryCompiler(),
    },
  });

/** Builds queries, and runs none. */
export const offline = kyselyOn(new DummyDriver());

export const kyselyOverPool = (pool: pg.Pool): Kysely<Tables> =>
  kyselyOn(new PreparingDriver((config, values) => pool.query(config, values)));

/** Statements that start together leave in one packet, since a write to the socket costs more than most of them. */
export async function kyselyOverClient(client: pg.PoolClient): Promise<Kysely<Tables>> {
  const { stream } = client.connection;
  const db = kyselyOn(
    new PreparingDriver((config, values) => {
      if (!stream.writableCorked) {
        stream.cork();
        process.nextTick(() => stream.uncork());
      }
      return client.query(config, values);
    }),
  );
  // Kysely starts its driver on first use, and a later statement could overtake one that waits for that.
  await db.connection().execute(() => Promise.resolve());
  return db;
}

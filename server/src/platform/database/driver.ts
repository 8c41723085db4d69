import {
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type QueryResult,
} from 'kysely';
import type pg from 'pg';
import type { Tables } from './tables';

const MOST_STATEMENTS = 1000;
const MOST_PARAMETERS = 60;
const statementNames = new Map<string, string>();

/** A named statement is planned once on each connection. Bulk inserts differ every time, so they get no name. */
function nameOf({ sql, parameters }: CompiledQuery): string | undefined {
  if (parameters.length === 0 || parameters.length > MOST_PARAMETERS) return undefined;
  if (!statementNames.has(sql) && statementNames.size < MOST_STATEMENTS) {
    statementNames.set(sql, `s${statementNames.size}`);
  }
  return statementNames.get(sql);
}

/** Kysely's own driver neither prepares statements nor lets a transaction send several in one round trip. */
class PreparingDriver extends DummyDriver implements DatabaseConnection {
  constructor(private readonly client: pg.Pool | pg.PoolClient) {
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
    const { rows, rowCount } = await this.client.query({ name: nameOf(query), text: query.sql, values });
    return { rows: rows as Row[], numAffectedRows: BigInt(rowCount ?? 0) };
  }
}

export const kyselyOver = (client: pg.Pool | pg.PoolClient): Kysely<Tables> =>
  new Kysely<Tables>({
    dialect: {
      createAdapter: () => new PostgresAdapter(),
      createDriver: () => new PreparingDriver(client),
      createIntrospector: (db) => new PostgresIntrospector(db),
      createQueryCompiler: () => new PostgresQueryCompiler(),
    },
  });

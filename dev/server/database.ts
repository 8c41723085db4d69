import { userInfo } from 'node:os';
import { SetupError } from '@tam/server/platform/settings';
import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';

/** The same server and sign-in, with another database. */
export const withDatabase = (url: string, name: string): string =>
  url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

/** Runs one statement on a connection of its own. */
export async function runSql<Row extends pg.QueryResultRow>(url: string, statement: string): Promise<Row[]> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query<Row>(statement)).rows;
  } finally {
    await client.end();
  }
}

/** The ways in which a PostgreSQL on this machine usually lets its owner in. */
function localAddresses(): string[] {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return [
    `postgres://${user}@127.0.0.1/postgres`,
    `postgres://${user}@localhost/postgres?host=/var/run/postgresql`,
    'postgres://postgres@127.0.0.1/postgres',
  ];
}

/** The address of an existing database: on the server of DATABASE_URL if that is set, else on this machine. */
export async function findPostgres(): Promise<string> {
  const given = process.env.DATABASE_URL;
  let cause = '';
  for (const url of given ? [given, withDatabase(given, 'postgres')] : localAddresses()) {
    try {
      await runSql(url, 'select');
      return url;
    } catch (error) {
      const { code, message } = error as pg.DatabaseError;
      if (code !== NO_SUCH_DATABASE) cause ||= message || String(code);
    }
  }
  throw new SetupError(
    `PostgreSQL cannot be reached (${cause}).\n` +
      'Start it, or set DATABASE_URL=postgres://user:password@localhost:5432/tam_dev for a user who may create databases.',
  );
}

/** The address of the development database, which is created if it is missing. */
export async function devDatabase(): Promise<string> {
  const postgres = await findPostgres();
  const url = process.env.DATABASE_URL || withDatabase(postgres, 'tam_dev');
  const name = new pg.Client(url).database ?? '';
  const found = await runSql(postgres, `select from pg_database where datname = ${pg.escapeLiteral(name)}`);
  if (found.length === 0) await runSql(postgres, `create database ${pg.escapeIdentifier(name)}`);
  return url;
}

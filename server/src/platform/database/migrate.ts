import { readdir, readFile } from 'node:fs/promises';
import { Logger, runMigrations } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import { SetupError } from '../settings';
import { createPool } from './connect';

const FOLDER = new URL('./migrations/', import.meta.url);

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrationIn = (file: string): Migration => ({
    async up(db) {
      await sql.raw(await readFile(new URL(file, FOLDER), 'utf8')).execute(db);
    },
  });
  return Object.fromEntries((await readdir(FOLDER)).map((file) => [file, migrationIn(file)]));
}

/** Brings the tables and the job queue up to date. Processes that start together take turns. */
export async function migrate(connectionString: string): Promise<void> {
  const pool = createPool({ connectionString, max: 2 });
  const turn = await pool.connect().catch((error: Error & { code?: string }) => {
    throw new SetupError(`PostgreSQL cannot be reached at DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    await turn.query("select pg_advisory_lock(hashtext('migrate'))");
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
    const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
    const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
    if (error) throw new Error('The database could not be migrated.', { cause: error });
  } finally {
    turn.release();
    await pool.end();
  }
}

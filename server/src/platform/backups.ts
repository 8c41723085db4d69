import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdir, rename } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { SetupError, type StorageSettings } from './settings';

const DUMP = 'database.dump';
const PHOTOS = 'checkins';

/** The password goes in the environment, since anyone on the machine can read a program's arguments. */
async function runClientTool(tool: string, databaseUrl: string, args: string[]): Promise<string> {
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';
  const { stdout } = await promisify(execFile)(tool, ['--dbname', url.href, ...args], { env }).catch(
    (error: { code?: string; stderr?: string }) => {
      throw new SetupError(
        error.code === 'ENOENT' ? `${tool} is missing: install PostgreSQL's client tools.` : error.stderr,
      );
    },
  );
  return stdout.trim();
}

async function copyPhotos(from: string, to: string): Promise<void> {
  if (existsSync(join(from, PHOTOS))) await cp(join(from, PHOTOS), join(to, PHOTOS), { recursive: true });
}

/**
 * Safe while the server runs. A photo is on disk before its check-in commits, so copying the photos after
 * the dump catches every one that the dump names. The dump gets its name last, which marks the backup whole.
 */
export async function backUp({ DATABASE_URL, DATA_DIR }: StorageSettings, folder: string): Promise<void> {
  const dump = resolve(folder, DUMP);
  if (existsSync(dump)) throw new SetupError(`${folder} holds a backup already. Name a new folder.`);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await runClientTool('pg_dump', DATABASE_URL, ['--format', 'custom', '--file', `${dump}.part`]);
  await copyPhotos(DATA_DIR, folder);
  await rename(`${dump}.part`, dump);
}

/** The photos go first and the database in one transaction, so a restore that fails can simply be run again. */
export async function restore({ DATABASE_URL, DATA_DIR }: StorageSettings, folder: string): Promise<void> {
  const dump = resolve(folder, DUMP);
  if (!existsSync(dump)) throw new SetupError(`${folder} is not a whole backup: it has no ${DUMP}.`);
  const countTables = "select count(*) from pg_tables where schemaname = 'public'";
  if ((await runClientTool('psql', DATABASE_URL, ['-XAtc', countTables])) !== '0') {
    throw new SetupError(
      'The database at DATABASE_URL is not empty. Create a new one, and restore into that.',
    );
  }
  await copyPhotos(folder, DATA_DIR);
  await runClientTool('pg_restore', DATABASE_URL, ['--single-transaction', '--no-owner', '--no-acl', dump]);
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { callerOf } from '../api/caller';
import { createDatabase } from '../api/databases';
import { at } from '../api/server';

export const DEV_SERVER = ['--import', 'tsx', 'dev/server/main.ts'];
export const BUILT_SERVER = ['server/dist/main.js'];

/** The settings of a database and a photo folder that last until the test ends. */
export async function newInstall(template?: string) {
  const database = await createDatabase(template);
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'tam-install-'));
  onTestFinished(async () => {
    await database.drop();
    await rm(DATA_DIR, { recursive: true, force: true });
  });
  const TILE_URL = 'http://127.0.0.1:1/{z}/{x}/{y}.png';
  return {
    DATABASE_URL: database.url,
    DATA_DIR,
    SESSION_SECRET: 'a secret that only the tests ever use',
    TILE_URL,
    PORT: '0',
  };
}

/** Runs Node with only the given settings, and gathers what it prints. */
export function runNode(args: string[], env: object) {
  const { PATH, HOME, PGPASSWORD, PGPORT } = process.env;
  const child = spawn(process.execPath, args, { env: { PATH, HOME, PGPASSWORD, PGPORT, ...env } });
  const run = { child, output: '', ended: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (run.output += text));
  onTestFinished(() => void child.kill('SIGKILL'));
  return run;
}

/** A real server process on a free port. */
export async function startProcess(entry: string[], env: object) {
  const run = runNode(entry, env);
  const url = await new Promise<string>((resolve, reject) => {
    run.child.stdout.on('data', () => {
      const [address] = /http:\/\/127\.0\.0\.1:\d+/.exec(run.output) ?? [];
      if (address) resolve(address);
    });
    run.ended.then(() => reject(new Error(run.output)));
  });
  return {
    url,
    output: () => run.output,
    as: (member: { token: string }) => callerOf(url, member.token),
    goTo: (moment: string) => callerOf(url).post('/dev/clock', { now: at(moment) }),
    end: (signal: NodeJS.Signals) => (run.child.kill(signal), run.ended),
  };
}

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { instantAt } from '@tam/core/time/zones';
import { createServer } from '@tam/server/create-server';
import type { Parts } from '@tam/server/platform/context';
import { diskPhotos } from '@tam/server/platform/photos';
import { readSettings } from '@tam/server/platform/settings';
import { settableClock } from '../../dev/server/settable-clock';
import { callerOf } from './caller';
import { createDatabase } from './databases';

/** The instant of `2027-02-08 09:00` (seconds optional) in a zone. An ISO instant passes through. */
export function at(moment: string, zone = 'Europe/Berlin') {
  if (moment.includes('T')) return new Date(moment).toISOString();
  const minute = instantAt(moment.slice(0, 10), moment.slice(11, 16), zone);
  return new Date(Date.parse(minute) + Number(moment.slice(17)) * 1000).toISOString();
}

export interface ServerOptions {
  env?: Record<string, string>;
  parts?: Partial<Parts>;
}

/** The real server on loopback, with a database of its own and a clock stopped on Monday 2027-02-01 at 07:00. */
export async function startServer({ env, parts }: ServerOptions = {}) {
  const database = env?.DATABASE_URL ? undefined : await createDatabase();
  const dataDir = await mkdtemp(join(tmpdir(), 'tam-photos-'));
  const settings = readSettings({
    DATABASE_URL: database?.url,
    DATABASE_POOL_SIZE: '5',
    DATA_DIR: dataDir,
    SESSION_SECRET: 'a secret that only the tests ever use',
    SESSION_IDLE_DAYS: '3650',
    TILE_URL: 'http://127.0.0.1:1/{z}/{x}/{y}.png',
    LOG_LEVEL: 'error',
    ...env,
  });
  const start = at('2027-02-01 07:00');
  const clock = settableClock(start);
  const photos = diskPhotos(settings.DATA_DIR);
  const server = await createServer({ settings, clock, photos, mail: null, push: null, ...parts });
  const url = await server.http.listen({ host: '127.0.0.1', port: 0 });

  /** Moves the clock, and runs no job: an outage. */
  const setClock = (moment: string, zone?: string) => void (clock.stoppedAt = at(moment, zone));

  return {
    ...server,
    url,
    clock,
    db: server.runtime.db,
    nobody: callerOf(url),
    setClock,
    resetClock: () => setClock(start),
    /** Moves the clock and runs the minute tick. */
    async goTo(moment: string, zone?: string) {
      setClock(moment, zone);
      await server.tick();
    },
    async stop() {
      const closing = server.http.close();
      server.http.server.closeAllConnections();
      await closing;
      await database?.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;

import { LIVE_PATH } from '@tam/core/contract/live';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { features } from './features';
import type { Parts, Runtime } from './platform/context';
import { connect } from './platform/database/connect';
import { migrate } from './platform/database/migrate';
import { clearOutOldRows } from './platform/housekeeping';
import { createHttp } from './platform/http/create-http';
import { addRoutes } from './platform/http/routes';
import { serveWebApp } from './platform/http/web-app';
import { createJobQueue, tidyJobs, type JobQueue } from './platform/jobs';
import { openChannel } from './platform/live/channel';
import { createSockets } from './platform/live/sockets';
import { authenticate } from './platform/sessions';

export interface Server {
  /** Not yet listening. Closing it stops everything else. */
  http: FastifyInstance;
  runtime: Runtime;
  jobs: JobQueue;
  /** Runs the minute tick to its end. */
  tick(): Promise<void>;
}

/** A step that fails holds up none of the others. */
async function runTick(runtime: Runtime): Promise<void> {
  const failures: unknown[] = [];
  for (const step of [...features.flatMap((feature) => feature.tick ?? []), tidyJobs, clearOutOldRows]) {
    await step(runtime).catch((error: unknown) => failures.push(error));
  }
  if (failures.length > 0) throw failures[0];
}

export async function createServer(parts: Parts): Promise<Server> {
  const { settings } = parts;
  await migrate(settings.DATABASE_URL);

  const http = await createHttp(parts);
  const database = connect(settings);
  const sockets = createSockets((token) => authenticate(runtime, token));
  const channel = await openChannel(settings.DATABASE_URL, {
    onSignal: sockets.deliver,
    onGap: sockets.dropAll,
  });
  const runtime: Runtime = {
    ...parts,
    ...database,
    log: http.log,
    publish(signals) {
      signals.forEach(sockets.deliver);
      channel.send(signals);
    },
  };
  const tick = (): Promise<void> => runTick(runtime);
  const jobs = createJobQueue(
    runtime,
    features.flatMap((feature) => feature.jobs ?? []),
    tick,
  );

  addRoutes(
    http,
    runtime,
    features.flatMap((feature) => feature.handlers),
  );
  http.get(LIVE_PATH, { websocket: true, schema: { summary: 'Live hints, by WebSocket' } }, sockets.accept);
  http.get('/health', { schema: { summary: 'Whether the server can reach its database' } }, async () => {
    await sql`select 1`.execute(database.db);
    return { status: 'ok' };
  });
  if (parts.webRoot) await serveWebApp(http, parts.webRoot);

  http.addHook('onClose', async () => {
    await jobs.stop();
    await channel.close();
    await database.close();
  });
  return { http, runtime, jobs, tick };
}

import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { startServer, type ServerOptions, type TestServer } from './server';

/** One server for a test file. Each test starts with empty tables and the clock reset. */
export function useServer(options?: ServerOptions | (() => Promise<ServerOptions>)) {
  const server = {} as TestServer;
  let emptyAll = '';

  beforeAll(async () => {
    Object.assign(server, await startServer(typeof options === 'function' ? await options() : options));
    const tables = (await server.db.introspection.getTables()).filter(
      (table) => table.schema === 'public' && !table.isView,
    );
    // One statement, so that foreign keys are checked only once every table is empty.
    const deletes = tables.map(({ name }) => `emptied_${name} as (delete from ${name})`);
    emptyAll = `with ${deletes.join(', ')} select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`;
  });
  beforeEach(async () => {
    server.resetClock();
    await sql.raw(emptyAll).execute(server.db);
  });
  afterAll(() => server.stop());
  return server;
}

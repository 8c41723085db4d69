import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

/** Makes every write to a table wait, so that a server can be caught in the middle of a transaction. */
export async function blockTable(databaseUrl: string, table: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(`begin; lock table ${table} in share mode`);
  const waiting = `select from pg_locks where not granted and relation = '${table}'::regclass
    and database = (select oid from pg_database where datname = current_database())`;
  return {
    reached: () => expect.poll(async () => (await client.query(waiting)).rowCount).toBeGreaterThan(0),
    release: () => client.end(),
  };
}

/** A relay on loopback in front of the test's database, which can be cut and mended, or go silent. */
export async function cableTo(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const sockets = new Set<Socket>();
  let isCut = false;
  const relay = createServer((near) => {
    if (isCut) return near.destroy();
    const far = host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from
        .setNoDelay()
        .on('error', () => to.destroy())
        .pipe(to);
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  function cut() {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  }
  /** Neither end of the open connections hears anything again, not even that the other has closed. */
  function silence() {
    for (const socket of sockets)
      socket
        .unpipe()
        .removeAllListeners('error')
        .on('error', () => undefined);
  }
  onTestFinished(() => (cut(), void relay.close()));

  const url = Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${relay.address().port}` });
  url.searchParams.delete('host');
  return { url: url.href, cut, silence, mend: () => (isCut = false) };
}

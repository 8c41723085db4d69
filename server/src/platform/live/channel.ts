import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Signal } from '../context';
import { WATCHFUL } from '../database/connect';

export interface Channel {
  send(signals: Signal[]): void;
  close(): Promise<void>;
}

interface Listener {
  onSignal(signal: Signal): void;
  /** The connection was down, so signals may have been missed. */
  onGap(): void;
}

const GATHER_MS = 20;
const RECONNECT_MS = 1000;
/** Keeps a payload under the 8,000 bytes that pg_notify takes. */
const MEMBERS_PER_PAYLOAD = 150;
const MOST_WAITING = 10_000;

function split(signal: Signal): Signal[] {
  const { audience } = signal;
  if (audience === 'everyone' || audience.length <= MEMBERS_PER_PAYLOAD) return [signal];
  const first = { ...signal, audience: audience.slice(0, MEMBERS_PER_PAYLOAD) };
  return [first, ...split({ ...signal, audience: audience.slice(MEMBERS_PER_PAYLOAD) })];
}

/** Carries signals to the other server processes on this database, by LISTEN and NOTIFY. */
export async function openChannel(connectionString: string, listener: Listener): Promise<Channel> {
  const origin = randomUUID();
  let client: pg.Client | undefined;
  let waiting: string[] = [];
  let gathering: NodeJS.Timeout | undefined;
  let closed = false;

  async function listen(): Promise<void> {
    const next = new pg.Client({ connectionString, ...WATCHFUL, pipeline: true });
    next.on('error', () => void next.end());
    next.on('notification', ({ payload = origin }) => {
      if (!payload.startsWith(origin)) listener.onSignal(JSON.parse(payload.slice(origin.length)) as Signal);
    });
    await next.connect();
    await next.query('listen signals');
    if (closed) return next.end();
    client = next;
    next.once('end', reconnect);
  }

  function reconnect(): void {
    client = undefined;
    if (closed) return;
    const resume = (): Promise<void> => (listener.onGap(), flush());
    setTimeout(() => void listen().then(resume, reconnect), RECONNECT_MS).unref();
  }

  async function flush(): Promise<void> {
    clearTimeout(gathering);
    gathering = undefined;
    if (!client || waiting.length === 0) return;
    const payloads = waiting;
    waiting = [];
    await client
      .query("select count(pg_notify('signals', payload)) from json_array_elements_text($1) as payload", [
        JSON.stringify(payloads),
      ])
      .catch(() => (waiting = [...payloads, ...waiting].slice(-MOST_WAITING)));
  }

  await listen();
  return {
    send(signals) {
      for (const signal of signals.flatMap(split)) waiting.push(origin + JSON.stringify(signal));
      gathering ??= setTimeout(() => void flush(), GATHER_MS);
    },
    async close() {
      closed = true;
      await flush();
      await client?.end();
    },
  };
}

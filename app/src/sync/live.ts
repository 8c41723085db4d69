import { CLOSED_SIGNED_OUT, hint, LIVE_PATH, type Topic } from '@tam/core/contract/live';

interface LiveParts {
  url: string;
  token: string;
  refresh(topics: readonly Topic[] | 'all'): void;
}

export interface Live {
  /** Starts afresh. A socket can look open long after its network has gone. */
  reconnect(): void;
  close(): void;
}

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/** Listens for hints, and fetches everything again after each connection, since hints may have been missed. */
export function openLive({ url, token, refresh }: LiveParts): Live {
  let socket: WebSocket | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function close(): void {
    clearTimeout(retry);
    if (!socket) return;
    socket.onclose = null;
    socket.close();
  }

  function reconnect(): void {
    close();
    const opened = (socket = new WebSocket(url.replace(/^http/, 'ws') + LIVE_PATH));
    opened.onopen = (): void => opened.send(JSON.stringify({ token, confirm: true }));
    opened.onmessage = ({ data }): void => {
      failures = 0;
      const topic = hint.safeParse(JSON.parse(String(data))).data?.topic;
      refresh(topic ? [topic] : 'all');
    };
    opened.onclose = ({ code }): void => {
      // A request finds out whether the token has really ended.
      if (code === CLOSED_SIGNED_OUT) refresh('all');
      const delay = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++);
      retry = setTimeout(reconnect, delay * (0.5 + Math.random()));
    };
  }

  reconnect();
  return { reconnect, close };
}

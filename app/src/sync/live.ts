import { CLOSED_SIGNED_OUT, hint, LIVE_PATH, type Topic } from '@tam/core/contract/live';
import { getBackoffDelayMs } from './backoff';

interface LiveParts {
  url: string;
  token: string;
  onHint(topic: Topic): void;
  /** Called after each connection, since hints may have been missed. */
  onGap(): void;
}

export interface Live {
  /** Starts afresh. A socket can look open long after its network has gone. */
  reconnect(): void;
  close(): void;
}

/** Listens for hints, and connects again whenever the socket closes. */
export function openLive({ url, token, onHint, onGap }: LiveParts): Live {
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
      if (topic) onHint(topic);
      else onGap();
    };
    opened.onclose = ({ code }): void => {
      // A request finds out whether the token has really ended.
      if (code === CLOSED_SIGNED_OUT) onGap();
      retry = setTimeout(reconnect, getBackoffDelayMs(failures++) * (0.5 + Math.random()));
    };
  }

  reconnect();
  return { reconnect, close };
}

import { once } from 'node:events';
import WebSocket from 'ws';

type Headers = Record<string, string>;

/** Calls the API over HTTP, as an outside program would. */
export function callerOf(url: string, token?: string) {
  /** Gives the answer whatever its status. */
  async function send(method: string, path: string, body?: unknown, headers: Headers = {}) {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  /** Gives the body of a success, and throws on anything else. */
  const succeed = (method: string) => async (path: string, body?: unknown, headers?: Headers) => {
    const answer = await send(method, path, body, headers);
    if (answer.status >= 400)
      throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  };

  /** Opens a live socket, and gathers its hints. */
  async function listen() {
    const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
    const hints: { topic: string; id: string | null }[] = [];
    const closed = once(socket, 'close').then(([code]) => code);
    socket.once('message', () => socket.on('message', (message) => hints.push(JSON.parse(String(message)))));
    await once(socket, 'open');
    socket.send(JSON.stringify({ token, confirm: true }));
    await Promise.race([once(socket, 'message'), closed]);
    return { hints, closed, close: () => socket.close() };
  }

  return {
    send,
    listen,
    get: succeed('GET'),
    post: succeed('POST'),
    put: succeed('PUT'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),
  };
}

/** The headers of a write that waited on the device for this many minutes. */
export const waited = (minutes: number) => ({
  'x-acted-at': new Date(Date.UTC(2027, 0, 1)).toISOString(),
  'x-sent-at': new Date(Date.UTC(2027, 0, 1) + minutes * 60_000).toISOString(),
});

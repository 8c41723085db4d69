import { SERVER_TIME_HEADER } from '@tam/core/contract/action-time';
import { Problem, problemDocument } from '@tam/core/contract/problem';
import type { OutputOf, RequestOf, Route } from '@tam/core/contract/route';
import type { Instant } from '@tam/core/time/instants';
import type { FileContent } from '../ports/device';

export const TIMEOUT_MS = 10_000;
const FILE_TIMEOUT_MS = 120_000;

export type AnswerOf<R extends Route> = R extends { file: string } ? FileContent : OutputOf<R>;

interface CallOptions {
  headers?: Record<string, string>;
  timeoutMs?: number;
}

/** Calls a route of the contract. It fails only with a Problem. */
export type Api = <R extends Route>(
  route: R,
  input: RequestOf<R>,
  options?: CallOptions,
) => Promise<AnswerOf<R>>;

interface Connection {
  url: string;
  token?: string;
  onServerTime?: (now: Instant, tookMs: number) => void;
  onSignedOut?: () => void;
}

const unreachable = (): Problem =>
  new Problem(0, 'unreachable', "Can't reach the server. Check your connection.");

export const isUnreachable = (error: unknown): boolean => error instanceof Problem && error.status === 0;

/** A failure that says nothing about the request itself, which is worth sending again as it is. */
export const isPassing = ({ status }: Problem): boolean =>
  [0, 401, 408, 429].includes(status) || status > 500;

function toHttp(route: Route, input: object): { path: string; body?: string } {
  const rest: Record<string, unknown> = { ...input };
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => {
    const value = encodeURIComponent(String(rest[name]));
    delete rest[name];
    return value;
  });
  if (route.method !== 'GET' && !route.query) return { path, body: JSON.stringify(rest) };
  const given = Object.entries(rest).filter(([, value]) => value !== undefined && value !== null);
  const query = given.map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`).join('&');
  return { path: query ? `${path}?${query}` : path };
}

async function answerOf(route: Route, response: Response): Promise<unknown> {
  if (!response.ok) {
    const { status, code, detail, errors } = problemDocument.parse(await response.json());
    throw new Problem(status, code, detail, errors);
  }
  if (!route.file) return response.status === 204 ? undefined : response.json();
  const filename =
    /filename="(.+)"/.exec(response.headers.get('content-disposition') ?? '')?.[1] ?? 'download';
  return {
    filename: decodeURIComponent(filename),
    type: route.file,
    bytes: new Uint8Array(await response.arrayBuffer()),
  };
}

export function createApi({ url, token, onServerTime, onSignedOut }: Connection): Api {
  return async (route, input, options) => {
    const abort = new AbortController();
    const timeout = setTimeout(
      () => abort.abort(),
      options?.timeoutMs ?? (route.file ? FILE_TIMEOUT_MS : TIMEOUT_MS),
    );
    try {
      const { path, body } = toHttp(route, input);
      const headers = {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
        ...options?.headers,
      };
      const askedAt = Date.now();
      const response = await fetch(url + path, { method: route.method, headers, body, signal: abort.signal });
      const serverTime = response.headers.get(SERVER_TIME_HEADER);
      // Without that header, a captive portal or a proxy answered in the server's place.
      if (!serverTime)
        throw response.status === 413
          ? new Problem(413, 'too_large', 'This is too large to send.')
          : unreachable();
      if (!route.file) onServerTime?.(serverTime, Date.now() - askedAt);
      if (response.status === 401) onSignedOut?.();
      return (await answerOf(route, response)) as never;
    } catch (error) {
      throw error instanceof Problem ? error : unreachable();
    } finally {
      clearTimeout(timeout);
    }
  };
}

import { hasRole } from '@tam/core/company/roles';
import type { WriteHeaders } from '@tam/core/contract/action-time';
import { notAllowed, notSignedIn } from '@tam/core/contract/problem';
import { statusOf, type FileAnswer } from '@tam/core/contract/route';
import { localDate } from '@tam/core/time/zones';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Read, Runtime } from '../context';
import type { Handler } from '../feature';
import { authenticate } from '../sessions';
import { runCommand } from '../write-path';
import { schemaOf, serializerOf } from './schemas';

function sendFile(
  reply: FastifyReply,
  type: string,
  { content, filename, cacheSeconds }: FileAnswer,
): FastifyReply {
  if (filename) reply.header('content-disposition', `attachment; filename="${encodeURIComponent(filename)}"`);
  if (cacheSeconds) reply.header('cache-control', `private, max-age=${cacheSeconds}`);
  return reply.type(type).send(content);
}

function addRoute(http: FastifyInstance, runtime: Runtime, handler: Handler): void {
  const { route } = handler;
  const serialize = serializerOf(route);

  /** Runs before the body is read, so the token is checked first and a slow upload does not move the clock. */
  async function admit(request: FastifyRequest): Promise<void> {
    if (route.role === 'public') return;
    const now = runtime.clock.now();
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw notSignedIn();
    const actor = await authenticate(runtime, token);
    if (!hasRole(actor, route.role)) throw notAllowed();
    const today = localDate(now, actor.timezone);
    request.setDecorator<Read>('read', {
      runtime,
      db: runtime.db,
      companyId: actor.companyId,
      now,
      today,
      actor,
    });
  }

  async function answer(request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
    const input = Object.assign({}, route.query && request.query, route.body && request.body, request.params);
    const read = request.getDecorator<Read>('read');
    const sendJson = (body: string | null): FastifyReply =>
      body === null ? reply.send() : reply.type('application/json; charset=utf-8').send(body);
    reply.status(statusOf(route)).header('cache-control', 'no-store');

    if (handler.kind === 'command') {
      const headers = request.headers as WriteHeaders;
      return sendJson(await runCommand(read, { command: handler, input, headers, serialize }));
    }
    const result = await (handler.kind === 'query'
      ? handler.run(read, input)
      : handler.run({ runtime, now: runtime.clock.now(), ip: request.ip }, input));
    return route.file ? sendFile(reply, route.file, result as FileAnswer) : sendJson(serialize(result));
  }

  const { method, path: url, bodyLimit } = route;
  http.route({ method, url, bodyLimit, schema: schemaOf(route), onRequest: admit, handler: answer });
}

export function addRoutes(http: FastifyInstance, runtime: Runtime, handlers: Handler[]): void {
  http.decorateRequest('read', null);
  for (const handler of handlers) addRoute(http, runtime, handler);
}

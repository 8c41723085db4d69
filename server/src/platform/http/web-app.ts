import fastifyStatic from '@fastify/static';
import { notFound } from '@tam/core/contract/problem';
import type { FastifyInstance } from 'fastify';

/** Serves the built browser app under /app/. Any address there that is no file opens the app itself. */
export async function serveWebApp(http: FastifyInstance, root: string): Promise<void> {
  for (const url of ['/', '/app'])
    http.get(url, { schema: { hide: true } }, (_, reply) => reply.redirect('/app/'));

  await http.register(
    async (app) => {
      await app.register(fastifyStatic, { root, preCompressed: true, cacheControl: false });
      app.addHook('onSend', async (request, reply) => {
        const isNamedByContent = request.url.startsWith('/app/static/') && reply.statusCode === 200;
        reply.header('cache-control', isNamedByContent ? 'public, max-age=31536000, immutable' : 'no-cache');
      });
      app.setNotFoundHandler((request, reply) => {
        if (request.method !== 'GET' || request.url.startsWith('/app/static/')) throw notFound('file');
        return reply.status(200).sendFile('index.html');
      });
    },
    { prefix: '/app/' },
  );
}

import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { SERVER_TIME_HEADER } from '@tam/core/contract/action-time';
import { notFound } from '@tam/core/contract/problem';
import fastify, { errorCodes, LogController, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import type { Parts } from '../context';
import { sendProblem } from './problems';
import { compileValidator } from './schemas';

const BODY_LIMIT_BYTES = 256 * 1024;
const MOST_VALUES_IN_LARGE_BODY = 1000;

/** Only a photo, which is one value, needs more room. Parsing megabytes of brackets would hold up everyone. */
const hasTooManyValues = (json: string): boolean =>
  json.length > BODY_LIMIT_BYTES &&
  json.split(/[[{,]/, MOST_VALUES_IN_LARGE_BODY).length === MOST_VALUES_IN_LARGE_BODY;

/** Below this, compressing an answer costs the server more than all else that it does for it. */
const COMPRESSED_FROM_BYTES = 32 * 1024;

const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  // React Native for Web and Leaflet both write their styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

/** Fastify with its plumbing, and no route of the product yet. */
export async function createHttp({ settings, clock }: Parts): Promise<FastifyInstance> {
  const http = fastify({
    logger: { level: settings.LOG_LEVEL },
    // Fastify's own request lines hold the address, and with it searches and invite codes.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUST_PROXY ?? false,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 300_000,
    frameworkErrors: sendProblem,
  });

  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (hasTooManyValues(body)) done(new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE());
    else void parseJson(request, body || '{}', done);
  });
  http.setValidatorCompiler(compileValidator);
  http.setSerializerCompiler(() => JSON.stringify);
  http.setErrorHandler(sendProblem);
  http.setNotFoundHandler((request, reply) => sendProblem(notFound('address'), request, reply));
  http.addHook('onSend', (_request, reply, _body, done) => {
    reply.header(SERVER_TIME_HEADER, clock.now());
    done();
  });
  http.addHook('onResponse', (request, { statusCode: status, elapsedTime: ms }, done) => {
    const line = { method: request.method, route: request.routeOptions.url, status, ms: Math.round(ms) };
    request.log[status < 400 ? 'debug' : 'info'](line, 'Answered');
    done();
  });

  // Fastify's plugin for helmet would build this anew for each request.
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
  });
  http.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );

  await http.register(compress, {
    threshold: COMPRESSED_FROM_BYTES,
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  await http.register(websocket, { options: { maxPayload: 4096 } });
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Task Attendance Management', version: '1.0.0' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  http.get('/openapi.json', { schema: { summary: 'This document' } }, () => http.swagger());
  return http;
}

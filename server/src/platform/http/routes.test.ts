import { contract } from '@tam/core/contract';
import { expect, test } from 'vitest';
import { createCompany } from '../../../../test/api/company';
import { useServer } from '../../../../test/api/use-server';

const server = useServer();

test('the OpenAPI document lists every route of the contract', async () => {
  const { paths } = await server.nobody.get('/openapi.json');
  const served = Object.values(paths).flatMap((path) =>
    Object.values(path).flatMap((each) => each.operationId ?? []),
  );
  expect(served.sort()).toEqual(Object.keys(contract).sort());
});

test('bad input is a problem document that names each field', async () => {
  const answer = await server.nobody.send('POST', '/auth/login', { email: 'nobody', password: '\0' });
  expect(answer.headers.get('content-type')).toContain('application/problem+json');
  expect(answer.body).toMatchObject({ status: 400, code: 'bad_input' });
  expect(Object.keys(answer.body.errors)).toEqual(['email', 'password']);
});

test('signing out ends the token and closes its socket', async () => {
  const { admin } = await createCompany(server);
  expect((await admin.get('/me')).member).toMatchObject({ role: 'admin', joinedAt: server.clock.now() });
  const live = await admin.listen();
  expect(
    (await admin.send('POST', '/auth/logout', undefined, { 'idempotency-key': crypto.randomUUID() })).status,
  ).toBe(204);
  expect(await live.closed).toBe(4401);
  expect((await admin.send('GET', '/me')).status).toBe(401);
});

test('a large answer is compressed for a caller who accepts that, and a small one is not', async () => {
  const encodingOf = async (path: string, accepted: string) =>
    (await server.nobody.send('GET', path, undefined, { 'accept-encoding': accepted })).headers.get(
      'content-encoding',
    );
  expect(await encodingOf('/openapi.json', 'gzip')).toBe('gzip');
  expect(await encodingOf('/openapi.json', 'identity')).toBeNull();
  expect(await encodingOf('/health', 'gzip')).toBeNull();
});

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createCompany, createTeam } from '../../../../test/api/company';
import { useServer } from '../../../../test/api/use-server';

const asked: { url?: string; agent?: string; token?: string }[] = [];
const tileServer = createServer(({ url, headers, socket }, response) => {
  asked.push({ url, agent: headers['user-agent'], token: headers.authorization });
  if (url === '/1/0/0.png') socket.destroy();
  else if (url === '/1/0/1.png') response.writeHead(403, { 'content-type': 'image/png' }).end('blocked');
  else if (url === '/1/1/0.png') response.writeHead(200, { 'content-type': 'text/html' }).end('<p>Log in');
  else response.writeHead(200, { 'content-type': 'image/png' }).end(`picture of ${url}`);
});
const server = useServer(async () => {
  await once(tileServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = tileServer.address() as AddressInfo;
  return { env: { TILE_URL: `http://127.0.0.1:${port}/{z}/{x}/{y}.png` } };
});
beforeEach(() => void asked.splice(0));
afterAll(() => void tileServer.close());

test("a tile is fetched once, under the product's name and without the token", async () => {
  const { admin } = await createCompany(server);
  const fetchTile = () => admin.send('GET', '/tiles/16/35208/21492');
  const answers = [...(await Promise.all([fetchTile(), fetchTile()])), await fetchTile()];
  for (const { body, headers } of answers) {
    expect(String(body)).toBe('picture of /16/35208/21492.png');
    expect(headers.get('cache-control')).toBe('private, max-age=604800');
  }
  expect(asked).toEqual([{ url: '/16/35208/21492.png', agent: 'TaskAttendanceManagement/1.0' }]);
});

test('only admins reach the tile server, and only for tiles that exist', async () => {
  const { admin, employee } = await createTeam(server);
  expect((await server.nobody.send('GET', '/tiles/2/1/1')).status).toBe(401);
  expect((await employee.send('GET', '/tiles/2/1/1')).status).toBe(403);
  expect((await admin.send('GET', '/tiles/2/4/1')).status).toBe(404);
  expect((await admin.send('GET', '/tiles/20/1/1')).status).toBe(404);
  expect((await admin.send('GET', '/tiles/2/1/one')).status).toBe(400);
  expect(asked).toEqual([]);
});

test.each(['1/0/0', '1/0/1', '1/1/0'])('a failure at %s is no tile, and is not remembered', async (tile) => {
  const { admin } = await createCompany(server);
  await admin.send('GET', `/tiles/${tile}`);
  expect((await admin.send('GET', `/tiles/${tile}`)).body.code).toBe('no_tile');
  expect(asked).toHaveLength(2);
});

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { paramNames, type Route } from '@tam/core/contract/route';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import type { TestMember } from '../api/company';
import type { TestServer } from '../api/server';
import { useServer } from '../api/use-server';
import { furnishCompany } from './company';
import { expectationsOf, takesClientId } from './expectations';
import type { Input } from './fields';
import { takeSnapshot } from './snapshot';
import type { Caller } from './who';

export interface Extras {
  headers?: Record<string, string>;
  /** Sent in place of the input's body. */
  payload?: string | Buffer;
}

/** Unlike `encodeURIComponent`, this lets half of a surrogate pair through. */
const encode = (value: unknown) =>
  String(value)
    .split(/\p{Surrogate}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%80');

function requestFor(route: Route, input: Input) {
  const path = route.path.replace(/:(\w+)/g, (_, name) => encode(input[name]));
  const rest = Object.entries(input).filter(
    ([name, value]) => value !== undefined && !paramNames(route).includes(name),
  );
  if (route.body) return { url: path, payload: JSON.stringify(Object.fromEntries(rest)) };
  const query = rest.flatMap(([name, value]) => [value].flat().map((each) => `${name}=${encode(each)}`));
  return { url: `${path}?${query.join('&')}` };
}

/** The table gives a create an id that is in use. This makes the request valid. */
export const withFreshId = (route: Route, input: Input) =>
  takesClientId(route) ? { ...input, id: randomUUID() } : input;

async function createWorld(server: TestServer) {
  const theirs = await furnishCompany(server);
  const ours = await furnishCompany(server);
  const { owner, colleague, manager, otherManager, admin, deactivated } = ours;
  const members = { owner, colleague, manager, otherManager, admin, deactivated, outsider: theirs.admin };
  // A token's first use in an hour is recorded, which would pass for a change.
  for (const member of Object.values(members)) await member.send('GET', '/me');

  function call(caller: Caller, route: Route, input: Input, { headers, ...body }: Extras = {}) {
    const member: TestMember | undefined = members[caller];
    return server.http.inject({
      method: route.method,
      ...requestFor(route, input),
      ...body,
      headers: {
        ...(member && { authorization: `Bearer ${member.token}` }),
        ...(route.method !== 'GET' && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
  }

  const [now, restoreRows] = [server.clock.now(), await takeSnapshot(server.db)];
  function restore() {
    server.setClock(now);
    return restoreRows();
  }

  return { server, ours, theirs, members, call, restore, rows: expectationsOf(ours) };
}

export type World = Awaited<ReturnType<typeof createWorld>>;

/** Two furnished companies on one server, built once. `restore` undoes whatever was written since. */
export function useWorld() {
  const tiles = createServer((_, response) =>
    response.writeHead(200, { 'content-type': 'image/png' }).end('map'),
  );
  const server = useServer(async () => {
    await once(tiles.listen(0, '127.0.0.1'), 'listening');
    return { env: { TILE_URL: `http://127.0.0.1:${(tiles.address() as AddressInfo).port}/{z}/{x}/{y}` } };
  });
  const world = {} as World;
  beforeAll(async () => void Object.assign(world, await createWorld(server)));
  beforeEach(async () => void (await world.restore()));
  afterAll(() => tiles.close().closeAllConnections());
  return world;
}

import { randomUUID } from 'node:crypto';
import { CLOSED_SIGNED_OUT } from '@tam/core/contract/live';
import { expect, test } from 'vitest';
import { expectationsOf, referencesIn, takesClientId, type Expectation } from './expectations';
import { idFieldsOf, ROUTES, valueAt, withValue } from './fields';
import { contentOf, leakFinder } from './leaks';
import { CALLERS, CIRCLE, MEMBERS } from './who';
import { useWorld, withFreshId } from './world';

const world = useWorld();

test('every route of the contract has an expectation, which fills each of its id fields', () => {
  const missing = ROUTES.flatMap((route) => {
    const rows = world.rows.filter((row) => row.route === route);
    if (rows.length === 0) return [route.name];
    const unfilled = idFieldsOf(route).filter(({ path }) => !rows.some(({ input }) => valueAt(input, path)));
    return unfilled.map(({ name }) => `${route.name}: ${name}`);
  });
  expect(missing, 'Add these to table.ts').toEqual([]);
});

test.for(CALLERS)(
  '%s gets what the rules allow from every route, and learns nothing else',
  async (caller) => {
    const leaksTo = await leakFinder(world);
    const strangers = caller === 'outsider' ? world.ours : world.theirs;

    for (const { route, input, statuses, allowed } of world.rows) {
      const answer = await world.call(caller, route, withFreshId(route, input));
      const changed = await world.restore();
      const about = `${route.name} ${JSON.stringify(input)} answered ${answer.body.slice(0, 200)}`;
      // The public routes are called with a colleague's password or code, whoever's token comes along.
      const isPublic = allowed.includes('nobody');

      expect.soft(answer.statusCode, about).toBe(statuses[caller]);
      expect.soft(leaksTo(isPublic ? 'colleague' : caller, await contentOf(answer)), about).toEqual([]);
      if (answer.statusCode >= 400 || route.method === 'GET') expect.soft(changed, about).toEqual([]);
      else if (!isPublic) expect.soft(changed.join(), about).not.toContain(strangers.id);
      if (answer.statusCode < 400)
        expect.soft(answer.headers['cache-control'], about).toMatch(/no-store|private/);
    }
  },
);

test("another company's id, in any field, is answered like an unknown one and changes nothing", async () => {
  const theirRows = expectationsOf(world.theirs);
  for (const [index, { route, input, allowed }] of world.rows.entries()) {
    for (const { name, path } of referencesIn(route, input)) {
      for (const caller of allowed) {
        const send = (id: unknown) =>
          world.call(caller, route, withValue(withFreshId(route, input), path, id));
        const [foreign, unknown] = [
          await send(valueAt(theirRows[index].input, path)),
          await send(randomUUID()),
        ];
        const about = `${route.name}: ${name}, as ${caller}`;
        expect.soft([foreign.statusCode, foreign.body], about).toEqual([404, unknown.body]);
        expect.soft(await world.restore(), about).toEqual([]);
      }
    }
  }
});

test('a create whose id is in use, in either company, is refused and changes nothing', async () => {
  const theirRows = expectationsOf(world.theirs);
  for (const [index, { route, input, actor }] of world.rows.entries()) {
    for (const id of takesClientId(route) ? [input.id, theirRows[index].input.id] : []) {
      const answer = await world.call(actor, route, { ...input, id });
      expect.soft([answer.statusCode, await world.restore()], route.name).toEqual([409, []]);
    }
  }
});

test.for(['manager', 'admin'])('becoming %s does not make a member their own reviewer', async (role) => {
  // Seeing one's own day is no review, and an admin sets everyone's schedule.
  const noReview = ['getBoardEntry', ...(role === 'admin' ? ['setDayOverride', 'clearDayOverride'] : [])];
  await world.ours.admin.patch(`/members/${world.ours.owner.id}`, { role });
  for (const { route, input, allowed, statuses } of world.rows) {
    if (allowed.join() !== 'manager,admin' || noReview.includes(route.name)) continue;
    const answer = await world.call('owner', route, withFreshId(route, input));
    expect.soft(answer.statusCode, route.name).toBe(statuses.owner);
  }
});

test('nothing is public but signing in, and no route stands outside the contract', async () => {
  const { paths } = await world.server.nobody.get('/openapi.json');
  const open = Object.keys(paths).filter((path) =>
    Object.values<{ security?: unknown[] }>(paths[path]).some(({ security }) => !security?.length),
  );
  expect(open.filter((path) => !path.startsWith('/auth/')).sort()).toEqual(['/health', '/openapi.json']);
});

test('the token is checked before the input', async () => {
  for (const { route, input } of world.rows.filter(({ allowed }) => !allowed.includes('nobody'))) {
    const nonsense = Object.fromEntries(Object.keys(input).map((key) => [key, 'nonsense']));
    const answer = await world.call('nobody', route, nonsense, route.body && { payload: '{' });
    expect.soft(answer.statusCode, route.name).toBe(401);
  }
});

test('a photo cannot be fetched by its path on the disk', async () => {
  const { photoPath } = await world.ours.admin.get(`/check-ins/${world.ours.checkIn}`);
  expect(photoPath).toMatch(/\.jpg$/);
  expect((await world.server.nobody.send('GET', `/${photoPath}`)).status).toBe(404);
});

test('a socket without a good token is closed', async () => {
  for (const caller of [world.server.nobody, world.ours.deactivated]) {
    expect(await (await caller.listen()).closed).toBe(CLOSED_SIGNED_OUT);
  }
});

/** The hints that each socket gets while `act` runs. A socket closes only after all that was sent to it. */
async function hintsDuring(act: () => Promise<unknown>) {
  const listeners = [...MEMBERS, 'outsider'] as const;
  const sockets = await Promise.all(listeners.map((caller) => world.members[caller].listen()));
  await act();
  for (const socket of sockets) socket.close();
  await Promise.all(sockets.map((socket) => socket.closed));
  return listeners.map((listener, index) => ({ listener, hints: sockets[index].hints }));
}

/** The writes that are news to a whole company. Any other is the business of the owner and their reviewers. */
function concernsEveryone({ route, input }: Expectation) {
  const shared =
    /^\/(me|members\/:id)$|^\/(auth|company|workplaces|shifts|holidays|month-locks|projects|processes|meetings)/;
  return shared.test(route.path) || input.sourceId || Object.values(input).includes(world.ours.projectTask);
}

test('the hints of every write reach only those who may see what changed', async () => {
  const leaksTo = await leakFinder(world);
  for (const row of world.rows.filter(({ route }) => route.method !== 'GET')) {
    const { route, input, actor } = row;
    const heard = await hintsDuring(() => world.call(actor, route, withFreshId(route, input)));
    const isNews = (await world.restore()).length > 0 && route.topics.length > 0;
    const hearers = heard.filter(({ hints }) => hints.length > 0).map(({ listener }) => listener);

    expect
      .soft(concernsEveryone(row) ? MEMBERS : CIRCLE, route.name)
      .toEqual(expect.arrayContaining(hearers));
    if (isNews) expect.soft(hearers, route.name).toContain(actor);
    for (const { listener, hints } of heard) {
      expect
        .soft(
          leaksTo(
            listener,
            hints.map(({ id }) => id),
          ),
          `${route.name}, to ${listener}`,
        )
        .toEqual([]);
    }
  }
});

test('an open socket stops hearing of a member who has moved to another manager', async () => {
  const { admin, owner, otherManager, task } = world.ours;
  const heard = await hintsDuring(async () => {
    await admin.patch(`/members/${owner.id}`, { managerId: otherManager.id });
    await owner.post(`/tasks/${task}/moves`, { to: 'done' });
  });
  const told = heard.filter(({ hints }) => hints.some(({ id }) => id === task));
  expect(told.map(({ listener }) => listener)).toEqual(['owner', 'admin', 'otherManager']);
});

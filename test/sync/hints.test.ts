import { expect, test, vi } from 'vitest';
import { CIRCLE } from '../access/who';
import { useWorld, withFreshId } from '../access/world';

const world = useWorld();

/** Screens read these fields from /standing, so a change to them needs no hint for /me. */
const STANDING_FIELDS = /"(points|currentStreak|bestStreak)":-?\d+/g;

async function fetchResponseBody({ reader, route, input }) {
  const { body } = await world.call(reader, route, input);
  return route.path === '/me' ? body.replace(STANDING_FIELDS, '') : body;
}

function hasHint(signals, { reader, route }) {
  const readerId = world.members[reader].id;
  return signals
    .filter(({ message }) => route.topics.includes(message.topic))
    .some(({ audience }) => audience === 'everyone' || audience.includes(readerId));
}

test('a write that changes a response publishes a hint to its reader on a topic of that route', async () => {
  const publish = vi.spyOn(world.server.runtime, 'publish');
  const rowsWithTopics = world.rows.filter(({ route }) => route.topics.length > 0);
  const writes = rowsWithTopics.filter(({ route }) => route.method !== 'GET');
  const reads = rowsWithTopics
    .filter(({ route }) => route.method === 'GET' && !route.file)
    .flatMap((row) =>
      CIRCLE.filter((reader) => row.allowed.includes(reader)).map((reader) => ({ ...row, reader })),
    );
  expect(reads).not.toHaveLength(0);
  for (const read of reads) read.initialBody = await fetchResponseBody(read);

  const missingHints = new Set();
  for (const { route, input, actor } of writes) {
    publish.mockClear();
    const { statusCode } = await world.call(actor, route, withFreshId(route, input));
    expect(statusCode, route.name).toBeLessThan(300);
    const signals = publish.mock.calls.flat(2);
    const readsWithoutHint = reads.filter((read) => !hasHint(signals, read));
    await Promise.all(
      readsWithoutHint.map(async (read) => {
        const body = await fetchResponseBody(read);
        if (body !== read.initialBody)
          missingHints.add(`${route.name} changes ${read.route.name} for ${read.reader}`);
      }),
    );
    await world.restore();
  }
  expect([...missingHints]).toEqual([]);
});

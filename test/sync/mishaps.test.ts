import { contract } from '@tam/core/contract';
import { environmentManager } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';
import { memoryStorage } from './memory-storage';
import { fetch, offline, open, pass, reply, sent, slowly, useScriptedNetwork } from './scripted';

// What can befall the device itself while writes wait: a full store, a second tab, a sign-out, an upgrade.

useScriptedNetwork();

const fillUp = ({ values }) =>
  vi.spyOn(values, 'set').mockImplementation(() => {
    throw new DOMException('Full', 'QuotaExceededError');
  });

function twoTabs() {
  const shared = memoryStorage();
  const listeners = [];
  const turns = {};
  return [0, 1].map((tab) => {
    const announced =
      (change) =>
      (...args) => (change(...args), setTimeout(() => listeners[1 - tab]()));
    const { set, remove } = shared.values;
    return open({
      ...shared,
      values: { ...shared.values, set: announced(set), remove: announced(remove) },
      tabs: {
        onStoreChange: (listener) => (listeners[tab] = listener),
        takeTurn: (name, work) => (turns[name] = Promise.resolve(turns[name]).then(work, work)),
      },
    });
  });
}

test('a store that has filled up still lets the waiting writes go', async () => {
  fetch.mockImplementation(offline);
  const { add, tick, states, storage } = open();
  add('refused');
  add('accepted');
  await pass();
  tick('a');
  await pass();
  fillUp(storage);
  fetch.mockClear().mockImplementation(reply(200, {})).mockImplementationOnce(reply(409));
  await pass(60_000);
  expect(sent()).toEqual(['refused', 'accepted', '/tasks/a/moves']);
  expect(states()).toEqual(['refused', 'confirmed', 'confirmed']);
});

test('on a full store a new write is refused aloud, while reading and typing go on', async () => {
  const { add, states, storage, drafts, cache, onRefused } = open();
  fillUp(storage);
  expect(() => add('new')).toThrow('no free space');
  expect([states(), onRefused.mock.calls.length]).toEqual([[], 1]);
  drafts.set('comment', 'Rye too');
  expect(drafts.get('comment')).toBe('Rye too');
  await expect(cache.queries.fetchQuery(cache.optionsFor(contract.getToday, {}))).resolves.toBeDefined();
});

test('the photo is deleted when storage has no space for its check-in', async () => {
  const { clockIn, storage } = open();
  fillUp(storage);
  await expect(clockIn()).rejects.toThrow('no free space');
  expect(storage.photos.size).toBe(0);
});

test('an uploaded photo that was not deleted is deleted at the next start', async () => {
  const { clockIn, storage } = open();
  vi.spyOn(storage.blobs, 'remove').mockRejectedValueOnce(new Error('I/O error'));
  await clockIn();
  await pass();
  expect(storage.photos.size).toBe(1);

  open(storage);

  expect(storage.photos.size).toBe(0);
});

test('a refusal that arrives after signing out is kept from the next person, and told to its author', async () => {
  fetch.mockImplementation(slowly(2000, reply(409)));
  const anna = open();
  anna.add('Ask for sick leave');
  await pass(1000);
  anna.close();
  await pass(60_000);
  expect(anna.onRefused).not.toHaveBeenCalled();
  const again = open(anna.storage);
  await pass(2000);
  expect(again.onRefused).toHaveBeenCalledOnce();
});

test('signing out leaves nothing on the device that the server already has', async () => {
  const { add, close, storage } = open();
  add('sent');
  await pass();
  close();
  expect(open(storage).states()).toEqual([]);
});

test('a form hears of its write at once, though the other tab sent it', async () => {
  const [first, second] = twoTabs();
  fetch.mockImplementationOnce(slowly(500, reply(200, {}))).mockImplementationOnce(reply(409));
  first.add('slow');
  await pass(100);
  const heard = vi.fn();
  void second.outbox.outcome(second.add('refused')).then(heard);
  void second.outbox.outcome(second.add('accepted')).then(heard);
  await pass(1000);
  expect(sent()).toEqual(['slow', 'refused', 'accepted']);
  expect(heard.mock.calls).toMatchObject([[{ problem: { message: 'Because.' } }], [{ state: 'sent' }]]);
});

test('a second tab does not cut short the time for Undo', async () => {
  const [{ tick, outbox }] = twoTabs();
  tick('a');
  await pass(3000);
  const later = tick('b');
  await pass(3000);
  expect(outbox.discard(later)).toBe(true);
});

test('a write that a newer release stored is left for it, and holds up nothing', async () => {
  const storage = memoryStorage();
  const place = 'v1 http://127.0.0.1 anna outbox k';
  storage.values.set(place, '{"key":"k","order":1,"route":"swapShifts","input":{},"state":"waiting"}');
  open(storage).add('known');
  await pass();
  expect(sent()).toEqual(['known']);
  expect(storage.values.getString(place)).toBeDefined();
});

test('a write that succeeded before an upgrade of the server is not shown as refused after it', async () => {
  const reused = { type: '', title: '', status: 422, code: 'key_reused', detail: 'Used.' };
  fetch.mockImplementationOnce(offline).mockImplementationOnce(reply(422, reused));
  const { add, states } = open();
  add('once');
  await pass(5000);
  expect(states()).toEqual(['confirmed']);
});

test('an answer that waited while the app slept does not set the clock back', async () => {
  const { api, clock } = open();
  fetch.mockImplementationOnce(async () => {
    const response = await reply(200, {})();
    vi.setSystemTime(Date.now() + 9 * 3_600_000);
    return response;
  });
  await api(contract.getToday, {});
  expect(clock.now()).toBe(new Date().toISOString());
});

test('a screen that is never opened again does not keep sent writes on the device for ever', async () => {
  const { add, cache, states } = open();
  const read = (route) => cache.queries.fetchQuery(cache.optionsFor(route, {}));
  await read(contract.listProjects);
  for (let count = 0; count < 250; count++) add('one of many');
  await pass(1000);
  await read(contract.getToday);
  expect(states()).toEqual(Array(200).fill('confirmed'));
});

test('what is needed offline stays current, whichever screen is open', async () => {
  environmentManager.setIsServer(() => false);
  const { cache } = open();
  const stop = cache.keepCurrent();
  await pass();
  cache.refresh(['tasks']);
  await pass(1000);
  expect(sent()).toEqual(['/me', '/today', '/today']);
  await pass(3_600_000);
  expect(sent().slice(3).sort()).toEqual(['/me', '/today']);
  stop();
});

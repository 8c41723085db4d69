import { contract } from '@tam/core/contract';
import { afterEach, beforeEach, vi } from 'vitest';
import { openAccount } from '../../app/src/sync/account';
import { memoryStorage } from './memory-storage';

// An account on a scripted network and fake timers.

export const fetch = vi.fn();
export const reply =
  (status, body = { type: '', title: '', status, code: 'no', detail: 'Because.' }) =>
  async () =>
    Response.json(body, { status, headers: { 'x-server-time': new Date().toISOString() } });
export const offline = () => Promise.reject(new TypeError('Network request failed'));
/** The server answers at once, and the answer takes this long to reach the app. */
export const slowly = (ms, answer) => () => {
  const response = answer();
  return new Promise((resolve) => setTimeout(resolve, ms, response));
};
export const sent = () =>
  fetch.mock.calls.map(([url, { body }]) => JSON.parse(body ?? '{}').title ?? new URL(url).pathname);
export const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);

export function open(storage = memoryStorage(), memberId = 'anna') {
  const events = { onSignedOut: vi.fn(), onRefused: vi.fn() };
  const device = { now: () => Date.now(), newId: () => crypto.randomUUID() };
  const account = openAccount(
    { url: 'http://127.0.0.1', memberId, token: 't' },
    { storage, device, ...events },
  );
  const add = (title) => account.outbox.add(contract.createTask, { title }, title);
  const tick = (id) => account.outbox.add(contract.moveTask, { id, to: 'done' }, id, { undoable: true });
  const clockIn = () =>
    account.outbox.upload(contract.createCheckIn, { type: 'in', photo: 'JPEG' }, 'Clock in', 'photo');
  const states = () => account.entries.list.getState().map(({ state }) => state);
  return { ...account, ...events, storage, add, tick, clockIn, states };
}

export function useScriptedNetwork() {
  beforeEach(() => {
    vi.useFakeTimers();
    vi.stubGlobal('fetch', fetch.mockReset().mockImplementation(reply(200, {})));
  });
  afterEach(() => void vi.useRealTimers());
}

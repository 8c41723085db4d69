import type { Problem } from '@tam/core/contract/problem';
import type { Storage } from '../ports/storage';
import { createApi, type Api } from './api';
import { createCache, type Cache, type Fetched } from './cache';
import { createOutbox, type Outbox } from './outbox';
import { createEntries, getRoute, type Entries, type Entry } from './outbox-entries';
import type { LaneParts } from './outbox-lane';
import { createServerClock, type ServerClock } from './server-clock';
import { shelfOf, type Shelf } from './shelf';

export interface SignIn {
  url: string;
  memberId: string;
  token: string;
}

/** All that a device holds for one member of one server. */
export interface Account extends SignIn {
  api: Api;
  clock: ServerClock;
  cache: Cache;
  entries: Entries;
  outbox: Outbox;
  drafts: Shelf<unknown>;
  /** Stops sending and forgets the server's answers. Unsent writes and drafts wait for this member's return. */
  close(): void;
}

interface AccountParts {
  storage: Storage;
  device: LaneParts['device'];
  onSignedOut(): void;
  onRefused(entry: Entry, problem: Problem): void;
}

export function openAccount(
  signIn: SignIn,
  { storage, device, onSignedOut, onRefused }: AccountParts,
): Account {
  const shelf = <Value>(name: string): Shelf<Value> =>
    shelfOf(storage.values, `v1 ${signIn.url} ${signIn.memberId} ${name} `);
  const numbers = shelf<number>('numbers');
  const answers = shelf<Fetched>('answers');

  const clock = createServerClock(device.now, numbers);
  const api = createApi({ ...signIn, onServerTime: clock.follow, onSignedOut });
  const entries = createEntries(shelf('outbox'), numbers);
  const cache = createCache(api, entries, answers);
  const onSent = (entry: Entry): void => cache.refresh(getRoute(entry).topics);
  const outbox = createOutbox({ api, entries, storage, device, now: clock.now, onSent, onRefused });

  function resume(): void {
    cache.restore();
    outbox.resume();
  }
  resume();
  const stopFollowingTabs = storage.tabs?.onStoreChange(resume);

  return {
    ...signIn,
    api,
    clock,
    cache,
    entries,
    outbox,
    drafts: shelf('drafts'),
    close() {
      stopFollowingTabs?.();
      outbox.stop();
      cache.queries.clear();
      for (const key of answers.keys()) answers.remove(key);
      for (const { key, state } of entries.list.getState()) if (state === 'confirmed') entries.remove(key);
    },
  };
}

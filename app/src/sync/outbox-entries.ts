import { contract, type Contract } from '@tam/core/contract';
import type { Topic } from '@tam/core/contract/live';
import type { OutputOf, RequestOf, Route } from '@tam/core/contract/route';
import type { Instant } from '@tam/core/time/instants';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Shelf } from './shelf';

/** A write as the device stores it. Later releases must be able to read it: add fields, never change one. */
export interface Entry<R extends Route = Route> {
  /** Its idempotency key. */
  key: string;
  order: number;
  route: R['name'];
  input: RequestOf<R>;
  /** What the user did, in their words, for the outbox screen. */
  label: string;
  /** When they did it, by the device's own clock and by the server's as far as the device knows it. */
  deviceAt: Instant;
  at: Instant;
  state: 'held' | 'waiting' | 'confirmed' | 'refused';
  /** The input field whose value waits in the blob store. */
  attachment?: string;
  serverErrors?: number;
  refusal?: string;
  answer?: OutputOf<R>;
  /** Counts up with each confirmed write, which tells whether an answer was fetched before or after it. */
  confirmation?: number;
}

/** A write that an answer may not show yet. Narrow it by `route`. */
export type Unsent = { [Name in keyof Contract]: Entry<Contract[Name]> }[keyof Contract];

export interface Entries {
  /** In the order of the user's actions. */
  list: StoreApi<Entry[]>;
  /** Throws where the store is full, since a write must be safe before it is shown. */
  add(entry: Entry): void;
  /** Goes ahead on a full store too, which only sending can empty. */
  save(entry: Entry): void;
  remove(key: string): void;
  confirm(entry: Entry, answer: unknown): void;
  confirmations(): number;
  /** Takes in what another tab has changed. */
  reload(): void;
}

export const getRoute = (entry: Pick<Entry, 'route'>): Route => contract[entry.route as keyof Contract];

/** Returns true if the write in `entry` can change a response that declares one of `topics`. */
export const affectsTopics = (entry: Pick<Entry, 'route'>, topics: readonly Topic[]): boolean =>
  getRoute(entry).topics.some((topic) => topics.includes(topic));

export const isPending = ({ state }: Entry): boolean => state === 'held' || state === 'waiting';

/** The writes to replay over an answer that was asked for after this many confirmations. */
export const unsentSince = (entries: Entry[], asOf: number): Unsent[] =>
  entries.filter((entry) => isPending(entry) || (entry.confirmation ?? 0) > asOf) as Unsent[];

/** Each entry has a key of its own in the store, so two tabs never overwrite each other's writes. */
export function createEntries(shelf: Shelf<Entry>, numbers: Shelf<number>): Entries {
  const inOrder = (entries: Entry[]): Entry[] => entries.sort((a, b) => a.order - b.order);
  // A tab that runs a newer release may have stored a write that only it can send.
  const isKnown = (entry?: Entry): entry is Entry => entry !== undefined && entry.route in contract;
  const stored = (): Entry[] => inOrder(shelf.keys().map(shelf.get).filter(isKnown));
  const list = createStore(stored);
  const without = (key: string): Entry[] => list.getState().filter((entry) => entry.key !== key);
  const confirmations = (): number => numbers.get('confirmations') ?? 0;

  function save(entry: Entry, store = shelf.set): void {
    store(entry.key, entry);
    list.setState(inOrder([...without(entry.key), entry]), true);
  }

  return {
    list,
    add: (entry) => save(entry, shelf.setDurably),
    save,
    confirmations,
    remove(key) {
      shelf.remove(key);
      list.setState(without(key), true);
    },
    confirm(entry, answer) {
      const confirmation = confirmations() + 1;
      numbers.set('confirmations', confirmation);
      save({ ...entry, state: 'confirmed', confirmation, answer: answer as Entry['answer'] });
    },
    reload: () => list.setState(stored(), true),
  };
}

import { Problem } from '@tam/core/contract/problem';
import type { OutputOf, RequestOf, Route } from '@tam/core/contract/route';
import { toInstant, type Instant } from '@tam/core/time/instants';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { TIMEOUT_MS } from './api';
import { isPending, type Entry } from './outbox-entries';
import { createLane, type LaneEvents, type LaneParts } from './outbox-lane';

export const UNDO_MS = 4000;

export type Outcome<Answer = unknown> =
  | { state: 'sent'; answer: Answer }
  | { state: 'refused'; problem: Problem }
  /** Kept on the device, and sent by itself later. */
  | { state: 'saved' };

export interface Outbox {
  /** True from a failed attempt until nothing waits any more. */
  stalled: StoreApi<boolean>;
  /** Stores a write, then sends it, and gives its key. An undoable one is held for UNDO_MS or until the next write. */
  add<R extends Route>(route: R, input: RequestOf<R>, label: string, options?: { undoable: boolean }): string;
  /** As `add`, with one large base64 field kept in the blob store. */
  upload<R extends Route>(
    route: R,
    input: RequestOf<R>,
    label: string,
    field: keyof RequestOf<R> & string,
  ): Promise<string>;
  /** What became of a write that was just added, as soon as that is known and after 10 s at the latest. */
  outcome<R extends Route>(key: string): Promise<Outcome<OutputOf<R>>>;
  /** Drops a write that is held or was refused. Any other may have reached the server, and stays. */
  discard(key: string): boolean;
  /** Puts a refused write back in its old place, ahead of those that may build on it. */
  retry(key: string): void;
  /** Tries now, without waiting out a backoff. */
  flush(): Promise<void>;
  /** Takes in what is stored, and sends it: at the start, and when another tab has changed it. */
  resume(): void;
  /** Ends the time for Undo. */
  release(): void;
  stop(): void;
}

interface OutboxParts extends LaneParts {
  now(): Instant;
  onSent(entry: Entry): void;
  /** Called for a refusal that nobody is waiting for. */
  onRefused(entry: Entry, problem: Problem): void;
}

export function createOutbox(parts: OutboxParts): Outbox {
  const { entries, storage, device } = parts;
  const all = entries.list.getState;
  const stalled = createStore(() => false);
  const listeners = new Map<string, (outcome: Outcome) => void>();
  let undoTime: { key: string; timer: ReturnType<typeof setTimeout> } | undefined;
  entries.list.subscribe((list) => list.some(isPending) || stalled.setState(false));

  function tell(key: string, outcome: Outcome): boolean {
    listeners.get(key)?.(outcome);
    if (outcome.state === 'saved') stalled.setState(all().some(isPending));
    return listeners.delete(key);
  }

  const events: LaneEvents = {
    onSent(entry, answer) {
      parts.onSent(entry);
      tell(entry.key, { state: 'sent', answer });
    },
    onRefused(entry, problem) {
      if (!tell(entry.key, { state: 'refused', problem })) parts.onRefused(entry, problem);
    },
    onStalled: (waiting) => waiting.forEach(({ key }) => tell(key, { state: 'saved' })),
  };
  const lanes = [createLane('writes', parts, events), createLane('uploads', parts, events)];

  async function flush(): Promise<void> {
    const held = all().find(({ state }) => state === 'held');
    if (held?.key !== undoTime?.key) {
      clearTimeout(undoTime?.timer);
      undoTime = held && { key: held.key, timer: setTimeout(release, UNDO_MS) };
    }
    await Promise.all(lanes.map((lane) => lane.flush()));
  }

  function endUndoTime(): void {
    clearTimeout(undoTime?.timer);
    undoTime = undefined;
    for (const entry of all()) if (entry.state === 'held') entries.save({ ...entry, state: 'waiting' });
  }

  function release(): void {
    endUndoTime();
    void flush();
  }

  function append(write: Omit<Entry, 'order'>): string {
    const entry = { ...write, order: (all().at(-1)?.order ?? 0) + 1 };
    endUndoTime();
    try {
      entries.add(entry);
      return entry.key;
    } catch {
      const problem = new Problem(507, 'store_full', 'This device has no free space.');
      parts.onRefused(entry, problem);
      throw problem;
    } finally {
      void flush();
    }
  }

  function newEntry(route: Route, input: object, label: string): Omit<Entry, 'order'> {
    // A create gets its id here, so that later writes can name it before the server has seen it.
    const needsId =
      route.status === 201 && route.body && 'id' in route.body.shape && !('id' in input && input.id);
    return {
      key: device.newId(),
      route: route.name,
      input: needsId ? { ...input, id: device.newId() } : input,
      label,
      deviceAt: toInstant(device.now()),
      at: parts.now(),
      state: 'waiting',
    };
  }

  return {
    stalled,
    flush,
    release,
    add: (route, input, label, options) =>
      append({ ...newEntry(route, input, label), state: options?.undoable ? 'held' : 'waiting' }),
    async upload(route, input, label, field) {
      const entry = newEntry(route, { ...input, [field]: '' }, label);
      await storage.blobs.put(entry.key, String(input[field]));
      try {
        return append({ ...entry, attachment: field });
      } catch (error) {
        void storage.blobs.remove(entry.key);
        throw error;
      }
    },
    outcome: (key) =>
      new Promise((resolve) => {
        const patience = setTimeout(() => tell(key, { state: 'saved' }), TIMEOUT_MS);
        listeners.set(key, (outcome) => {
          clearTimeout(patience);
          resolve(outcome as never);
        });
      }),
    discard(key) {
      const entry = all().find((each) => each.key === key);
      if (entry?.state !== 'held' && entry?.state !== 'refused') return false;
      entries.remove(key);
      if (entry.attachment) void storage.blobs.remove(key);
      return true;
    },
    retry(key) {
      const entry = all().find((each) => each.key === key);
      if (entry?.state !== 'refused') return;
      entries.save({ ...entry, state: 'waiting', serverErrors: 0, refusal: undefined });
      release();
    },
    resume() {
      entries.reload();
      for (const { key, state, answer, attachment, refusal = '' } of all()) {
        // The process may have been killed between the confirmation and the removal of the blob.
        if (state === 'confirmed' && attachment) void storage.blobs.remove(key);
        if (state === 'confirmed') tell(key, { state: 'sent', answer });
        if (state === 'refused') tell(key, { state, problem: new Problem(409, 'refused', refusal) });
      }
      void flush();
    },
    stop() {
      clearTimeout(undoTime?.timer);
      listeners.clear();
      for (const lane of lanes) lane.stop();
    },
  };
}

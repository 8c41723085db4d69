import { contract } from '@tam/core/contract';
import { Problem } from '@tam/core/contract/problem';
import { toInstant } from '@tam/core/time/instants';
import type { Device } from '../ports/device';
import type { Storage } from '../ports/storage';
import { isPassing, type Api } from './api';
import { getBackoffDelayMs } from './backoff';
import { getRoute, isPending, type Entries, type Entry } from './outbox-entries';

export interface LaneParts {
  api: Api;
  entries: Entries;
  storage: Storage;
  device: Pick<Device, 'now' | 'newId'>;
}

export interface LaneEvents {
  onSent(entry: Entry, answer: unknown): void;
  onRefused(entry: Entry, problem: Problem): void;
  /** The first of these could not be sent, and all of them wait for the next try. */
  onStalled(entries: Entry[]): void;
}

export interface Lane {
  /** Sends what waits, without waiting out a backoff. Resolves when the lane is empty or stalled. */
  flush(): Promise<void>;
  stop(): void;
}

const UPLOAD_TIMEOUT_MS = 240_000;
const MOST_SERVER_ERRORS = 3;

/** Sends its entries one at a time, in order. Uploads have a lane of their own, so they hold nothing up. */
export function createLane(name: 'writes' | 'uploads', parts: LaneParts, events: LaneEvents): Lane {
  const { api, entries, storage, device } = parts;
  const queued = (): Entry[] =>
    entries.list
      .getState()
      .filter((entry) => isPending(entry) && Boolean(entry.attachment) === (name === 'uploads'));
  let running: Promise<void> | undefined;
  let askedAgain = false;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  async function post(entry: Entry): Promise<unknown> {
    const { key, attachment } = entry;
    // Any delay between `x-sent-at` and the request's arrival is added to the recorded time. On a stalled
    // connection it could reach UPLOAD_TIMEOUT_MS, so a request with the default timeout checks connectivity first.
    if (attachment) await api(contract.getServerInfo, {});
    const input = attachment ? { ...entry.input, [attachment]: await storage.blobs.get(key) } : entry.input;
    const headers = {
      'idempotency-key': key,
      'x-acted-at': entry.deviceAt,
      'x-sent-at': toInstant(device.now()),
    };
    const timeoutMs = attachment ? UPLOAD_TIMEOUT_MS : undefined;
    return api(getRoute(entry), input, { headers, timeoutMs }).catch((problem: Problem) => {
      // No other write has this key. So it succeeded, before an upgrade changed how the server reads it.
      if (problem.code !== 'key_reused') throw problem;
    });
  }

  /**
   * Throws where the entry should be tried again. An answer that comes after signing out is dropped:
   * someone else may hold the device by then, and the write's key gets the same answer later.
   */
  async function send(entry: Entry): Promise<void> {
    try {
      const answer = await post(entry);
      if (stopped) return;
      entries.confirm(entry, answer);
      events.onSent(entry, answer);
      if (entry.attachment) await storage.blobs.remove(entry.key);
    } catch (error) {
      if (stopped || !(error instanceof Problem) || isPassing(error)) throw error;
      const serverErrors = (entry.serverErrors ?? 0) + 1;
      if (error.status === 500 && serverErrors < MOST_SERVER_ERRORS) {
        entries.save({ ...entry, serverErrors });
        throw error;
      }
      entries.save({ ...entry, state: 'refused', refusal: error.message });
      events.onRefused(entry, error);
    }
  }

  async function drain(): Promise<void> {
    if (storage.tabs) entries.reload();
    for (let [next] = queued(); next?.state === 'waiting' && !stopped; [next] = queued()) {
      await send(next);
      failures = 0;
    }
  }

  async function run(): Promise<void> {
    do {
      askedAgain = false;
      clearTimeout(retry);
      await (storage.tabs?.takeTurn(name, drain) ?? drain()).catch(() => {
        events.onStalled(queued());
        if (!stopped) retry = setTimeout(() => void flush(), getBackoffDelayMs(failures++));
      });
    } while (askedAgain && !stopped);
    running = undefined;
  }

  function flush(): Promise<void> {
    askedAgain = true;
    return queued()[0]?.state === 'waiting' ? (running ??= run()) : Promise.resolve();
  }

  return {
    flush,
    stop() {
      stopped = true;
      clearTimeout(retry);
    },
  };
}

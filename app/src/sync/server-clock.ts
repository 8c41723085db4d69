import { toInstant, type Instant } from '@tam/core/time/instants';
import { createStore } from 'zustand/vanilla';
import type { Shelf } from './shelf';

export interface ServerClock {
  now(): Instant;
  /** The server read its clock at some point during a request that took `tookMs`. */
  follow(serverTime: Instant, tookMs: number): void;
  onJump(listener: () => void): () => void;
}

/** Less than this is the network's delay, not a wrong clock. */
const TOLERANCE_MS = 5000;

/** The time by the server, so that a device whose clock is wrong still shows the right day and deadlines. */
export function createServerClock(deviceNow: () => number, numbers: Shelf<number>): ServerClock {
  const offset = createStore(() => numbers.get('clock-offset') ?? 0);
  return {
    now: () => toInstant(deviceNow() + offset.getState()),
    follow(serverTime, tookMs) {
      const measured = Date.parse(serverTime) - deviceNow();
      const aheadMs = offset.getState() - measured;
      // An answer can be hours old, where the app was put to sleep before it could read it.
      if (aheadMs > -TOLERANCE_MS && aheadMs < tookMs + TOLERANCE_MS) return;
      offset.setState(measured);
      numbers.set('clock-offset', measured);
    },
    onJump: offset.subscribe,
  };
}

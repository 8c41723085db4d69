import { toInstant, type Instant } from '@tam/core/time/instants';
import { createStore } from 'zustand/vanilla';
import type { Shelf } from './shelf';

export interface ServerClock {
  now(): Instant;
  follow(serverTime: Instant): void;
  onJump(listener: () => void): () => void;
}

/** Less than this is the network's delay, not a wrong clock. */
const TOLERANCE_MS = 5000;

/** The time by the server, so that a device whose clock is wrong still shows the right day and deadlines. */
export function createServerClock(deviceNow: () => number, numbers: Shelf<number>): ServerClock {
  const offset = createStore(() => numbers.get('clock-offset') ?? 0);
  return {
    now: () => toInstant(deviceNow() + offset.getState()),
    follow(serverTime) {
      const measured = Date.parse(serverTime) - deviceNow();
      if (Math.abs(measured - offset.getState()) < TOLERANCE_MS) return;
      offset.setState(measured);
      numbers.set('clock-offset', measured);
    },
    onJump: offset.subscribe,
  };
}

import { toInstant, type Instant } from '@tam/core/time/instants';

/** The source of all business time. SQL never asks the database for the time. */
export interface Clock {
  now(): Instant;
}

export const systemClock: Clock = { now: () => toInstant(Date.now()) };

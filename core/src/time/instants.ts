/** A moment, exactly as `Date.toISOString` writes it. Instants compare as text. */
export type Instant = string;

export const MINUTE_MS = 60_000;
export const DAY_MIN = 24 * 60;

export const toInstant = (epochMs: number): Instant => new Date(epochMs).toISOString();

export const addMinutes = (instant: Instant, minutes: number): Instant =>
  toInstant(Date.parse(instant) + minutes * MINUTE_MS);

const minuteOf = (instant: Instant): number => Math.floor(Date.parse(instant) / MINUTE_MS);

/** Seconds are dropped from both ends first, so 09:00:59 is 0 minutes after 09:00. May be negative. */
export const minutesBetween = (from: Instant, to: Instant): number => minuteOf(to) - minuteOf(from);

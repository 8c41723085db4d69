const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Returns the exponential backoff delay. `retryCount` is 0 for the first retry. */
export const getBackoffDelayMs = (retryCount: number): number =>
  Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** retryCount);

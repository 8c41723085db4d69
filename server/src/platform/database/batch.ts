import { setImmediate as endOfTurn } from 'node:timers/promises';

/**
 * Lets the look-ups made in one turn of the event loop share a query, and gives each caller all that it found.
 * Nothing is kept: a caller's query always starts after the call.
 */
export function batched<Key, Found>(load: (keys: Key[]) => Promise<Found>): (key: Key) => Promise<Found> {
  let waiting: Key[] = [];
  let found: Promise<Found> | undefined;

  async function loadWaiting(): Promise<Found> {
    await endOfTurn();
    const keys = waiting;
    [waiting, found] = [[], undefined];
    return load(keys);
  }

  return (key) => {
    waiting.push(key);
    return (found ??= loadWaiting());
  };
}

import type { Location, PositionResult } from '../../src/ports/location';

/** Starts a platform's stream of positions, and gives the way to end it. */
type Follow = (report: (result: PositionResult) => void, ask: boolean) => Promise<(() => void) | void>;

const FIRST_FIX_MS = 20_000;

export function locationFrom(follow: Follow): Location {
  const watch: Location['watch'] = (listener, { ask }) => {
    let stopped = false;
    // The stream stays open after this, so a fix that comes later still counts.
    const patience = setTimeout(() => report('unavailable'), FIRST_FIX_MS);
    function report(result: PositionResult): void {
      clearTimeout(patience);
      if (!stopped) listener(result);
    }
    const following = follow(report, ask).catch(() => report('unavailable'));
    return () => {
      stopped = true;
      clearTimeout(patience);
      void following.then((end) => end?.());
    };
  };

  function read(): Promise<PositionResult> {
    let stop: () => void;
    return new Promise<PositionResult>((resolve) => (stop = watch(resolve, { ask: true }))).finally(() =>
      stop(),
    );
  }

  return { watch, read };
}

import { Problem } from '@tam/core/contract/problem';
import type { OutputOf, RequestOf, Route } from '@tam/core/contract/route';
import { useEffect, useRef, useState } from 'react';
import { useAccount, useServices } from '../sync/context';
import { toast } from './toast';
import { useSingleFlight } from './use-single-flight';

/** "Saved on this phone", or what is true of a browser. */
export const useSavedHere = (): string =>
  `Saved on this ${useServices().device.kind === 'phone' ? 'phone' : 'device'}`;

export const messageOf = (error: unknown): string =>
  error instanceof Problem
    ? error.message
    : 'That did not work on this device. Check that it has free space, then try again.';

type Send = <R extends Route>(route: R, input: RequestOf<R>, label: string) => Promise<OutputOf<R> | null>;

/**
 * Puts a write in the outbox and waits for the server: gives its answer, or throws its refusal.
 * With no network it gives null, and tells the user that the write is not sent yet.
 */
export function useSend(): Send {
  const { outbox } = useAccount();
  const savedHere = useSavedHere();
  const onScreen = useRef(true);
  useEffect(() => {
    onScreen.current = true;
    return () => void (onScreen.current = false);
  }, []);

  return async (route, input, label) => {
    const key = outbox.add(route, input, label);
    const outcome = await outbox.outcome<typeof route>(key);
    if (outcome.state === 'sent') return outcome.answer;
    if (outcome.state === 'saved') {
      toast(`Not sent yet. ${savedHere}.`);
      return null;
    }
    // A form that is still open holds what was typed. Otherwise the outbox keeps it.
    if (onScreen.current) outbox.discard(key);
    throw outcome.problem;
  };
}

/** For a button that acts with no form: it is busy meanwhile, and a failure shows as a toast. */
export function useAction<Args extends unknown[]>(
  act: (...args: Args) => Promise<unknown>,
): { busy: boolean; onPress: (...args: Args) => void } {
  const [busy, setBusy] = useState(false);
  const runSingleFlight = useSingleFlight();
  function runAction(args: Args): Promise<unknown> {
    setBusy(true);
    return act(...args)
      .catch((error: unknown) => toast(messageOf(error), { durationMs: 8000 }))
      .finally(() => setBusy(false));
  }
  function onPress(...args: Args): void {
    // Calls that differ in their first argument may run concurrently.
    const [key] = args;
    runSingleFlight(() => runAction(args), key);
  }
  return { busy, onPress };
}

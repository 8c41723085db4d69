import { useReducer } from 'react';
import { useAccount } from './context';

/** A value that this member keeps on this device, across restarts. Set `undefined` to drop it. */
export function useDraft<Value>(name: string): [Value | undefined, (value: Value | undefined) => void] {
  const { drafts } = useAccount();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  function setDraft(value: Value | undefined): void {
    if (value === undefined) drafts.remove(name);
    else drafts.set(name, value);
    redraw();
  }
  return [drafts.get(name) as Value | undefined, setDraft];
}

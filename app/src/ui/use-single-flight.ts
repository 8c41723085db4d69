import { useState } from 'react';

/**
 * Returns a function that runs `action` unless an action with the same `key` is still pending.
 * On a slow phone, a second tap can arrive before the button re-renders as disabled.
 */
export function useSingleFlight(): (action: () => Promise<unknown>, key?: unknown) => void {
  const [pendingKeys] = useState(() => new Set());
  return (action, key) => {
    if (pendingKeys.has(key)) return;
    const result = action();
    pendingKeys.add(key);
    void result.finally(() => pendingKeys.delete(key));
  };
}

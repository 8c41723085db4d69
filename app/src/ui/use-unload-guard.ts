import { useEffect } from 'react';
import { useServices } from '../sync/context';

/** Makes the browser confirm a page unload while `hasUnsavedInput` is true. No-op on a phone. */
export function useUnloadGuard(hasUnsavedInput = false): void {
  const { device } = useServices();
  useEffect(() => (hasUnsavedInput ? device.addUnloadGuard?.() : undefined), [device, hasUnsavedInput]);
}

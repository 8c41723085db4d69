import { del, get, set } from 'idb-keyval';
import { createMMKV } from 'react-native-mmkv';
import type { Storage } from '../../src/ports/storage';

export const browserStorage: Storage = {
  values: createMMKV({ id: 'tam' }),
  blobs: { put: set, get, remove: del },
  tabs: {
    onStoreChange(listener) {
      window.addEventListener('storage', listener);
      return () => window.removeEventListener('storage', listener);
    },
    // Plain HTTP has no locks. Two tabs may then send the same write, which its idempotency key makes harmless.
    takeTurn: async (name, work) => (window.isSecureContext ? navigator.locks.request(name, work) : work()),
  },
};

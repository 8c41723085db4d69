import { getRandomValues } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';
import type { Storage } from '../../src/ports/storage';
import type { Secrets } from '../common/auth';

// iOS may start the app while the phone is locked, when the default level would hide the store's key.
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const phoneSecrets: Secrets = {
  getString: (key) => SecureStore.getItem(key, KEYCHAIN) ?? undefined,
  set: (key, value) => SecureStore.setItem(key, value, KEYCHAIN),
};

/** 24 random bytes are 32 characters of base64, the longest key that MMKV takes. */
function encryptionKey(): string {
  const known = phoneSecrets.getString('store-key');
  if (known) return known;
  const key = btoa(String.fromCharCode(...getRandomValues(new Uint8Array(24))));
  phoneSecrets.set('store-key', key);
  return key;
}

/** Among the documents, since the system may empty the cache before a photo is sent. */
const blobFile = (id: string): File => new File(Paths.document, `outbox-${id}`);

const later = (work: () => void): Promise<void> => Promise.resolve().then(work);

export const openPhoneStorage = (): Storage => ({
  values: createMMKV({
    id: 'tam',
    encryptionKey: encryptionKey(),
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  }),
  blobs: {
    put: (id, base64) => later(() => blobFile(id).write(base64, { encoding: 'base64' })),
    get: async (id) => (blobFile(id).exists ? blobFile(id).base64() : undefined),
    remove: (id) => later(() => blobFile(id).exists && blobFile(id).delete()),
  },
});

import type { Storage } from '../../app/src/ports/storage';

/** A device's disk: it outlives the accounts that are opened on it. */
export function memoryStorage(): Storage & { photos: Map<string, string> } {
  const values = new Map<string, string>();
  const photos = new Map<string, string>();
  return {
    photos,
    values: {
      getString: (key) => values.get(key),
      set: (key, value) => void values.set(key, value),
      remove: (key) => values.delete(key),
      getAllKeys: () => [...values.keys()],
    },
    blobs: {
      put: async (id, photo) => void photos.set(id, photo),
      get: async (id) => photos.get(id),
      remove: async (id) => void photos.delete(id),
    },
  };
}

import type { KeyValueStore } from '../ports/storage';

/** JSON values under one prefix of the device's store. */
export interface Shelf<Value> {
  get(key: string): Value | undefined;
  set(key: string, value: Value): void;
  remove(key: string): void;
  keys(): string[];
}

export function shelfOf<Value>(store: KeyValueStore, prefix: string): Shelf<Value> {
  return {
    get(key) {
      const text = store.getString(prefix + key);
      return text === undefined ? undefined : (JSON.parse(text) as Value);
    },
    set: (key, value) => store.set(prefix + key, JSON.stringify(value)),
    remove: (key) => void store.remove(prefix + key),
    keys: () => store.getAllKeys().flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : [])),
  };
}

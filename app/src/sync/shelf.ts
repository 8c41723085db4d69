import type { KeyValueStore } from '../ports/storage';

/** JSON values under one prefix of the device's store. */
export interface Shelf<Value> {
  get(key: string): Value | undefined;
  /** Where the store is full, the value lasts only as long as the app runs. */
  set(key: string, value: Value): void;
  /** Throws where the store is full. */
  setDurably(key: string, value: Value): void;
  remove(key: string): void;
  keys(): string[];
}

export function shelfOf<Value>(store: KeyValueStore, prefix: string): Shelf<Value> {
  const overflow = new Map<string, Value>();

  function setDurably(key: string, value: Value): void {
    store.set(prefix + key, JSON.stringify(value));
    overflow.delete(key);
  }

  return {
    setDurably,
    get(key) {
      if (overflow.has(key)) return overflow.get(key);
      const text = store.getString(prefix + key);
      return text === undefined ? undefined : (JSON.parse(text) as Value);
    },
    set(key, value) {
      try {
        setDurably(key, value);
      } catch {
        overflow.set(key, value);
      }
    },
    remove(key) {
      overflow.delete(key);
      store.remove(prefix + key);
    },
    keys() {
      const stored = store
        .getAllKeys()
        .flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : []));
      return [...new Set([...stored, ...overflow.keys()])];
    },
  };
}

export interface KeyValueStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): unknown;
  getAllKeys(): string[];
}

/** For what is too large for the key-value store: photos that wait to be sent, in base64. */
export interface BlobStore {
  put(id: string, base64: string): Promise<void>;
  get(id: string): Promise<string | undefined>;
  remove(id: string): Promise<void>;
}

/** How browser tabs that share one store keep out of each other's way. */
export interface Tabs {
  onStoreChange(listener: () => void): () => void;
  /** Runs `work` once no other tab runs work of this name. */
  takeTurn(name: string, work: () => Promise<void>): Promise<void>;
}

export interface Storage {
  values: KeyValueStore;
  blobs: BlobStore;
  tabs?: Tabs;
}

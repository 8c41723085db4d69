import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

export interface PhotoStore {
  read(path: string): Promise<Buffer>;
}

export function diskPhotos(dataDir: string): PhotoStore {
  return { read: (path) => readFile(join(dataDir, path)) };
}

import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Paths are relative, such as `checkins/<company>/<id>.jpg`. */
export interface PhotoStore {
  /** Once this resolves, the photo survives a power cut. */
  write(path: string, jpeg: Buffer): Promise<void>;
  read(path: string): Promise<Buffer | null>;
  remove(path: string): Promise<void>;
}

const isMissing = (error: unknown): boolean => (error as NodeJS.ErrnoException).code === 'ENOENT';

/** A new name is safe only when the folder that lists it has been flushed too. */
async function flushFolder(path: string): Promise<void> {
  // Windows cannot flush a folder.
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

let lastFlush: Promise<unknown> = Promise.resolve();
const nextFlushes = new Map<string, Promise<void>>();

/** Files that are written while a flush is under way share the next one. */
function sharedFlush(folder: string): Promise<void> {
  let flush = nextFlushes.get(folder);
  if (!flush) {
    flush = lastFlush.then(() => {
      nextFlushes.delete(folder);
      return flushFolder(folder);
    });
    nextFlushes.set(folder, flush);
    lastFlush = Promise.allSettled([flush]);
  }
  return flush;
}

async function writeDurably(file: string, content: Buffer): Promise<void> {
  await writeFile(file, content, { flush: true, mode: 0o640 });
  await sharedFlush(dirname(file));
}

export function diskPhotos(dataDir: string): PhotoStore {
  async function createFolder(folder: string): Promise<void> {
    await mkdir(join(dataDir, folder), { recursive: true });
    for (let made = folder; made !== '.'; made = dirname(made)) await flushFolder(join(dataDir, made, '..'));
  }

  return {
    async write(path, jpeg) {
      try {
        await writeDurably(join(dataDir, path), jpeg);
      } catch (error) {
        if (!isMissing(error)) throw error;
        await createFolder(dirname(path));
        await writeDurably(join(dataDir, path), jpeg);
      }
    },
    read: (path) =>
      readFile(join(dataDir, path)).catch((error: unknown) => {
        if (isMissing(error)) return null;
        throw error;
      }),
    remove: (path) => rm(join(dataDir, path), { force: true }),
  };
}

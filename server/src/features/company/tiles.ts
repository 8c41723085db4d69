import { MAX_ZOOM, type companyRoutes } from '@tam/core/company/contract';
import { Problem } from '@tam/core/contract/problem';
import type { FileAnswer, InputOf } from '@tam/core/contract/route';
import { LRUCache } from 'lru-cache';
import type { Read } from '../../platform/context';

// OpenStreetMap asks an app to name itself, which a phone's web view cannot, and to keep tiles for a week.
const USER_AGENT = 'TaskAttendanceManagement/1.0';
const KEEP_SECONDS = 7 * 24 * 60 * 60;
const TIMEOUT_MS = 4000;

const tiles = new LRUCache<string, Uint8Array>({
  maxSize: 16 * 1024 * 1024,
  sizeCalculation: (tile) => tile.length,
  ttl: KEEP_SECONDS * 1000,
  async fetchMethod(url) {
    const response = await fetch(url, {
      headers: { 'user-agent': USER_AGENT },
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const content = Buffer.from(await response.arrayBuffer());
    if (response.ok && response.headers.get('content-type')?.startsWith('image/')) return content;
    throw new Error(`The tile server answered ${response.status} with no image.`);
  },
});

/** Not a 5xx: the map works without tiles, and this server is well. */
const noTile = (): Problem =>
  new Problem(404, 'no_tile', 'The map has no picture of this place at the moment.');

export async function getTile(
  { runtime }: Read,
  input: InputOf<typeof companyRoutes.getTile>,
): Promise<FileAnswer> {
  const tile = { z: Number(input.z), x: Number(input.x), y: Number(input.y) };
  if (tile.z > MAX_ZOOM || Math.max(tile.x, tile.y) >= 2 ** tile.z) throw noTile();
  const url = runtime.settings.TILE_URL.replace(/\{([zxy])\}/g, (_, axis: keyof typeof tile) =>
    String(tile[axis]),
  );
  const content = await tiles.fetch(url).catch((error: Error) => {
    runtime.log.warn({ cause: error.message }, 'A map tile could not be fetched');
  });
  if (!content) throw noTile();
  return { content, cacheSeconds: KEEP_SECONDS };
}

import { createHash } from 'node:crypto';
import { MOST_PHOTO_BYTES } from '@tam/core/check-ins/contract';
import { badInput, Problem } from '@tam/core/contract/problem';
import sharp from 'sharp';
import { stripJpeg, type StrippedJpeg } from './strip-jpeg';

const DECODE_OPTIONS = { limitInputPixels: 25_000_000, failOn: 'warning' } as const;
const TOO_LARGE = 'The photo is larger than 4 MiB. Take a smaller one.';

// No photo is opened twice, so libvips's cache would only hold on to memory.
sharp.cache(false);

const createInvalidPhotoError = (): Problem =>
  badInput('photo', 'The photo must be a whole JPEG of at most 25 megapixels. Take it again.');

/** Rejects unless the whole image decodes. Re-encodes it only if its EXIF orientation requires a rotation. */
async function validateAndOrient(original: Buffer, { bytes, heightPx }: StrippedJpeg): Promise<Buffer> {
  const hasMetadata = original.length !== bytes.length;
  const { orientation = 1 } = hasMetadata ? await sharp(original, DECODE_OPTIONS).metadata() : {};
  if (orientation !== 1) return sharp(original, DECODE_OPTIONS).autoOrient().jpeg({ quality: 85 }).toBuffer();
  // Reading the last row decodes all rows before it. A downscaled decode misses errors in the last 64 rows.
  const lastRowPixel = { left: 0, top: heightPx - 1, width: 1, height: 1 };
  await sharp(bytes, DECODE_OPTIONS).extract(lastRowPixel).raw().toBuffer();
  return bytes;
}

interface ParsedPhoto {
  original: Buffer;
  stripped: StrippedJpeg;
  /** The SHA-256 of the image without its metadata, so editing the metadata does not change it. */
  hash: string;
}

/** Checks the size and the segment structure of the JPEG in `base64`, without decoding its pixels. */
export function parsePhoto(base64: string): ParsedPhoto {
  const original = Buffer.from(base64, 'base64');
  if (original.length > MOST_PHOTO_BYTES)
    throw new Problem(413, 'too_large', TOO_LARGE, { photo: TOO_LARGE });
  const stripped = stripJpeg(original);
  if (!stripped) throw createInvalidPhotoError();
  return { original, stripped, hash: createHash('sha256').update(stripped.bytes).digest('base64url') };
}

/** Returns the JPEG to store: upright and without metadata. Rejects with a 400 unless it decodes completely. */
export async function preparePhoto({ original, stripped }: ParsedPhoto): Promise<Buffer> {
  try {
    return await validateAndOrient(original, stripped);
  } catch {
    throw createInvalidPhotoError();
  }
}

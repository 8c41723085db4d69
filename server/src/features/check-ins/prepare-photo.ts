import { createHash } from 'node:crypto';
import { MOST_PHOTO_BYTES } from '@tam/core/check-ins/contract';
import { badInput, Problem } from '@tam/core/contract/problem';
import sharp from 'sharp';
import { stripJpeg } from './strip-jpeg';

const STRICTLY = { limitInputPixels: 25_000_000, failOn: 'warning' } as const;
const TOO_LARGE = 'The photo is larger than 4 MiB. Take a smaller one.';

// No photo is opened twice, so libvips's cache would only hold on to memory.
sharp.cache(false);

const unreadable = (): Problem =>
  badInput('photo', 'The photo must be a whole JPEG of at most 25 megapixels. Take it again.');

/** Throws unless the whole picture decodes. Only one that lies on its side is encoded again. */
async function upright(sent: Buffer, bare: Buffer): Promise<Buffer> {
  const { orientation = 1 } = sent.length === bare.length ? {} : await sharp(sent, STRICTLY).metadata();
  if (orientation !== 1) return sharp(sent, STRICTLY).autoOrient().jpeg({ quality: 85 }).toBuffer();
  // Asking for a few pixels still reads every byte, and lets the decoder work at an eighth of the size.
  await sharp(bare, STRICTLY).resize(16, 16, { fit: 'fill', kernel: 'linear' }).raw().toBuffer();
  return bare;
}

/** The JPEG to store, upright and without metadata, and a hash that changing only metadata cannot change. */
export async function preparePhoto(base64: string): Promise<{ jpeg: Buffer; hash: string }> {
  const sent = Buffer.from(base64, 'base64');
  if (sent.length > MOST_PHOTO_BYTES) throw new Problem(413, 'too_large', TOO_LARGE, { photo: TOO_LARGE });
  const bare = stripJpeg(sent);
  const jpeg = bare && (await upright(sent, bare).catch(() => null));
  if (!jpeg) throw unreadable();
  return { jpeg, hash: createHash('sha256').update(bare).digest('base64url') };
}

import { notFound, refused } from '@tam/core/contract/problem';
import type { FileAnswer } from '@tam/core/contract/route';
import { sql } from 'kysely';
import sharp from 'sharp';
import { loadPerson } from '../../access/people';
import { assertCanReview, circleOf } from '../../access/review';
import type { Read, Write } from '../../platform/context';
import { findCheckIn, lockForReview } from './find';

const THUMBNAIL = { width: 240, height: 320, withoutEnlargement: true };

async function readPhoto(read: Read, id: string): Promise<Buffer> {
  const { memberId, photoPath } = await findCheckIn(read, id);
  assertCanReview(read.actor, await loadPerson(read, memberId));
  const jpeg = photoPath && (await read.runtime.photos.read(photoPath));
  if (!jpeg) throw notFound('photo');
  return jpeg;
}

export const getPhoto = async (read: Read, { id }: { id: string }): Promise<FileAnswer> => ({
  content: await readPhoto(read, id),
});

/** Made on demand: most photos are never looked at, and erasing one leaves no copy behind. */
export async function getThumbnail(read: Read, { id }: { id: string }): Promise<FileAnswer> {
  const photo = sharp(await readPhoto(read, id));
  return { content: await photo.resize(THUMBNAIL).jpeg({ quality: 70 }).toBuffer() };
}

export async function pickReferencePhoto(write: Write, { id }: { id: string }): Promise<void> {
  const [person, checkIn] = await lockForReview(write, id);
  if (!checkIn.photoPath) throw notFound('photo');
  if (checkIn.status === 'rejected') {
    throw refused('rejected_photo', 'This check-in was rejected. Pick the photo of another one.');
  }
  await write.db
    .updateTable('check_ins')
    .set('pickedAsReference', sql`id = ${id}`)
    .where('memberId', '=', person.id)
    .where((row) => row.or({ id, pickedAsReference: true }))
    .where('photoPath', 'is not', null)
    .execute();
  write.hint('check-ins', id, circleOf(person));
}

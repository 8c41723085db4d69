import { randomUUID } from 'node:crypto';
import type { Page } from '@tam/core/contract/output';
import { notFound } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import type { sourceRoutes } from '@tam/core/sources/contract';
import type { Meeting } from '@tam/core/sources/entities';
import type { SelectQueryBuilder } from 'kysely';
import { loadPeople } from '../../access/people';
import { assertCanEditSource } from '../../access/sources';
import type { Read, Scope, Write } from '../../platform/context';
import { paged } from '../../platform/database/paging';
import type { Tables } from '../../platform/database/tables';
import { progressOf } from './progress';

type Routes = typeof sourceRoutes;

const selectMeetings = ({ db, companyId }: Scope): SelectQueryBuilder<Tables, 'meetings', Meeting> =>
  db
    .selectFrom('meetings')
    .selectAll()
    .select(progressOf('meetings'))
    .where('companyId', '=', companyId)
    .where('deletedAt', 'is', null);

/** Someone who has since left may still have attended. */
async function assertInCompany(scope: Scope, memberIds: string[]): Promise<void> {
  memberIds.forEach(await loadPeople(scope, memberIds));
}

export const listMeetings = (read: Read, paging: InputOf<Routes['listMeetings']>): Promise<Page<Meeting>> =>
  paged(selectMeetings(read), paging, ['heldAt', 'seq'], 'desc');

export const getMeeting = (scope: Scope, { id }: { id: string }): Promise<Meeting> =>
  selectMeetings(scope)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('meeting'));

export async function createMeeting(write: Write, input: InputOf<Routes['createMeeting']>): Promise<Meeting> {
  const meeting = {
    id: input.id ?? randomUUID(),
    companyId: write.companyId,
    ownerId: write.actor.id,
    title: input.title,
    heldAt: input.heldAt ?? write.actedAt,
    notes: input.notes ?? '',
    attendeeIds: input.attendeeIds ?? [],
  };
  await assertInCompany(write, meeting.attendeeIds);
  await write.db.insertInto('meetings').values(meeting).execute();
  write.hint('sources', meeting.id, 'everyone');
  return getMeeting(write, meeting);
}

export async function updateMeeting(write: Write, edit: InputOf<Routes['updateMeeting']>): Promise<Meeting> {
  await assertCanEditSource(write, 'meeting', edit.id);
  if (edit.attendeeIds) await assertInCompany(write, edit.attendeeIds);
  await write.db
    .updateTable('meetings')
    .set({ ...edit, notes: edit.notes === null ? '' : edit.notes })
    .where('id', '=', edit.id)
    .execute();
  write.hint('sources', edit.id, 'everyone');
  if (edit.title) write.hint('tasks', null, 'everyone');
  return getMeeting(write, edit);
}

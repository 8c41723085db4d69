import type { Page } from '@tam/core/contract/output';
import { notAllowed, notFound } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import type { Notification, notificationRoutes } from '@tam/core/notifications/contract';
import type { Read, Write } from '../../platform/context';
import { paged } from '../../platform/database/paging';

type Routes = typeof notificationRoutes;

export const listNotifications = (
  { db, actor }: Read,
  input: InputOf<Routes['listNotifications']>,
): Promise<Page<Notification>> =>
  paged(db.selectFrom('notifications').selectAll().where('memberId', '=', actor.id), input, ['seq'], 'desc');

export async function markNotification(
  write: Write,
  { id, read }: InputOf<Routes['markNotification']>,
): Promise<Notification> {
  const { db, companyId, actor } = write;
  const notification = await db
    .selectFrom('notifications')
    .selectAll()
    .where('id', '=', id)
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow(() => notFound('notification'));
  if (notification.memberId !== actor.id) throw notAllowed();
  await db.updateTable('notifications').set({ read }).where('id', '=', id).execute();
  write.hint('notifications', id, [actor.id]);
  return { ...notification, read };
}

export async function markAllRead(write: Write): Promise<void> {
  const { db, actor, actedAt } = write;
  await db
    .updateTable('notifications')
    .set({ read: true })
    .where('memberId', '=', actor.id)
    .where('read', '=', false)
    .where('at', '<=', actedAt)
    .execute();
  write.hint('notifications', null, [actor.id]);
}

import { notAllowed, notFound } from '@tam/core/contract/problem';
import type { SharedSource } from '@tam/core/sources/entities';
import { canManage } from '@tam/core/sources/rights';
import type { Actor, Read } from '../platform/context';

export const SOURCE_TABLES = { project: 'projects', process: 'processes', meeting: 'meetings' } as const;

export function assertCanManage(actor: Actor, creatorId: string): void {
  if (!canManage(actor, creatorId)) throw notAllowed();
}

/** A source never changes its owner, so this needs no lock. */
export async function assertCanEditSource(read: Read, source: SharedSource, id: string): Promise<void> {
  const { ownerId } = await read.db
    .selectFrom(SOURCE_TABLES[source])
    .select('ownerId')
    .where('id', '=', id)
    .where('companyId', '=', read.companyId)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(() => notFound(source));
  assertCanManage(read.actor, ownerId);
}

import { sql } from 'kysely';
import type { Runtime, Tx } from '../platform/context';
import { transact } from '../platform/transaction';
import { inBatches } from './settle';

/** Enough to keep the database and the processor busy together, and few enough to leave connections for requests. */
const BATCHES_AT_ONCE = 3;

/**
 * Works through every member whose moment has come, however long ago, in locked batches. A batch that fails
 * is tried again member by member, so that nobody is held up by a colleague.
 */
export async function forDueMembers(
  runtime: Runtime,
  moment: 'settleAt' | 'remindAt',
  handle: (tx: Tx, memberIds: string[]) => Promise<void>,
): Promise<void> {
  const { rows } = await sql<{ companyId: string; memberIds: string[] }>`
    select "companyId", array_agg(id) as "memberIds" from members
    where ${sql.ref(moment)} <= ${runtime.clock.now()} group by "companyId"
  `.execute(runtime.db);
  const batches = rows
    .flatMap(({ companyId, memberIds }) => inBatches(memberIds).map((ids) => ({ companyId, ids })))
    .values();

  const failures: unknown[] = [];
  async function attempt(companyId: string, ids: string[]): Promise<void> {
    try {
      await transact(runtime, { companyId }, async (tx) => {
        await tx.lock(ids);
        await handle(tx, ids);
      });
    } catch (error) {
      if (ids.length === 1) failures.push(error);
      else for (const id of ids) await attempt(companyId, [id]);
    }
  }
  async function work(): Promise<void> {
    for (const { companyId, ids } of batches) await attempt(companyId, ids);
  }
  await Promise.all(Array.from({ length: BATCHES_AT_ONCE }, work));
  if (failures.length > 0) throw failures[0];
}

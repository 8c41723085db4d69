import { randomUUID } from 'node:crypto';
import type { Instant } from '@tam/core/time/instants';
import { sql } from 'kysely';
import type { Runtime, Signal, Tx } from './context';
import { statement } from './database/statement';
import { saveNotices, type Notice } from './notices';

interface TransactionOptions {
  companyId: string;
  /** Takes the company's lock alone, where other transactions share it. */
  companyWide?: boolean;
  /** Nobody is notified of their own action. */
  actorId?: string;
  now?: Instant;
}

const lockCompanyAlone = statement(
  ({ id }: { id: string }) => sql`select pg_advisory_xact_lock(hashtextextended(${id}, 1))`,
);
const shareCompanyLock = statement(
  ({ id }: { id: string }) => sql`select pg_advisory_xact_lock_shared(hashtextextended(${id}, 1))`,
);
const lockMembers = statement(
  ({ ids }: { ids: string[] }) =>
    sql`select pg_advisory_xact_lock(hashtextextended(id, 0)) from unnest(${ids}::text[]) as id`,
);

/** Commits a change together with its notifications and jobs, then tells the open sockets. */
export async function transact<Result>(
  runtime: Runtime,
  { companyId, companyWide = false, actorId, now = runtime.clock.now() }: TransactionOptions,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  const notices: (Notice & { id: string })[] = [];
  const signals: Signal[] = [];
  const locked = new Set<string>();

  const result = await runtime.transaction(async (db, send) => {
    const tx: Tx = {
      runtime,
      db,
      companyId,
      now,
      send,
      async lock(memberIds) {
        const wanted = memberIds.filter((id) => !locked.has(id)).sort();
        if (companyWide || wanted.length === 0) return;
        for (const id of wanted) locked.add(id);
        await db.executeQuery(lockMembers({ ids: wanted }));
      },
      notify(notice) {
        if (notice.memberId === actorId && !notice.evenToActor) return;
        const id = randomUUID();
        notices.push({ ...notice, id });
        tx.hint('notifications', id, [notice.memberId]);
      },
      hint: (topic, id, audience) => void signals.push({ companyId, audience, message: { topic, id } }),
      recheckSockets: (audience) => void signals.push({ companyId, audience, message: 'recheck' }),
    };
    // Company-wide work takes no other lock, and must not read the clock before it holds this one.
    if (companyWide) await db.executeQuery(lockCompanyAlone({ id: companyId }));
    else send(shareCompanyLock({ id: companyId }));
    const outcome = await work(tx);
    if (notices.length > 0) send(saveNotices({ companyId, at: now, notices: JSON.stringify(notices) }));
    return outcome;
  });

  // NOTIFY inside the transaction would make every commit in the database wait for the one before it.
  runtime.publish(signals);
  return result;
}

import { addDays, earliest, type LocalDate } from '@tam/core/time/dates';
import type { Instant } from '@tam/core/time/instants';
import { loadPeople } from '../access/people';
import type { Audience, Tx } from '../platform/context';
import { announce } from './announce';
import { differenceOf, type Difference } from './difference';
import { loadLedgers, type Pass } from './load-ledgers';
import { replay, startOfReplay } from './replay';
import { saveDifferences } from './save';

/** The dates whose facts changed. With no `to`, every date from then on. */
interface Changed {
  from: LocalDate;
  to?: LocalDate | null;
}

/** For each member, the first date to derive again; null where only the days that are still open are left. */
type Backlog = Map<string, LocalDate | null>;

// These bound what is in memory at once, and how long other requests wait for the processor.
const MEMBERS_PER_BATCH = 100;
const DAYS_PER_PASS = 31;
/** Whatever the zone, a day that has begun and is still open lies this close to the date in UTC. */
const OPEN_DAYS = { behind: 4, ahead: 2 };
/** A change to one date can move a check-in to or from the dates this close to it. */
const RIPPLE_DAYS = 2;

export const inBatches = (memberIds: readonly string[]): string[][] =>
  Array.from({ length: Math.ceil(memberIds.length / MEMBERS_PER_BATCH) }, (_, index) =>
    memberIds.slice(index * MEMBERS_PER_BATCH, (index + 1) * MEMBERS_PER_BATCH),
  );

/** The days that are still open all fall in the last pass, which works out when each member is next due. */
function nextPass(backlog: Backlog, now: Instant, recount: boolean): Pass {
  const utcDate = now.slice(0, 10);
  const from = [...backlog.values()].filter((date) => date !== null).reduce(earliest, addDays(utcDate, -1));
  const to = addDays(from, DAYS_PER_PASS - 1);
  const isLast = to >= addDays(utcDate, -OPEN_DAYS.behind);
  return { from, to: isLast ? addDays(utcDate, OPEN_DAYS.ahead) : to, isLast, recount };
}

/** Settles the earliest stretch of the backlog, in one round trip, and gives what is left. */
async function runPass(tx: Tx, backlog: Backlog, now: Instant, changed?: Changed): Promise<Backlog> {
  const pass = nextPass(backlog, now, changed !== undefined);
  const memberIds = [...backlog.keys()];
  const [ledgers, people] = await Promise.all([loadLedgers(tx, memberIds, pass), loadPeople(tx, memberIds)]);
  const moreChanged = changed !== undefined && (!changed.to || addDays(changed.to, RIPPLE_DAYS) > pass.to);

  const left: Backlog = new Map();
  const differences: Difference[] = [];
  for (const ledger of ledgers) {
    const from = startOfReplay(ledger, backlog.get(ledger.memberId) ?? null, now);
    if (from < pass.from || (from > pass.to && !pass.isLast)) {
      left.set(ledger.memberId, from);
      continue;
    }
    const replayed = replay(ledger, from, pass, now);
    differences.push(differenceOf(ledger, replayed, now));
    const goesOn = moreChanged || replayed.affectsLaterDays;
    if (!pass.isLast) left.set(ledger.memberId, goesOn ? addDays(pass.to, 1) : replayed.progress.openFrom);
  }
  saveDifferences(tx, differences);
  announce(tx, differences, people);
  return left;
}

async function idsOf({ db, companyId }: Tx, members: Audience): Promise<readonly string[]> {
  if (members !== 'everyone') return members;
  const everyone = await db.selectFrom('members').select('id').where('companyId', '=', companyId).execute();
  return everyone.map(({ id }) => id);
}

/**
 * Brings these members' days, records, badges, streaks and points in line with their facts and the time.
 * Nothing else writes those, and locked months are left as they are. The caller holds the members' locks.
 * Without `changed`, only what time has changed is settled.
 */
export async function settle(tx: Tx, members: Audience, changed?: Changed): Promise<void> {
  // Read under the lock: a request that waited behind the tick must not reopen the day that the tick closed.
  const now = tx.runtime.clock.now();
  const from = changed ? addDays(changed.from, -RIPPLE_DAYS) : null;
  // A holiday next month changes no day that exists yet.
  if (members === 'everyone' && from && from > addDays(now.slice(0, 10), OPEN_DAYS.ahead)) return;

  const batches = inBatches(await idsOf(tx, members)).values();
  async function work(): Promise<void> {
    for (const batch of batches) {
      let backlog: Backlog = new Map(batch.map((id) => [id, from]));
      while (backlog.size > 0) backlog = await runPass(tx, backlog, now, changed);
    }
  }
  // The database reads one batch while the processor judges another.
  await Promise.all([work(), work()]);
}

import { hint } from '@tam/core/contract/live';
import type { Instant } from '@tam/core/time/instants';
import type { Server } from '@tam/server/create-server';
import { sql } from 'kysely';
import type { SettableClock } from './settable-clock';

interface ClockMove {
  now: Instant | null;
  /** Going back also undoes what was judged since, which would be slow on a database of many companies. */
  rewinds: boolean;
}

/** Stops the clock at an instant, or lets it run again, and runs the minute tick. */
export async function moveClock(
  server: Server,
  clock: SettableClock,
  { now, rewinds }: ClockMove,
): Promise<void> {
  const { runtime } = server;
  const before = clock.now();
  clock.stoppedAt = now;
  if (clock.now() < before) {
    // Both are planned ahead from the old time, which a real clock never goes back on.
    const settleAt = rewinds ? sql`'epoch'` : sql`"settleAt"`;
    await sql`update members set "remindAt" = 'epoch', "settleAt" = ${settleAt}`.execute(runtime.db);
  }
  await server.tick();

  // Any answer carries the new time, so a hint is enough to make open apps follow.
  const companies = await runtime.db.selectFrom('companies').select('id as companyId').execute();
  for (const topic of rewinds ? hint.shape.topic.options : (['schedule'] as const)) {
    const message = { topic, id: null };
    runtime.publish(companies.map(({ companyId }) => ({ companyId, audience: 'everyone', message })));
  }
}

import { randomUUID } from 'node:crypto';
import { notSignedIn } from '@tam/core/contract/problem';
import { DAY_MIN, minutesBetween } from '@tam/core/time/instants';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Actor, Runtime, Scope, Tx } from './context';
import { createBatchLoader } from './database/batch';
import { anyOf } from './database/sql';
import { statement } from './database/statement';

interface Claims {
  sub: string;
  sid: string;
}

const TOUCH_AFTER_MIN = 60;

/** Only the signature's check is remembered. The row that a token names is read on every request. */
const verified = new LRUCache<string, Claims & { secret: string }>({ max: 10_000 });

/** Starts a session and gives the token that names it. */
export async function startSession(
  { db, runtime, now }: Omit<Scope, 'companyId'>,
  member: { id: string; authUid: string },
): Promise<string> {
  const sid = randomUUID();
  await db.insertInto('sessions').values({ id: sid, memberId: member.id, lastUsedAt: now }).execute();
  return new SignJWT({ sid })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(member.authUid)
    .sign(Buffer.from(runtime.settings.SESSION_SECRET));
}

async function claimsOf(token: string, secret: string): Promise<Claims> {
  const known = verified.get(token);
  if (known?.secret === secret) return known;
  const { payload } = await jwtVerify<Claims>(token, Buffer.from(secret), { algorithms: ['HS256'] }).catch(
    () => {
      throw notSignedIn();
    },
  );
  verified.set(token, { ...payload, secret });
  return payload;
}

const selectActors = statement(({ sessionIds }: { sessionIds: readonly string[] }, db) =>
  db
    .selectFrom('sessions')
    .innerJoin('members', 'members.id', 'sessions.memberId')
    .innerJoin('companies', 'companies.id', 'members.companyId')
    .select(['members.id', 'members.name', 'companyId', 'role', 'managerId', 'timezone'])
    .select(['sessions.id as sessionId', 'authUid', 'lastUsedAt'])
    .where('sessions.id', '=', anyOf(sessionIds))
    .where('active', '=', true),
);

/** `setImmediate` batches the requests of all sockets that are read in one event loop iteration. */
const findActor = createBatchLoader(
  async (db, sessionIds: readonly string[]) => {
    const { rows } = await db.executeQuery(selectActors({ sessionIds }));
    const actorsBySessionId = new Map(rows.map((actor) => [actor.sessionId, actor]));
    return sessionIds.map((sessionId) => actorsBySessionId.get(sessionId));
  },
  { batchScheduleFn: (dispatchBatch) => setImmediate(dispatchBatch) },
);

/** The active member whom a token stands for, as they are now. */
export async function authenticate({ db, settings, clock }: Runtime, token: string): Promise<Actor> {
  const { sub, sid } = await claimsOf(token, settings.SESSION_SECRET);
  const actor = await findActor(db, sid);
  if (!actor || actor.authUid !== sub) throw notSignedIn();

  const now = clock.now();
  const idleMin = minutesBetween(actor.lastUsedAt, now);
  if (idleMin > settings.SESSION_IDLE_DAYS * DAY_MIN) throw notSignedIn();
  if (idleMin > TOUCH_AFTER_MIN) {
    await db.updateTable('sessions').set({ lastUsedAt: now }).where('id', '=', sid).execute();
  }
  return actor;
}

/** Ends a member's tokens, but for the one of `keptSessionId`, and closes their sockets. */
export async function endSessions(
  tx: Tx,
  memberId: string,
  keptSessionId: string | null = null,
): Promise<void> {
  await tx.db
    .deleteFrom('sessions')
    .where('memberId', '=', memberId)
    .where('id', 'is distinct from', keptSessionId)
    .execute();
  tx.recheckSockets([memberId]);
}

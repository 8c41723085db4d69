import { Problem } from '@tam/core/contract/problem';
import { addMinutes, type Instant } from '@tam/core/time/instants';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Runtime, Visit } from '../../platform/context';
import { anyOf } from '../../platform/database/sql';
import { digest } from './digest';
import { isKnownNetwork, networkOf } from './networks';

/** Each is counted apart, so that someone who has used up their password tries can still reset it. */
type Purpose = 'password' | 'invite-code' | 'reset-code' | 'reset-mail';

interface Attempt extends Visit {
  purpose: Purpose;
  email: string;
}

/** Which limits the failures before an attempt had already reached. */
interface Reached {
  email: boolean;
  network: boolean;
}

const WINDOW_MIN = 15;
const TRIES_PER_EMAIL = 10;
const TRIES_PER_NETWORK = 100;

const tooOften = (detail: string): Problem =>
  new Problem(429, 'too_often', `${detail} in ${WINDOW_MIN} minutes.`);

const emailKey = ({ runtime, purpose, email }: Attempt): string =>
  digest(runtime.settings, `${purpose} for ${email}`);

const networkKey = ({ runtime, purpose, ip }: Attempt): string =>
  digest(runtime.settings, `${purpose} from ${networkOf(ip)}`);

/** Reaches both ways, since the clocks of two processes differ. */
const isCurrent = (now: Instant): RawBuilder<SqlBool> => sql`
  failed_attempts.since > ${addMinutes(now, -WINDOW_MIN)} and failed_attempts.since < ${addMinutes(now, WINDOW_MIN)}`;

function limitsReached(attempt: Attempt, earlier: { key: string; count: number }[]): Reached {
  const countOf = (key: string): number => earlier.find((row) => row.key === key)?.count ?? 0;
  return {
    email: countOf(emailKey(attempt)) >= TRIES_PER_EMAIL,
    network: countOf(networkKey(attempt)) >= TRIES_PER_NETWORK,
  };
}

async function readFailures(attempt: Attempt): Promise<Reached> {
  const earlier = await attempt.runtime.db
    .selectFrom('failed_attempts')
    .select(['key', 'count'])
    .where('key', '=', anyOf([emailKey(attempt), networkKey(attempt)]))
    .where(isCurrent(attempt.now))
    .execute();
  return limitsReached(attempt, earlier);
}

async function addFailure(attempt: Attempt): Promise<Reached> {
  const { runtime, now } = attempt;
  const earlier = await runtime.db
    .insertInto('failed_attempts')
    .values([emailKey(attempt), networkKey(attempt)].map((key) => ({ key, since: now, count: 1 })))
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${isCurrent(now)} then failed_attempts.count + 1 else 1 end`,
        since: sql`case when ${isCurrent(now)} then failed_attempts.since else excluded.since end`,
      }),
    )
    .returning(['key', sql<number>`count - 1`.as('count')])
    .execute();
  return limitsReached(attempt, earlier);
}

async function assertUnderLimits(reached: Reached, isOffice?: () => Promise<boolean>): Promise<void> {
  if (reached.email) throw tooOften('Too many tries for this e-mail address. Try again');
  if (reached.network && !(await isOffice?.())) {
    throw tooOften('Too many failed tries from this network. Check what you typed, or try again');
  }
}

export async function forgetFailures(visit: Visit, email: string, purposes: Purpose[]): Promise<void> {
  const keys = purposes.map((purpose) => emailKey({ ...visit, purpose, email }));
  await visit.runtime.db.deleteFrom('failed_attempts').where('key', '=', anyOf(keys)).execute();
}

/**
 * Runs the check of a secret, which gives nothing for a wrong one. Only failures count.
 *
 * The limits are judged again after the check, so guesses sent side by side all end in the same 429, right
 * or wrong. A network past its limit still lets people into a company whose members have signed in from it,
 * so nobody can lock an office out.
 */
export async function throttled<Found extends { companyId: string }>(
  attempt: Attempt,
  check: () => Promise<Found | undefined>,
): Promise<Found | undefined> {
  await assertUnderLimits(await readFailures(attempt), () => isKnownNetwork(attempt));
  const found = await check();
  if (!found) {
    await spendTry(attempt);
    return undefined;
  }
  await assertUnderLimits(await readFailures(attempt), () => isKnownNetwork(attempt, found.companyId));
  await forgetFailures(attempt, attempt.email, [attempt.purpose]);
  return found;
}

/** Counts an attempt that proved nothing, and refuses it where it is one too many. */
export async function spendTry(attempt: Attempt): Promise<void> {
  await assertUnderLimits(await addFailure(attempt));
}

export async function forgetOldFailures({ db, clock }: Runtime): Promise<void> {
  await db.deleteFrom('failed_attempts').where('since', '<=', addMinutes(clock.now(), -WINDOW_MIN)).execute();
}

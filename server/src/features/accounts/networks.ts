import { isIPv6 } from 'node:net';
import { addMinutes, DAY_MIN } from '@tam/core/time/instants';
import type { Runtime, Scope, Visit } from '../../platform/context';
import { digest } from './digest';

const REMEMBER_DAYS = 365;

/** One IPv6 customer has a whole /64 to pick addresses from, so that counts as one network. */
export function networkOf(ip: string): string {
  const address = ip.replace(/^::ffff:(?=\d+\.)/i, '');
  if (!isIPv6(address)) return address;
  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  return groups
    .slice(0, 4)
    .map((group) => parseInt(group, 16).toString(16))
    .join(':');
}

const networkDigest = ({ runtime, ip }: Visit): string =>
  digest(runtime.settings, `network ${networkOf(ip)}`);

export async function rememberNetwork({ db, companyId, now }: Scope, visit: Visit): Promise<void> {
  await db
    .insertInto('known_networks')
    .values({ network: networkDigest(visit), companyId, lastUsedAt: now })
    .onConflict((conflict) => conflict.columns(['network', 'companyId']).doUpdateSet({ lastUsedAt: now }))
    .execute();
}

/** Whether a member of this company, or with none given of any, has signed in from the visitor's network. */
export async function isKnownNetwork(visit: Visit, companyId?: string): Promise<boolean> {
  let known = visit.runtime.db
    .selectFrom('known_networks')
    .select('companyId')
    .where('network', '=', networkDigest(visit));
  if (companyId) known = known.where('companyId', '=', companyId);
  return (await known.limit(1).executeTakeFirst()) !== undefined;
}

export async function forgetOldNetworks({ db, clock }: Runtime): Promise<void> {
  const longAgo = addMinutes(clock.now(), -REMEMBER_DAYS * DAY_MIN);
  await db.deleteFrom('known_networks').where('lastUsedAt', '<', longAgo).execute();
}

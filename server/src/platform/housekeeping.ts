import { LONGEST_WAIT_DAYS } from '@tam/core/contract/action-time';
import { addMinutes, DAY_MIN, minutesBetween, type Instant } from '@tam/core/time/instants';
import type { Runtime } from './context';

const NOTIFICATION_DAYS = 180;
const lastCleared = new WeakMap<Runtime, Instant>();

/** Once a day, deletes the receipts, sessions and notifications that nobody can need any more. */
export async function clearOutOldRows(runtime: Runtime): Promise<void> {
  const { db, clock, settings } = runtime;
  const now = clock.now();
  const last = lastCleared.get(runtime);
  if (last && Math.abs(minutesBetween(last, now)) < DAY_MIN) return;

  const daysAgo = (days: number): Instant => addMinutes(now, -days * DAY_MIN);
  await db.deleteFrom('receipts').where('at', '<', daysAgo(LONGEST_WAIT_DAYS)).execute();
  await db.deleteFrom('sessions').where('lastUsedAt', '<', daysAgo(settings.SESSION_IDLE_DAYS)).execute();
  await db.deleteFrom('notifications').where('at', '<', daysAgo(NOTIFICATION_DAYS)).execute();
  lastCleared.set(runtime, now);
}

import { z } from 'zod';
import { DAY_MIN, MINUTE_MS, toInstant, type Instant } from '../time/instants';
import * as input from './input';
import { badInput } from './problem';

/** A write is accepted, and its receipt kept, for this long after the user acted. */
export const LONGEST_WAIT_DAYS = 366;

/** Every answer carries the server's clock in this header. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** Any year passes, since only the difference between two readings of a device's clock counts. */
const deviceClock = z.iso.datetime({ offset: true, error: 'Must be an ISO 8601 instant.' }).max(40);

export const writeHeaders = z.object({
  'idempotency-key': input.id.optional(),
  'x-acted-at': deviceClock.optional(),
  'x-sent-at': deviceClock.optional(),
});
export type WriteHeaders = z.infer<typeof writeHeaders>;

export interface ActionTime {
  /** When the user acted, on the server's clock. */
  actedAt: Instant;
  /** How long the write waited on the device. */
  waitedMs: number;
  /** What the device's own clock showed when the user acted. */
  deviceAt: Instant | null;
}

/** Only the wait is taken from the device, so a clock that is steadily wrong gains nothing. */
export function actionTime(arrivedAt: Instant, headers: WriteHeaders): ActionTime {
  const { 'x-acted-at': acted, 'x-sent-at': sent } = headers;
  if (!acted || !sent) return { actedAt: arrivedAt, waitedMs: 0, deviceAt: null };
  const waitedMs = Math.max(0, Date.parse(sent) - Date.parse(acted));
  if (waitedMs > LONGEST_WAIT_DAYS * DAY_MIN * MINUTE_MS) {
    throw badInput(
      'x-acted-at',
      "By the device's clock this waited over a year. Check its date, then do it again.",
    );
  }
  const deviceAt = input.instant.safeParse(acted).data ?? null;
  return { actedAt: toInstant(Date.parse(arrivedAt) - waitedMs), waitedMs, deviceAt };
}

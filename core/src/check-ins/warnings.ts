import type { ScheduledDay } from '../schedule/scheduled-day';
import { MINUTE_MS, minutesBetween, type Instant } from '../time/instants';
import { metresBetween, type Point } from './distance';
import { WARNINGS, type CheckIn, type Warning } from './entities';
import { delayMinOf } from './verdict';

export const SHARED_DEVICE_HOURS = 24;
/** Someone who gave up the phone app this long ago is no longer expected to use it. */
export const PHONE_HABIT_DAYS = 30;
const TRUSTED_DELAY_MIN = 2;
const SHORTEST_JUMP_KM = 2;
const FASTEST_KM_PER_HOUR = 300;

/** What the company's earlier check-ins say about a new one. */
export interface Precedents {
  photoSeen: boolean;
  /** The device checked in another member within `SHARED_DEVICE_HOURS`. */
  deviceShared: boolean;
  deviceKnown: boolean;
  hasCheckedIn: boolean;
  /** The member used the phone app within `PHONE_HABIT_DAYS`. */
  usesPhone: boolean;
  previous: (Point & { at: Instant }) | null;
}

export type Attempt = Pick<CheckIn, 'type' | 'at' | 'receivedAt' | 'lat' | 'lng' | 'client'> & {
  deviceId: string | null;
};

type DayStart = Pick<ScheduledDay, 'startsAt' | 'expected' | 'rules'>;

function travelledTooFast(attempt: Attempt, previous: Precedents['previous']): boolean {
  if (!previous) return false;
  const km = metresBetween(previous, attempt) / 1000;
  const hours = (Date.parse(attempt.at) - Date.parse(previous.at)) / (60 * MINUTE_MS);
  return km > SHORTEST_JUMP_KM && km > hours * FASTEST_KM_PER_HOUR;
}

/** A clock-in that waited long enough for a moved clock to matter. */
export const restsOnDeviceClock = (attempt: Attempt): boolean =>
  attempt.type === 'in' && delayMinOf(attempt) > TRUSTED_DELAY_MIN;

function onTimeOnlyByDevice(attempt: Attempt, { startsAt, expected, rules }: DayStart): boolean {
  if (!startsAt || !expected || !restsOnDeviceClock(attempt)) return false;
  const isLate = (instant: Instant): boolean => minutesBetween(startsAt, instant) > rules.lateGraceMin;
  return !isLate(attempt.at) && isLate(attempt.receivedAt);
}

/** `day` is the one that the check-in belongs to. It is needed only where `restsOnDeviceClock`. */
export function warningsAbout(attempt: Attempt, precedents: Precedents, day: DayStart | null): Warning[] {
  const hasDevice = attempt.deviceId !== null;
  const holds: Record<Warning, boolean> = {
    repeated_photo: precedents.photoSeen,
    shared_device: hasDevice && precedents.deviceShared,
    new_device: hasDevice && precedents.hasCheckedIn && !precedents.deviceKnown,
    impossible_travel: travelledTooFast(attempt, precedents.previous),
    unverified_time: day !== null && onTimeOnlyByDevice(attempt, day),
    browser: attempt.client === 'browser' && precedents.usesPhone,
  };
  return WARNINGS.filter((warning) => holds[warning]);
}

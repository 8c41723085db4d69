import type { NearestWorkplace } from './distance';
import type { CheckInType, Reason, Warning } from './entities';

// These state what was observed, and never accuse anyone.

export const CHECK_IN_NAMES: Record<CheckInType, string> = { in: 'clock-in', out: 'clock-out' };

export const REASON_WORDS: Record<Reason, string> = {
  mocked: 'Position set by another app',
  weak_accuracy: 'Weak GPS',
  unknown_accuracy: 'GPS accuracy unknown',
  delayed: 'Sent over 15 min later',
  browser: 'Made in a browser',
  warnings: 'Needs a second look',
  month_locked: 'Arrived after the month was locked',
  out_of_range: 'Away from the workplace',
};

export const WARNING_WORDS: Record<Warning, string> = {
  repeated_photo: 'Same photo as an earlier check-in',
  shared_device: 'Device also used by a colleague',
  new_device: 'New device',
  impossible_travel: 'Too far from the check-in before',
  unverified_time: "On time only by the device's clock",
  browser: 'Browser instead of the phone app',
};

export const NO_WORKPLACE = 'There is no workplace to clock in at yet. An admin can add one in the settings.';
export const BROWSER_OFF =
  'Your company takes check-ins from the phone app only. Use it to clock in and out.';

export const reasonsInWords = (reasons: readonly Reason[]): string =>
  reasons.map((reason) => REASON_WORDS[reason]).join(' · ');

/** "40 m", "1.2 km" or "504 km". */
export function distanceInWords(metres: number): string {
  if (Math.round(metres) < 1000) return `${Math.round(metres)} m`;
  return `${Number((metres / 1000).toFixed(metres < 10_000 ? 1 : 0))} km`;
}

/** "Mill Street · 40 m away · allowed 100 m". */
export const placeInWords = ({ workplaceName, distanceM, radiusM }: NearestWorkplace): string =>
  `${workplaceName} · ${distanceInWords(distanceM)} away · allowed ${distanceInWords(radiusM)}`;

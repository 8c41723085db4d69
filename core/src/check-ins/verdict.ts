import type { Company } from '../company/entities';
import { MINUTE_MS } from '../time/instants';
import type { NearestWorkplace } from './distance';
import { REASONS, type CheckIn, type Reason } from './entities';

const WORST_ACCURACY_M = 100;
export const LONGEST_DELAY_MIN = 15;

export type CheckInPolicy = Pick<Company, 'warningsFlag' | 'browserCheckIns'>;

export interface Reading extends Pick<CheckIn, 'accuracyM' | 'mockLocation' | 'client' | 'warnings'> {
  delayMin: number;
  monthLocked: boolean;
}

export type Verdict = Pick<CheckIn, 'status' | 'reasons' | 'worthALook'>;

/** The whole minutes that a check-in waited on the device. */
export const delayMinOf = ({ at, receivedAt }: Pick<CheckIn, 'at' | 'receivedAt'>): number =>
  Math.floor((Date.parse(receivedAt) - Date.parse(at)) / MINUTE_MS);

export const WAITING_STATUSES = ['out_of_range', 'flagged'] as const;

export const awaitsDecision = ({ status }: Pick<CheckIn, 'status'>): boolean =>
  WAITING_STATUSES.some((waiting) => waiting === status);

/** Flagged outranks out of range: a doubtful position says nothing about distance. Every reason is kept. */
export function judgeCheckIn(reading: Reading, nearest: NearestWorkplace, policy: CheckInPolicy): Verdict {
  const hasWarnings = reading.warnings.length > 0;
  const holds: Record<Reason, boolean> = {
    mocked: reading.mockLocation,
    weak_accuracy: reading.accuracyM !== null && reading.accuracyM > WORST_ACCURACY_M,
    unknown_accuracy: reading.accuracyM === null,
    delayed: reading.delayMin > LONGEST_DELAY_MIN,
    browser: reading.client === 'browser' && policy.browserCheckIns === 'review',
    warnings: hasWarnings && policy.warningsFlag,
    month_locked: reading.monthLocked,
    out_of_range: nearest.distanceM > nearest.radiusM,
  };
  const reasons = REASONS.filter((reason) => holds[reason]);
  if (reasons.length === 0) return { status: 'accepted', reasons, worthALook: hasWarnings };
  const flagged = reasons.some((reason) => reason !== 'out_of_range');
  return { status: flagged ? 'flagged' : 'out_of_range', reasons, worthALook: false };
}

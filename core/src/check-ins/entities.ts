import { z } from 'zod';
import * as output from '../contract/output';

export const checkInType = z.enum(['in', 'out']);
export type CheckInType = z.infer<typeof checkInType>;

export const client = z.enum(['phone', 'browser']);
export type Client = z.infer<typeof client>;

const status = z.enum(['accepted', 'out_of_range', 'flagged', 'approved', 'rejected']);
export type CheckInStatus = z.infer<typeof status>;

/** Why a check-in waits for a reviewer. */
const reason = z.enum([
  'mocked',
  'weak_accuracy',
  'unknown_accuracy',
  'delayed',
  'browser',
  'warnings',
  'month_locked',
  'out_of_range',
]);
export type Reason = z.infer<typeof reason>;

/** What makes a check-in worth a look, although it may count. */
const warning = z.enum([
  'repeated_photo',
  'shared_device',
  'new_device',
  'impossible_travel',
  'unverified_time',
  'browser',
]);
export type Warning = z.infer<typeof warning>;

export const REASONS = reason.options;
export const WARNINGS = warning.options;

export const checkIn = z.object({
  id: output.id,
  memberId: output.id,
  type: checkInType,
  /** The action time. */
  at: output.instant,
  deviceAt: output.instant.nullable(),
  receivedAt: output.instant,
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number().nullable(),
  mockLocation: z.boolean(),
  /** The nearest workplace, with the name and radius that it had then. */
  workplaceId: output.id,
  workplaceName: z.string(),
  radiusM: z.number(),
  distanceM: z.number(),
  /** Null once the photo has been erased. */
  photoPath: z.string().nullable(),
  /** Null for a program that is neither the phone app nor the browser app. */
  client: client.nullable(),
  note: z.string().nullable(),
  status,
  reasons: z.array(reason),
  warnings: z.array(warning),
  /** It counts, and has warnings that no reviewer has looked at. */
  worthALook: z.boolean(),
  reviewerId: output.id.nullable(),
  decidedAt: output.instant.nullable(),
  decisionReason: z.string().nullable(),
  selfApproved: z.boolean(),
});
export type CheckIn = z.infer<typeof checkIn>;

/** A check-in with what a reviewer holds it against. */
export const checkInToReview = checkIn.extend({
  memberName: z.string(),
  /** The check-in that has the member's reference photo. */
  referenceId: output.id.nullable(),
});
export type CheckInToReview = z.infer<typeof checkInToReview>;

export const recentCheckIn = checkIn.pick({ id: true, type: true, at: true, status: true, reasons: true });

import { z } from 'zod';
import * as output from '../contract/output';

export const reward = z.object({
  id: output.id,
  memberId: output.id,
  kind: z.enum(['streak_badge', 'points']),
  date: output.date,
  /** 0 on a bonus. */
  streakLength: z.number(),
  points: z.number(),
  at: output.instant,
  giverId: output.id.nullable(),
  reason: z.string().nullable(),
});
export type Reward = z.infer<typeof reward>;

/** A member's "This is wrong" on one of their records, and the written answer to it. */
export const dispute = z.object({
  id: output.id,
  recordId: output.id,
  memberId: output.id,
  reason: z.string(),
  createdAt: output.instant,
  status: z.enum(['pending', 'approved', 'rejected']),
  reviewerId: output.id.nullable(),
  decidedAt: output.instant.nullable(),
  answer: z.string().nullable(),
});
export type Dispute = z.infer<typeof dispute>;

export const disciplineRecord = z.object({
  id: output.id,
  memberId: output.id,
  date: output.date,
  kind: z.enum(['missing_plan', 'late_plan', 'missing_report', 'late_report', 'late_checkin']),
  points: z.number(),
  evidence: z.string(),
  at: output.instant,
  voidedAt: output.instant.nullable(),
  /** Null on a void record whose cause went away. */
  voidedBy: output.id.nullable(),
  voidReason: z.string().nullable(),
  dispute: dispute.pick({ id: true, reason: true, status: true, reviewerId: true, answer: true }).nullable(),
});
export type DisciplineRecord = z.infer<typeof disciplineRecord>;
export type DisciplineKind = DisciplineRecord['kind'];

export const excusedDay = z.object({
  memberId: output.id,
  date: output.date,
  reviewerId: output.id,
  reason: z.string(),
  at: output.instant,
});
export type ExcusedDay = z.infer<typeof excusedDay>;

export const standing = z.object({
  memberId: output.id,
  points: z.number(),
  currentStreak: z.number(),
  bestStreak: z.number(),
});
export type Standing = z.infer<typeof standing>;

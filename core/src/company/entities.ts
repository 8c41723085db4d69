import { z } from 'zod';
import * as output from '../contract/output';
import { ROLES } from './roles';
import { rules } from './rules';

export const company = z.object({
  id: output.id,
  name: z.string(),
  /** Shown to admins only. */
  inviteCode: z.string().optional(),
  ...rules.shape,
  timezone: z.string(),
  leaveDaysPerYear: z.number(),
  carryOverMaxDays: z.number(),
  warningsFlag: z.boolean(),
  browserCheckIns: z.enum(['allow', 'review', 'off']),
  photoKeepDays: z.number().nullable(),
  /** The last date of the latest locked month. */
  lockedThrough: output.date.nullable(),
});
export type Company = z.infer<typeof company>;

export const member = z.object({
  id: output.id,
  companyId: output.id,
  authUid: z.string(),
  name: z.string(),
  role: z.enum(ROLES),
  managerId: output.id.nullable(),
  points: z.number(),
  currentStreak: z.number(),
  bestStreak: z.number(),
  active: z.boolean(),
  clocksIn: z.boolean(),
  plansDaily: z.boolean(),
  joinedAt: output.instant,
  startDate: output.date,
  endDate: output.date.nullable(),
});
export type Member = z.infer<typeof member>;

/** What everyone in a company knows of each other. */
export const colleague = member.pick({ id: true, name: true, role: true, managerId: true, active: true });
export type Colleague = z.infer<typeof colleague>;

/** A colleague sees no more than that. The member and their reviewers see the rest. */
export const listedMember = member.extend({ email: z.string() }).partial().extend(colleague.shape);
export type ListedMember = z.infer<typeof listedMember>;

export const workplace = z.object({
  id: output.id,
  companyId: output.id,
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  radiusM: z.number(),
});
export type Workplace = z.infer<typeof workplace>;

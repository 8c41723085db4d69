import { z } from 'zod';
import { disciplineRecord, dispute } from '../rewards/entities';
import { lateSync } from './entities';

const disputedRecord = disciplineRecord.pick({ date: true, kind: true, points: true, evidence: true });

/** The daily routine's part of Approvals. */
export const dailyApprovals = {
  lateSyncs: z.array(lateSync),
  disputes: z.array(dispute.extend(disputedRecord.shape)),
};
export type DailyApprovals = z.infer<z.ZodObject<typeof dailyApprovals>>;

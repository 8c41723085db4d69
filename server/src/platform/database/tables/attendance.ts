import type { LocalDate } from '@tam/core/time/dates';
import type { Instant } from '@tam/core/time/instants';
import type { Generated } from 'kysely';
import type { Json } from '../sql';

export interface AttendanceTables {
  attendance_days: {
    companyId: string;
    memberId: string;
    date: LocalDate;
    status: 'present' | 'late' | 'absent' | 'leave' | 'holiday' | 'weekend' | null;
    firstIn: Instant | null;
    lastOut: Instant | null;
    workedMin: number;
    lateMin: number;
    paidMin: number;
    overtimeMin: number;
    holidayMin: number;
    leaveDays: number;
    annualLeaveDays: number;
    sickLeaveDays: number;
    unpaidLeaveDays: number;
    needsReview: boolean;
  };
  corrections: {
    id: string;
    seq: Generated<number>;
    companyId: string;
    memberId: string;
    authorId: string;
    date: LocalDate;
    periods: Json<unknown>;
    reason: string;
    status: 'pending' | 'approved' | 'rejected';
    reviewerId: string | null;
    decidedAt: Instant | null;
    decisionReason: string | null;
    createdAt: Instant;
  };
}

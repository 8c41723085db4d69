import type { LocalDate } from '@tam/core/time/dates';
import type { Instant } from '@tam/core/time/instants';
import type { Generated } from 'kysely';

export interface LeaveTables {
  leave_requests: {
    id: string;
    seq: Generated<number>;
    companyId: string;
    memberId: string;
    type: 'annual' | 'sick' | 'unpaid';
    start: LocalDate;
    end: LocalDate;
    halfStart: boolean;
    halfEnd: boolean;
    days: number;
    reason: string;
    status: 'pending' | 'approved' | 'rejected' | 'cancelled';
    approverId: string | null;
    decidedAt: Instant | null;
    decisionReason: string | null;
    createdAt: Instant;
  };
}

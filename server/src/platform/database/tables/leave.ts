import type { LeaveTerms } from '@tam/core/leave/balance';
import type { YearDays } from '@tam/core/leave/count';
import type { LeaveAdjustment, LeaveRequest } from '@tam/core/leave/entities';
import type { Generated } from 'kysely';
import type { Json } from '../sql';

export interface LeaveTables {
  leave_requests: Omit<LeaveRequest, 'selfApproved'> & {
    seq: Generated<number>;
    companyId: string;
    charges: Json<YearDays[]>;
    selfApproved: Generated<boolean>;
  };
  past_leave_terms: LeaveTerms & { companyId: string; throughYear: number };
  leave_allowances: { companyId: string; memberId: string; fromYear: number; days: number | null };
  leave_adjustments: LeaveAdjustment & { seq: Generated<number>; companyId: string };
}

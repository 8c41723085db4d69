import type { LocalDate } from '@tam/core/time/dates';
import type { Instant } from '@tam/core/time/instants';
import type { Generated } from 'kysely';

export interface RewardTables {
  rewards: {
    id: string;
    seq: Generated<number>;
    companyId: string;
    memberId: string;
    kind: 'streak_badge' | 'points';
    date: LocalDate;
    streakLength: number;
    points: number;
    at: Instant;
    giverId: string | null;
    reason: string | null;
  };
  discipline_records: {
    id: string;
    seq: Generated<number>;
    companyId: string;
    memberId: string;
    date: LocalDate;
    kind: 'missing_plan' | 'late_plan' | 'missing_report' | 'late_report' | 'late_checkin';
    points: number;
    evidence: string;
    at: Instant;
    voidedAt: Instant | null;
    voidedBy: string | null;
    voidReason: string | null;
  };
  excused_days: {
    companyId: string;
    memberId: string;
    date: LocalDate;
    reviewerId: string;
    reason: string;
    at: Instant;
  };
}

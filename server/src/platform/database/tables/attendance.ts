import type { Correction, Period, ReviewCause } from '@tam/core/attendance/entities';
import type { TalliedDay } from '@tam/core/settlement/tally';
import type { LocalDate } from '@tam/core/time/dates';
import type { Instant } from '@tam/core/time/instants';
import type { Generated } from 'kysely';
import type { Json } from '../sql';

export interface AttendanceTables {
  attendance_days: Omit<TalliedDay, 'periods'> & {
    companyId: string;
    memberId: string;
    periods: Json<Period[]>;
  };
  corrections: Omit<Correction, 'periods' | 'selfApproved'> & {
    seq: Generated<number>;
    companyId: string;
    periods: Json<Period[]>;
    selfApproved: Generated<boolean>;
  };
  day_confirmations: {
    seq: Generated<number>;
    companyId: string;
    memberId: string;
    date: LocalDate;
    causes: ReviewCause[];
    reviewerId: string;
    reason: string | null;
    at: Instant;
  };
}

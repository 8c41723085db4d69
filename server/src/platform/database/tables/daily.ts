import type { LocalDate } from '@tam/core/time/dates';
import type { Instant } from '@tam/core/time/instants';
import type { Generated } from 'kysely';
import type { Json } from '../sql';

export interface DailyTables {
  daily_plans: {
    id: string;
    companyId: string;
    memberId: string;
    date: LocalDate;
    taskIds: string[];
    excusedTaskIds: Generated<string[]>;
    submittedAt: Instant;
    late: boolean;
  };
  daily_reports: {
    id: string;
    companyId: string;
    memberId: string;
    date: LocalDate;
    items: Json<unknown>;
    submittedAt: Instant;
    late: boolean;
  };
}

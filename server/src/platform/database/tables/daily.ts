import type { DailyPlan, DailyReport, LateSync, ReportItem } from '@tam/core/daily/entities';
import type { Instant } from '@tam/core/time/instants';
import type { Generated } from 'kysely';
import type { Json } from '../sql';

export interface DailyTables {
  daily_plans: Omit<DailyPlan, 'tasks' | 'excusedTaskIds'> & {
    companyId: string;
    excusedTaskIds: Generated<string[]>;
    updatedAt: Instant;
  };
  daily_reports: Omit<DailyReport, 'items' | 'afterClose'> & {
    companyId: string;
    items: Json<ReportItem[]>;
    afterClose: Json<NonNullable<DailyReport['afterClose']>> | null;
    updatedAt: Instant;
  };
  late_syncs: Omit<LateSync, 'plan' | 'report'> & {
    seq: Generated<number>;
    companyId: string;
    plan: Json<NonNullable<LateSync['plan']>> | null;
    report: Json<NonNullable<LateSync['report']>> | null;
  };
}

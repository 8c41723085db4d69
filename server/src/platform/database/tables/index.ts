import type { AccountTables } from './accounts';
import type { AttendanceTables } from './attendance';
import type { CheckInTables } from './check-ins';
import type { CompanyTables } from './company';
import type { DailyTables } from './daily';
import type { LeaveTables } from './leave';
import type { NotificationTables } from './notifications';
import type { ReceiptTables } from './receipts';
import type { ReportTables } from './reports';
import type { RewardTables } from './rewards';
import type { ScheduleTables } from './schedule';
import type { SourceTables } from './sources';
import type { TaskTables } from './tasks';

/** Every table, as the migrations leave it. A `seq` column holds the order of arrival, which breaks ties. */
export interface Tables
  extends
    AccountTables,
    AttendanceTables,
    CheckInTables,
    CompanyTables,
    DailyTables,
    LeaveTables,
    NotificationTables,
    ReceiptTables,
    ReportTables,
    RewardTables,
    ScheduleTables,
    SourceTables,
    TaskTables {}

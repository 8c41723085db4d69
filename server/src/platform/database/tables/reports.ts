import type { AttendanceRow } from '@tam/core/reports/entities';
import type { LocalDate } from '@tam/core/time/dates';

export interface ReportTables {
  attendance_months: Omit<AttendanceRow, 'name' | 'workedHours'> & {
    companyId: string;
    /** Its first date. */
    month: LocalDate;
    workedMin: number;
  };
}

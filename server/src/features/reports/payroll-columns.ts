import type { AttendanceDay } from '@tam/core/attendance/entities';
import { DAY_STATUS_NAMES } from '@tam/core/attendance/words';
import type { PayrollRow } from '@tam/core/reports/entities';
import { localTime } from '@tam/core/time/zones';
import type { Columns } from './sheets';

export type Hours = Pick<PayrollRow, 'workedHours' | 'paidHours' | 'overtimeHours' | 'holidayHours'>;
type Figures = Hours & Pick<PayrollRow, 'annualLeaveDays' | 'sickLeaveDays' | 'unpaidLeaveDays'>;
type PayrollDay = Figures & { name: string; zone: string } & Pick<
    AttendanceDay,
    'memberId' | 'date' | 'status' | 'firstIn' | 'lastOut' | 'lateMin' | 'needsReview' | 'corrected'
  >;

const FIGURE_COLUMNS: Columns<Figures> = {
  'Worked hours': (row) => row.workedHours,
  'Paid hours': (row) => row.paidHours,
  'Overtime hours': (row) => row.overtimeHours,
  'Holiday hours': (row) => row.holidayHours,
  'Annual leave days': (row) => row.annualLeaveDays,
  'Sick leave days': (row) => row.sickLeaveDays,
  'Unpaid leave days': (row) => row.unpaidLeaveDays,
};

/** The id comes last: it tells namesakes apart, and is for payroll software more than for people. */
export const SUMMARY_COLUMNS: Columns<PayrollRow> = {
  Name: (row) => row.name,
  ...FIGURE_COLUMNS,
  'Days present': (row) => row.daysPresent,
  'Days late': (row) => row.daysLate,
  'Days absent': (row) => row.daysAbsent,
  'Member ID': (row) => row.memberId,
};

export const DAILY_COLUMNS: Columns<PayrollDay> = {
  Name: (day) => day.name,
  Date: (day) => new Date(day.date),
  Status: (day) => day.status && DAY_STATUS_NAMES[day.status],
  In: (day) => day.firstIn && localTime(day.firstIn, day.zone),
  Out: (day) => day.lastOut && localTime(day.lastOut, day.zone),
  'Minutes late': (day) => day.lateMin,
  ...FIGURE_COLUMNS,
  Note: (day) => (day.needsReview ? 'Needs review' : day.corrected ? 'Corrected' : null),
  'Member ID': (day) => day.memberId,
};

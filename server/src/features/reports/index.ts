import { reportRoutes as routes } from '@tam/core/reports/contract';
import { command, query, type Feature } from '../../platform/feature';
import { exportAttendanceReport, getAttendanceByDay, getAttendanceReport } from './attendance';
import { getMonthClosing, lockMonth, reopenMonth } from './month-locks';
import { exportPayrollCsv, exportPayrollWorkbook, getPayroll } from './payroll';
import { exportTaskReport, getTaskReport, getTasksByDay } from './tasks';

export const reports: Feature = {
  handlers: [
    query(routes.getAttendanceReport, getAttendanceReport),
    query(routes.exportAttendanceReport, exportAttendanceReport),
    query(routes.getAttendanceByDay, getAttendanceByDay),
    query(routes.getTaskReport, getTaskReport),
    query(routes.exportTaskReport, exportTaskReport),
    query(routes.getTasksByDay, getTasksByDay),
    query(routes.getPayroll, getPayroll),
    query(routes.exportPayrollCsv, exportPayrollCsv),
    query(routes.exportPayrollWorkbook, exportPayrollWorkbook),
    query(routes.getMonthClosing, getMonthClosing),
    command(routes.lockMonth, lockMonth, { companyWide: true }),
    command(routes.reopenMonth, reopenMonth, { companyWide: true }),
  ],
};

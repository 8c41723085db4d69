import { z } from 'zod';
import * as input from '../contract/input';
import { routes } from '../contract/route';
import {
  attendanceOnDate,
  attendanceRow,
  monthClosing,
  monthLock,
  payrollRow,
  taskRow,
  tasksOnDate,
} from './entities';

const CSV = 'text/csv; charset=utf-8';
const WORKBOOK = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** With no member named, a report covers everyone whom the caller may see. */
const reportQuery = z.object({ month: input.month, memberId: input.id.optional() });
export type ReportQuery = z.infer<typeof reportQuery>;

const payrollQuery = z.object({ month: input.month });

const attendance = {
  method: 'GET',
  role: 'employee',
  topics: ['reports', 'company'],
  query: reportQuery,
} as const;
const tasks = { ...attendance, topics: ['reports', 'company', 'tasks'] } as const;
const payroll = {
  method: 'GET',
  role: 'admin',
  topics: ['reports', 'company'],
  query: payrollQuery,
} as const;

export const reportRoutes = routes({
  getAttendanceReport: {
    ...attendance,
    path: '/reports/attendance',
    summary: "Each member's attendance in a month",
    output: z.object({ items: z.array(attendanceRow) }),
  },
  exportAttendanceReport: {
    ...attendance,
    path: '/reports/attendance.csv',
    summary: 'The attendance report as CSV',
    file: CSV,
  },
  getAttendanceByDay: {
    ...attendance,
    path: '/reports/attendance-by-day',
    summary: 'Hours and lateness on each date of a month',
    output: z.object({ items: z.array(attendanceOnDate) }),
  },
  getTaskReport: {
    ...tasks,
    path: '/reports/tasks',
    summary: "Each member's completed tasks and missed reports in a month",
    output: z.object({ items: z.array(taskRow) }),
  },
  exportTaskReport: { ...tasks, path: '/reports/tasks.csv', summary: 'The task report as CSV', file: CSV },
  getTasksByDay: {
    ...tasks,
    path: '/reports/tasks-by-day',
    summary: 'The tasks completed on each date of a month',
    output: z.object({ items: z.array(tasksOnDate) }),
  },
  getPayroll: {
    ...payroll,
    path: '/reports/payroll',
    summary: "Everyone's hours and leave in a month",
    output: z.object({ items: z.array(payrollRow) }),
  },
  exportPayrollCsv: {
    ...payroll,
    path: '/reports/payroll.csv',
    summary: 'One sheet of the payroll export as CSV',
    query: payrollQuery.extend({ sheet: z.enum(['summary', 'daily']).default('summary') }),
    file: CSV,
  },
  exportPayrollWorkbook: {
    ...payroll,
    path: '/reports/payroll.xlsx',
    summary: 'The payroll export as an Excel workbook, with a summary sheet and a daily sheet',
    file: WORKBOOK,
  },
  getMonthClosing: {
    method: 'GET',
    path: '/month-locks/:month',
    summary: 'Whether a month is locked, from when it can be, and what is unresolved',
    role: 'admin',
    topics: ['company', 'attendance', 'check-ins', 'leave', 'daily', 'rewards'],
    output: monthClosing,
  },
  lockMonth: {
    method: 'PUT',
    path: '/month-locks/:month',
    summary: 'Lock a month and those before it',
    role: 'admin',
    topics: ['company', 'reports'],
    output: monthLock,
  },
  reopenMonth: {
    method: 'DELETE',
    path: '/month-locks/:month',
    summary: 'Reopen a month and those after it',
    role: 'admin',
    topics: ['company', 'reports', 'attendance'],
    body: z.object({ reason: input.optionalReason }),
    output: monthLock,
  },
});

export type ReportRoutes = typeof reportRoutes;

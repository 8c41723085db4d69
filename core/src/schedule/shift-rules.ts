import type { Rules } from '../company/rules';
import { badInput } from '../contract/problem';
import { DAY_MIN } from '../time/instants';
import type { LocalTime } from '../time/zones';
import type { ShiftTerms } from './schedule';

export const PLAN_AFTER_START_MIN = 30;
const REPORT_AFTER_END_MIN = 60;

export type Hours = Pick<ShiftTerms, 'start' | 'end'>;
export type OwnDeadlines = Pick<ShiftTerms, 'planDeadline' | 'reportDeadline'>;
export type CompanyDeadlines = Pick<Rules, 'planDeadline' | 'reportDeadline'>;

export interface Deadline {
  time: LocalTime;
  /** It falls on the day after the one that the shift starts on. */
  nextDay: boolean;
}

const toMinutes = (time: LocalTime): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

const toTime = (minutes: number): LocalTime =>
  [Math.floor(minutes / 60) % 24, minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');

export const isOvernight = ({ start, end }: Hours): boolean => end < start;

/** On a day when the clocks do not change. */
export const lengthMin = ({ start, end }: Hours): number =>
  (toMinutes(end) - toMinutes(start) + DAY_MIN) % DAY_MIN;

/** What a shift gets when it is created without deadlines. Null leaves the company's in force. */
export function defaultDeadlines(hours: Hours, company: CompanyDeadlines): OwnDeadlines {
  const start = toMinutes(hours.start);
  const end = start + lengthMin(hours);
  // A whole day after the start, a time of day would mean the first day again.
  const reportDue = Math.min(end + REPORT_AFTER_END_MIN, start + DAY_MIN - 1);
  return {
    planDeadline: start > toMinutes(company.planDeadline) ? toTime(start + PLAN_AFTER_START_MIN) : null,
    reportDeadline: end > toMinutes(company.reportDeadline) ? toTime(reportDue) : null,
  };
}

/** A deadline that was not set by hand follows the hours, so that a night is not asked for its plan at dawn. */
export function deadlinesAfterMove(
  shift: Hours & Partial<OwnDeadlines>,
  hours: Hours,
  company: CompanyDeadlines,
): OwnDeadlines {
  const [before, after] = [defaultDeadlines(shift, company), defaultDeadlines(hours, company)];
  function follow(name: keyof OwnDeadlines): LocalTime | null {
    const own = shift[name] ?? null;
    return before[name] !== after[name] && (!own || own === before[name]) ? after[name] : own;
  }
  return { planDeadline: follow('planDeadline'), reportDeadline: follow('reportDeadline') };
}

/** The deadlines in force for a shift, or for a day with no set hours. */
export function deadlinesOf(
  shift: (Hours & OwnDeadlines) | null,
  company: CompanyDeadlines,
): { plan: Deadline; report: Deadline } {
  const plan = shift?.planDeadline ?? company.planDeadline;
  const report = shift?.reportDeadline ?? company.reportDeadline;
  const plansAfterMidnight = shift?.planDeadline ? isOvernight(shift) && plan <= shift.end : false;
  return {
    plan: { time: plan, nextDay: plansAfterMidnight },
    report: { time: report, nextDay: shift !== null && report < shift.start },
  };
}

export function assertHoursFit(shift: Hours & Pick<ShiftTerms, 'breakMin'>): void {
  if (shift.start === shift.end) throw badInput('end', 'Pick an end that differs from the start.');
  if (shift.breakMin >= lengthMin(shift))
    throw badInput('breakMin', 'Make the break shorter than the shift.');
}

export function assertDeadlinesFit(shift: Hours & OwnDeadlines, company: CompanyDeadlines): void {
  const { plan, report } = deadlinesOf(shift, company);
  const minutes = ({ time, nextDay }: Deadline): number => toMinutes(time) + (nextDay ? DAY_MIN : 0);
  if (minutes(plan) >= minutes(report)) {
    throw badInput(
      shift.planDeadline ? 'planDeadline' : 'reportDeadline',
      `The plan (${plan.time}) must be due before the report (${report.time}).`,
    );
  }
}

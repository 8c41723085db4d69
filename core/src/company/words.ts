import { counted, durationInWords } from '../time/words';
import type { FieldWords } from './audit';
import type { Role } from './roles';
import type { CompanySettings } from './settings';

export const ROLE_NAMES: Record<Role, string> = { employee: 'Employee', manager: 'Manager', admin: 'Admin' };

/** The city that a zone is named after. The Etc zones have none, and their signs would mislead on their own. */
export const zoneInWords = (zone: string): string => zone.replace(/^(?!Etc\/).*\//, '').replaceAll('_', ' ');

export const yesOrNo = (on: boolean): string => (on ? 'Yes' : 'No');

const days = (count: number): string => counted(count, 'day');
const points = (count: number): string => (count === 0 ? 'Off' : counted(count, 'point'));
const BROWSER_CHECK_INS = { allow: 'Allowed', review: 'Sent to review', off: 'Turned off' };

export const SETTING_WORDS: FieldWords<CompanySettings> = {
  name: ['Company name', String],
  timezone: ['Time zone', zoneInWords],
  planDeadline: ['Plan deadline', String],
  reportDeadline: ['Report deadline', String],
  lateGraceMin: ['Grace for lateness', durationInWords],
  streakRewardDays: ['Days in a row for a badge', days],
  streakRewardPoints: ['Reward for a badge', points],
  missingPlanPoints: ['Missing plan', points],
  latePlanPoints: ['Late plan', points],
  missingReportPoints: ['Missing report', points],
  lateReportPoints: ['Late report', points],
  lateCheckinPoints: ['Late clock-in', points],
  overtimeWeeklyMin: ['Weekly overtime after', (minutes) => (minutes ? durationInWords(minutes) : 'Off')],
  leaveDaysPerYear: ['Leave allowance', days],
  carryOverMaxDays: ['Most leave carried over', days],
  warningsFlag: ['Warnings flag a check-in', yesOrNo],
  browserCheckIns: ['Check-ins from a browser', (choice) => BROWSER_CHECK_INS[choice]],
  photoKeepDays: ['Photos are kept', (count) => (count ? days(count) : 'For ever')],
};

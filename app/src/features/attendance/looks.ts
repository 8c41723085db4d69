import type { AttendanceDay, DayStatus } from '@tam/core/attendance/entities';
import { DAY_STATUS_NAMES } from '@tam/core/attendance/words';
import type { Tone } from '../../ui/theme';

export interface StatusLook {
  tone: Tone;
  mark: string;
  meaning: string;
}

const STATUS_LOOKS: Record<DayStatus, StatusLook> = {
  present: { tone: 'good', mark: 'P', meaning: DAY_STATUS_NAMES.present },
  late: { tone: 'warn', mark: 'L', meaning: DAY_STATUS_NAMES.late },
  absent: { tone: 'bad', mark: 'A', meaning: DAY_STATUS_NAMES.absent },
  leave: { tone: 'info', mark: 'Lv', meaning: DAY_STATUS_NAMES.leave },
  holiday: { tone: 'plain', mark: 'H', meaning: DAY_STATUS_NAMES.holiday },
  weekend: { tone: 'muted', mark: 'O', meaning: DAY_STATUS_NAMES.weekend },
};
const HALF_LEAVE: StatusLook = { tone: 'info', mark: '½', meaning: 'Half a day of leave' };
const NEEDS_REVIEW: StatusLook = { tone: 'accent', mark: '?', meaning: 'Needs review' };

export const LEGEND = [...Object.values(STATUS_LOOKS), HALF_LEAVE, NEEDS_REVIEW];

/** What there is to say of a day, its status first. */
export const looksOf = ({ status, leaveDays, needsReview }: AttendanceDay): StatusLook[] => [
  ...(status ? [STATUS_LOOKS[status]] : []),
  ...(leaveDays === 0.5 ? [HALF_LEAVE] : []),
  ...(needsReview ? [NEEDS_REVIEW] : []),
];

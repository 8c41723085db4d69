import { dayInWords } from '../schedule/words';
import { counted, durationInWords } from '../time/words';
import { localTime } from '../time/zones';
import { APPROVAL_KINDS, type ApprovalKind, type Approvals } from './approvals';
import type { BoardEntry, Presence } from './entities';

const NO_BREAK_SPACE = '\u00a0';

/** In the order that the board's summary names them. */
export const PRESENCE_NAMES: Record<Presence, string> = {
  in: 'In',
  late: 'Late',
  waiting: 'To review',
  not_in: 'Not in yet',
  absent: 'Absent',
  expected: 'Due later',
  out: 'Clocked out',
  untracked: 'Not tracked',
  off: 'Off',
};

const APPROVAL_NAMES: Record<ApprovalKind, [one: string, many?: string]> = {
  leaveRequests: ['leave request'],
  checkIns: ['check-in'],
  corrections: ['correction'],
  days: ['day to review', 'days to review'],
  lateSyncs: ['delayed plan or report', 'delayed plans or reports'],
  disputes: ['dispute'],
  worthALook: ['worth a look', 'worth a look'],
};

/** A line never breaks between a number and its word. */
const inOneLine = (parts: string[]): string =>
  parts.map((part) => part.replace(' ', NO_BREAK_SPACE)).join(' · ');

/** "9 in · 1 late · 2 off". */
export const boardInWords = (board: BoardEntry[]): string =>
  inOneLine(
    Object.entries(PRESENCE_NAMES).flatMap(([presence, name]) => {
      const count = board.filter((entry) => entry.presence === presence).length;
      return count > 0 ? `${count} ${name.toLowerCase()}` : [];
    }),
  );

/** "2 leave requests · 1 check-in · 4 more". */
export function approvalsInWords(approvals: Approvals): string {
  const kinds = APPROVAL_KINDS.filter((kind) => approvals[kind].length > 0);
  const named = kinds.slice(0, 2).map((kind) => counted(approvals[kind].length, ...APPROVAL_NAMES[kind]));
  const others = kinds.slice(2).reduce((sum, kind) => sum + approvals[kind].length, 0);
  return inOneLine(others > 0 ? [...named, `${others} more`] : named);
}

/** "In 09:14, 14 min late · Out 17:02". Until a clock-in counts, what the day holds. */
export function clockingInWords(
  { day, firstIn, lastOut, lateMin, presence }: BoardEntry,
  zone: string,
): string {
  if (!firstIn) return dayInWords(day);
  const late = presence === 'late' ? `, ${durationInWords(lateMin)} late` : '';
  return `In ${localTime(firstIn, zone)}${late}${lastOut ? ` · Out ${localTime(lastOut, zone)}` : ''}`;
}

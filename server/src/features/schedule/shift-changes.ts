import type { ShiftTerms } from '@tam/core/schedule/schedule';
import { hoursInWords, weekdaysInWords } from '@tam/core/schedule/words';
import { durationInWords } from '@tam/core/time/words';
import type { AuditEntry } from '../../platform/audit';

const yesOrNo = (value: boolean): string => (value ? 'Yes' : 'No');

const TERMS: Record<string, (shift: ShiftTerms) => string> = {
  Name: (shift) => shift.name,
  Hours: hoursInWords,
  Days: (shift) => weekdaysInWords(shift.weekdays),
  'For everyone': (shift) => yesOrNo(shift.forEveryone),
  'Works on holidays': (shift) => yesOrNo(shift.worksOnHolidays),
  'Unpaid break': (shift) => durationInWords(shift.breakMin),
  'Plan deadline': (shift) => shift.planDeadline ?? "The company's",
  'Report deadline': (shift) => shift.reportDeadline ?? "The company's",
};

/** The terms that differ, as people read them. Null stands for a shift that does not exist. */
export const shiftChanges = (
  before: ShiftTerms | null,
  after: ShiftTerms | null,
): NonNullable<AuditEntry['changes']> =>
  Object.entries(TERMS)
    .map(([label, spell]) => ({ label, from: before && spell(before), to: after && spell(after) }))
    .filter(({ from, to }) => from !== to);

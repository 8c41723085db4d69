import { dateInWords } from '../time/words';
import type { DisciplineKind, DisciplineRecord } from './entities';

export const DISCIPLINE_NAMES: Record<DisciplineKind, string> = {
  missing_plan: 'Missing plan',
  late_plan: 'Late plan',
  missing_report: 'Missing report',
  late_report: 'Late report',
  late_checkin: 'Late clock-in',
};

/** "Late plan on Mon 8 Feb". */
export const recordInWords = ({ kind, date }: Pick<DisciplineRecord, 'kind' | 'date'>): string =>
  `${DISCIPLINE_NAMES[kind]} on ${dateInWords(date)}`;

export const streakInWords = (length: number): string => `${length}-day streak`;

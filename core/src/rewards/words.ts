import type { DisciplineKind } from './entities';

export const DISCIPLINE_NAMES: Record<DisciplineKind, string> = {
  missing_plan: 'Missing plan',
  late_plan: 'Late plan',
  missing_report: 'Missing report',
  late_report: 'Late report',
  late_checkin: 'Late clock-in',
};

import type { Company } from '../company/entities';
import type { LocalDate } from '../time/dates';

export const isLockedOn = ({ lockedThrough }: Pick<Company, 'lockedThrough'>, date: LocalDate): boolean =>
  lockedThrough !== null && date <= lockedThrough;

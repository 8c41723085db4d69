import type { ShiftTerms } from '@tam/core/schedule/schedule';
import type { LocalDate } from '@tam/core/time/dates';
import type { Instant } from '@tam/core/time/instants';
import type { Generated } from 'kysely';
import type { Json } from '../sql';

export interface ScheduleTables {
  shifts: {
    id: string;
    seq: Generated<number>;
    companyId: string;
    name: string;
    start: string;
    end: string;
    weekdays: number[];
    forEveryone: boolean;
    worksOnHolidays: boolean;
    breakMin: number;
    planDeadline: string | null;
    reportDeadline: string | null;
    archivedAt: Instant | null;
  };
  shift_versions: {
    companyId: string;
    shiftId: string;
    validFrom: LocalDate;
    terms: Json<ShiftTerms> | null;
  };
  shift_assignments: {
    id: string;
    seq: Generated<number>;
    companyId: string;
    memberId: string;
    shiftId: string;
    from: LocalDate;
    to: LocalDate | null;
  };
  day_overrides: {
    companyId: string;
    memberId: string;
    date: LocalDate;
    shiftId: string | null;
  };
  holidays: {
    id: string;
    companyId: string;
    date: LocalDate;
    name: string;
  };
}

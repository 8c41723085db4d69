import { DEFAULT_RULES, type Rules } from '@tam/core/company/rules';
import type { Schedule, ShiftTerms } from '@tam/core/schedule/schedule';

export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

/** The default rules in Berlin, with reports due by 18:00. */
export const rulesOf = (changes?: Partial<Rules>): Rules => ({
  ...DEFAULT_RULES,
  timezone: 'Europe/Berlin',
  reportDeadline: '18:00',
  ...changes,
});

/** Monday to Friday, 09:00 to 17:00, for everyone. */
export const termsOf = (changes?: Partial<ShiftTerms>): ShiftTerms => ({
  name: 'Day',
  start: '09:00',
  end: '17:00',
  weekdays: [1, 2, 3, 4, 5],
  forEveryone: true,
  worksOnHolidays: false,
  breakMin: 0,
  planDeadline: null,
  reportDeadline: null,
  ...changes,
});

/** A shift that has always had these terms. Its name is also its id. */
export const shiftOf = (name: string, changes?: Partial<ShiftTerms>): Schedule['shifts'][number] => ({
  id: name,
  versions: [{ validFrom: '2000-01-01', terms: termsOf({ name, ...changes }) }],
});

/** The schedule of someone who has worked the Day shift since 2026. */
export const scheduleOf = (changes?: Partial<Schedule>): Schedule => ({
  joinedAt: '2026-01-05T07:00:00.000Z',
  startDate: '2026-01-05',
  endDate: null,
  away: [],
  duties: [],
  assignments: [],
  overrides: [],
  leave: [],
  rules: [{ validFrom: '2026-01-05', rules: rulesOf() }],
  shifts: [shiftOf('Day')],
  holidays: [],
  firstWorkplaceAt: '2026-01-05T07:00:00.000Z',
  ...changes,
});

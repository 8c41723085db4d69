import type { LocalDate } from '@tam/core/time/dates';
import type { Instant } from '@tam/core/time/instants';

/** What a feature may place in its part of Today's statement. */
export interface TodayValues {
  memberId: string;
  now: Instant;
  today: LocalDate;
  /** When today began. */
  midnight: Instant;
}

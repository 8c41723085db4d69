import type { LocalDate } from '@tam/core/time/dates';
import type { Instant } from '@tam/core/time/instants';
import type { RawBuilder } from 'kysely';

/** The parameters of one `GET /today` request. */
export interface TodayParameters {
  memberId: string;
  now: Instant;
  today: LocalDate;
  /** The start of `today` in the company's time zone. */
  midnight: Instant;
}

/** SQL references to `TodayParameters`, for each feature's subqueries. */
export type TodayValues = { [Name in keyof TodayParameters]: RawBuilder<TodayParameters[Name]> };

import type { Dated } from '../attendance/check-in-dates';
import type { Correction, ReviewCause } from '../attendance/entities';
import type { DailyPlan, DailyReport } from '../daily/entities';
import type { Schedule } from '../schedule/schedule';
import type { ScheduledDay } from '../schedule/scheduled-day';
import type { Instant } from '../time/instants';

/** Everything that one date of one member is judged by. */
export interface DayFacts {
  schedule: Schedule;
  day: ScheduledDay;
  now: Instant;
  /** Those that belong to this date, earliest first. */
  checkIns: Dated[];
  /** The one that was approved last. */
  correction?: Pick<Correction, 'periods' | 'createdAt'>;
  /** What a reviewer has looked at and found in order. */
  confirmed: ReviewCause[];
  plan?: Pick<DailyPlan, 'submittedAt' | 'taskIds' | 'excusedTaskIds'>;
  report?: Pick<DailyReport, 'submittedAt' | 'items'>;
  excused?: { reason: string };
}

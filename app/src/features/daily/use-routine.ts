import type { PlannedTask } from '@tam/core/daily/entities';
import type { Routine } from '@tam/core/daily/stakes';
import { scheduledDay, workDateAt } from '@tam/core/schedule/scheduled-day';
import type { LocalDate } from '@tam/core/time/dates';
import type { Today } from '@tam/core/today/contract';
import { useAccount, useMe } from '../../sync/context';
import { useNow } from '../../sync/use-now';
import type { Reading } from '../../sync/use-read';
import { knownTasks } from '../tasks/known-tasks';
import { useToday } from '../today/use-today';
import { replayRoutine, type Submissions } from './replay';

export type ShownRoutine = Routine & Submissions & { today: Today };

/** The plan and report of a date, by default the current work date, with unsent writes applied. */
export function useRoutine(requestedDate?: LocalDate): Reading<ShownRoutine> {
  const { cache } = useAccount();
  const { member, schedule } = useMe();
  const now = useNow();
  const reading = useToday();
  const today = reading.data;
  if (!today) return { ...reading, data: undefined };

  const date = requestedDate ?? workDateAt(schedule, now);
  const ofDate = (each: { date: LocalDate }): boolean => each.date === date;
  const listed = [...today.tasks, ...today.upcoming];
  const lookUp = (id: string, planned?: PlannedTask): PlannedTask | undefined =>
    listed.find((task) => task.id === id) ?? planned ?? knownTasks(cache).get(id);
  const answer = { plan: today.plans.find(ofDate), report: today.reports.find(ofDate) };
  const submissions = replayRoutine(answer, reading.unsent, { memberId: member.id, date, lookUp });
  const excused = today.excusedDays.find(ofDate);
  return {
    ...reading,
    data: { schedule, day: scheduledDay(schedule, date), now, today, excused, ...submissions },
  };
}

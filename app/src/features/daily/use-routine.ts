import type { PlannedTask } from '@tam/core/daily/entities';
import type { Routine } from '@tam/core/daily/stakes';
import { scheduledDay, workDateAt } from '@tam/core/schedule/scheduled-day';
import { addDays, type LocalDate } from '@tam/core/time/dates';
import type { Today } from '@tam/core/today/contract';
import { useAccount, useMe } from '../../sync/context';
import { useDraft } from '../../sync/use-draft';
import { useDate, useNow } from '../../sync/use-now';
import type { Reading } from '../../sync/use-read';
import { knownTasks } from '../tasks/known-tasks';
import { useToday } from '../today/use-today';
import { replayRoutine, type Submissions } from './replay';

export type ShownRoutine = Routine & Submissions & { today: Today };

/** The plan and report of a date, by default the current work date, with unsent writes applied. */
export function useRoutine(wanted?: LocalDate): Reading<ShownRoutine> {
  const { cache } = useAccount();
  const { member, schedule } = useMe();
  const now = useNow();
  const reading = useToday();
  const today = reading.data;
  if (!today) return { ...reading, data: undefined };

  const date = wanted ?? workDateAt(schedule, now);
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

/** What was entered for a date and not yet submitted. It survives a restart, until its day is long over. */
export function useDayDraft<Value>(
  name: string,
  date: LocalDate,
): [Value | undefined, (value: Value | undefined) => void] {
  const [drafts = {}, setDrafts] = useDraft<Partial<Record<LocalDate, Value>>>(name);
  const oldest = addDays(useDate(), -2);
  const recent = Object.fromEntries(Object.entries(drafts).filter(([each]) => each >= oldest));
  return [drafts[date], (value) => setDrafts({ ...recent, [date]: value })];
}

import { withNeighbours, type Clocking } from '@tam/core/attendance/check-in-dates';
import {
  deadlineReminders,
  shiftReminders,
  tasksDueMoment,
  type Moment,
  type Submitted,
} from '@tam/core/notifications/reminders';
import { calendarDateAt, isAwayOn } from '@tam/core/schedule/employment';
import type { Schedule } from '@tam/core/schedule/schedule';
import { scheduledDay, type ScheduledDay } from '@tam/core/schedule/scheduled-day';
import type { Task } from '@tam/core/tasks/entities';
import { addDays, earliest, type DateRange } from '@tam/core/time/dates';
import type { Instant } from '@tam/core/time/instants';
import { counted } from '@tam/core/time/words';
import { sql } from 'kysely';
import type { Audience, Runtime, Tx } from '../../platform/context';
import { instantText, listOf } from '../../platform/database/sql';
import type { Notice } from '../../platform/notices';
import { forDueMembers } from '../../settlement/due-members';
import { loadSchedules } from '../../settlement/load-schedules';
import { hasOpenStatus } from '../tasks/columns';

interface Facts extends Submitted {
  id: string;
  checkIns: Clocking[];
  tasks: Pick<Task, 'id' | 'title' | 'dueDate' | 'createdAt'>[];
}

async function loadFacts({ db }: Tx, memberIds: string[], { from, to }: DateRange): Promise<Facts[]> {
  const recent = sql`"memberId" = member.id and date >= ${from}`;
  const { rows } = await sql<Facts>`
    select id,
      ${listOf(sql`select date, "taskIds", "excusedTaskIds" from daily_plans where ${recent}`)} as plans,
      ${listOf(sql`select date from daily_reports where ${recent}`)} as reports,
      ${listOf(sql`select date from excused_days where ${recent}`)} as "excusedDays",
      ${listOf(sql`
        select type, status, ${instantText(sql`at`)} as at from check_ins
        where "memberId" = member.id and check_ins.at >= ${from} order by seq`)} as "checkIns",
      ${listOf(sql`
        select id, title, "dueDate", ${instantText(sql`"createdAt"`)} as "createdAt" from tasks
        where "assigneeId" = member.id and ${hasOpenStatus}
          and "dueDate" between ${from} and ${to} order by seq`)} as tasks
    from unnest(${memberIds}::uuid[]) as member (id)
  `.execute(db);
  return rows;
}

/** A row for each task that was there at the reminder's time. Only the first is pushed, and speaks for all. */
function taskNotices({ id: memberId, tasks }: Facts, day: ScheduledDay): Notice[] {
  const due = tasks.filter((task) => task.dueDate === day.date && task.createdAt <= tasksDueMoment(day).at);
  return due.map(({ id, title }, index) => ({
    memberId,
    kind: 'task-due',
    refId: id,
    title,
    body:
      index === 0 && due.length > 1
        ? `Due today, with ${counted(due.length - 1, 'other task')}.`
        : 'Due today.',
    link: `/tasks/${id}`,
    key: `task-due:${day.date}:${id}`,
    silent: index > 0,
  }));
}

/** Sends what is due, and gives the next moment at which anything can be. A leaver has none until they come back. */
function remind(tx: Tx, schedule: Schedule, facts: Facts): Instant | null {
  const { now } = tx;
  const isNow = ({ at, until }: Moment): boolean => at <= now && now < until;
  const days = [-1, 0, 1].map((offset) =>
    scheduledDay(schedule, addDays(calendarDateAt(schedule, now), offset)),
  );
  if (days.every(({ date }) => isAwayOn(schedule, date))) return null;
  const moments = days.flatMap((day) => {
    const reminders = [
      ...deadlineReminders(schedule, day.date, facts),
      ...shiftReminders(schedule, day, facts.checkIns),
    ];
    for (const { kind, title, body, link, key } of reminders.filter(isNow))
      tx.notify({ memberId: facts.id, refId: null, kind, title, body, link, key });
    if (day.employed && isNow(tasksDueMoment(day))) taskNotices(facts, day).forEach(tx.notify);
    // A clock-in or a first workplace may yet come, so a shift's start and end are looked at in any case.
    return [...reminders.map(({ at }) => at), tasksDueMoment(day).at, day.startsAt ?? now, day.endsAt ?? now];
  });
  return moments.filter((at) => at > now).reduce(earliest);
}

export const sendDueReminders = (runtime: Runtime): Promise<void> =>
  forDueMembers(runtime, 'remindAt', async (tx, memberIds) => {
    const utcDate = tx.now.slice(0, 10);
    const near = { from: addDays(utcDate, -2), to: addDays(utcDate, 2) };
    const [schedules, allFacts] = await Promise.all([
      loadSchedules(tx, memberIds, withNeighbours(near)),
      loadFacts(tx, memberIds, near),
    ]);
    const next = allFacts.flatMap((facts) => {
      const schedule = schedules.get(facts.id);
      return schedule ? { id: facts.id, at: remind(tx, schedule, facts) } : [];
    });
    await sql`
      update members set "remindAt" = next.at from json_to_recordset(${JSON.stringify(next)}) as next (id uuid, at timestamptz)
      where members.id = next.id and members.id = any(${memberIds})
    `.execute(tx.db);
  });

/** After a change of schedule or rules, has the next tick work out these members' reminders afresh. */
export async function replanReminders({ db, companyId }: Tx, members: Audience): Promise<void> {
  const chosen = members === 'everyone' ? sql`true` : sql`id = any(${members})`;
  await sql`update members set "remindAt" = 'epoch' where "companyId" = ${companyId} and ${chosen}`.execute(
    db,
  );
}

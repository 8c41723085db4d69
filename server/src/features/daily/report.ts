import { randomUUID } from 'node:crypto';
import { refused } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import type { dailyRoutes } from '@tam/core/daily/contract';
import type { DailyReport } from '@tam/core/daily/entities';
import { assertDayBegun, reportAfter, reportItems } from '@tam/core/daily/report-rules';
import { dateInWords } from '@tam/core/time/words';
import { lockPerson } from '../../access/people';
import type { Write } from '../../platform/context';
import { moveOwnTasks } from '../tasks/move';
import { openClaims, updateClaims } from './late-syncs';
import { plansOf, reportRow, reportsOf, routineChanged } from './store';
import { assertFound, loadSending, loadTasks } from './submission';

export async function submitReport(
  write: Write,
  { date, items: answers }: InputOf<typeof dailyRoutes.submitReport>,
): Promise<DailyReport> {
  const { db, companyId, actor } = write;
  const person = await lockPerson(write, actor.id);
  const answeredIds = answers.map((answer) => answer.taskId);
  const [sending, plan, earlier, answered, claims] = await Promise.all([
    loadSending(write, date),
    plansOf(write, actor.id).where('date', '=', date).executeTakeFirst(),
    reportsOf(write, actor.id).where('date', '=', date).executeTakeFirst(),
    loadTasks(write, answeredIds),
    openClaims(write, date),
  ]);
  assertFound(sending, answeredIds, answered);
  assertDayBegun(sending);
  if (!plan) throw refused('no_plan', `A report needs a plan, and there is none for ${dateInWords(date)}.`);

  const items = reportItems(sending, plan, answers, answered);
  const { report, claim } = reportAfter(sending, items, earlier, claims.report);
  const row = reportRow(report);
  const saved = await db
    .insertInto('daily_reports')
    .values({ id: randomUUID(), companyId, memberId: actor.id, date, ...row })
    .onConflict((conflict) => conflict.columns(['memberId', 'date']).doUpdateSet(row))
    .returningAll()
    .executeTakeFirstOrThrow();
  const doneIds = items.filter((item) => item.done).map((item) => item.taskId);
  await moveOwnTasks(write, doneIds, 'done');

  await updateClaims(write, person, claims, { report: claim });
  await routineChanged(write, person, date);
  return saved;
}

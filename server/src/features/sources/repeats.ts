import { randomUUID } from 'node:crypto';
import { notFound, refused } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import type { sourceRoutes } from '@tam/core/sources/contract';
import type { Repeat } from '@tam/core/sources/entities';
import { firstRepeatDate, nextDateAfter, startDateFor, type Rhythm } from '@tam/core/sources/repeats';
import type { LocalDate } from '@tam/core/time/dates';
import { instantAt } from '@tam/core/time/zones';
import { loadPeople } from '../../access/people';
import { assertCanManage } from '../../access/sources';
import { assertCreatorRights, audienceOf } from '../../access/tasks';
import type { Scope, Tx, Write } from '../../platform/context';
import { resolveSource } from '../tasks/source';
import { lockTask } from '../tasks/store';
import { hasInstance, selectRepeats, withNextDates, type RepeatRow } from './repeat-queries';

type RepeatPlan = Rhythm & Pick<RepeatRow, 'id' | 'assigneeId' | 'source' | 'sourceId' | 'task'>;

/** An instance is made as its date begins. */
export const nextOn = (nextDate: LocalDate, timezone: string): Pick<RepeatRow, 'nextDate' | 'dueAt'> => ({
  nextDate,
  dueAt: instantAt(nextDate, '00:00', timezone),
});

/** In another time zone, dates begin at other moments. The next tick works them out. */
export async function retimeRepeats({ db, companyId, now }: Scope): Promise<void> {
  await db.updateTable('repeats').set({ dueAt: now }).where('companyId', '=', companyId).execute();
}

export async function hintRepeat(tx: Tx, repeat: RepeatPlan & Pick<RepeatRow, 'creatorId'>): Promise<void> {
  tx.hint('sources', repeat.id, audienceOf(repeat, await loadPeople(tx, [repeat.assigneeId])));
}

/** Starts a repeat from a task or a run, or sets it going anew from one of its own instances. */
export async function saveRepeat(
  write: Write,
  plan: RepeatPlan,
  from: { id: string; date: LocalDate },
): Promise<void> {
  const { db, companyId, actor } = write;
  const instances = await db
    .selectFrom('repeat_instances')
    .select('date')
    .where('repeatId', '=', plan.id)
    .where('date', '>=', from.date)
    .execute();
  const taken = new Set(instances.map(({ date }) => date));
  let nextDate = firstRepeatDate(plan, from.date, write.today);
  while (taken.has(nextDate)) nextDate = nextDateAfter(plan, nextDate);

  const repeat = {
    ...plan,
    ...nextOn(nextDate, actor.timezone),
    creatorId: actor.id,
    heldUpBy: null,
    stoppedAt: null,
  };
  const row = { ...repeat, companyId, task: plan.task && JSON.stringify(plan.task) };
  await db
    .insertInto('repeats')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  if (!taken.has(from.date)) {
    await db
      .insertInto('repeat_instances')
      .values({ ...from, repeatId: plan.id })
      .onConflict((conflict) => conflict.columns(['id', 'repeatId']).doUpdateSet(from))
      .execute();
  }
  await hintRepeat(write, repeat);
}

export async function repeatTask(
  write: Write,
  { taskId, ...rule }: InputOf<typeof sourceRoutes.repeatTask>,
): Promise<Repeat> {
  const { task, people } = await lockTask(write, taskId);
  if (task.deletedAt) throw notFound('task');
  assertCreatorRights(write.actor, task, people);
  if (task.runId)
    throw refused('step_of_run', 'This task is one step of a process. Repeat the whole run instead.');

  const before = await selectRepeats(write).where(hasInstance(taskId)).forUpdate().executeTakeFirst();
  const { title, description, priority, assigneeId, dueDate } = task;
  const startDate = startDateFor(dueDate, before);
  const id = before?.id ?? randomUUID();
  const work = { ...(await resolveSource(write, task)), assigneeId, task: { title, description, priority } };
  await saveRepeat(write, { ...rule, ...work, id, startDate }, { id: taskId, date: dueDate });
  if (before) await hintRepeat(write, before);

  const [repeat] = await withNextDates(write, await selectRepeats(write).where('id', '=', id).execute());
  if (!repeat) throw notFound('repeat');
  return repeat;
}

export async function stopRepeat(write: Write, { id }: { id: string }): Promise<void> {
  const repeat = await selectRepeats(write)
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound('repeat'));
  assertCanManage(write.actor, repeat.creatorId);
  await write.db.updateTable('repeats').set({ stoppedAt: write.now }).where('id', '=', id).execute();
  await hintRepeat(write, repeat);
}

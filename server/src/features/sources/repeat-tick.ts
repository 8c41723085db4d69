import { randomUUID } from 'node:crypto';
import { Problem } from '@tam/core/contract/problem';
import { instanceDates, nextDateAfter } from '@tam/core/sources/repeats';
import { latest, type LocalDate } from '@tam/core/time/dates';
import { localDate } from '@tam/core/time/zones';
import { sql } from 'kysely';
import { holdersOfCreatorRights } from '../../access/tasks';
import type { Runtime, Tx } from '../../platform/context';
import { anyOf } from '../../platform/database/sql';
import { transact } from '../../platform/transaction';
import { loadSchedule } from '../../settlement/load-schedules';
import { insertTasks } from '../tasks/create';
import { resolveSource } from '../tasks/source';
import { selectRepeats, type RepeatRow } from './repeat-queries';
import { hintRepeat, nextOn } from './repeats';
import { startRun } from './runs';

/** Instances arrive at midnight, so they ring no phone. The morning's reminder of due tasks does. */
const quietly = (tx: Tx): Tx => ({ ...tx, notify: (notice) => tx.notify({ ...notice, silent: true }) });

/** A refusal must come before the first write, since the transaction goes on after it. */
async function makeInstance(tx: Tx, repeat: RepeatRow, date: LocalDate): Promise<void> {
  const { creatorId, assigneeId, sourceId, task } = repeat;
  const id = randomUUID();
  if (task) {
    const draft = { ...task, ...(await resolveSource(tx, repeat)), id, assigneeId, dueDate: date };
    await insertTasks(tx, { id: creatorId }, [draft]);
  } else if (sourceId) {
    await startRun(tx, {
      id,
      processId: sourceId,
      runnerId: creatorId,
      assigneeId,
      startDate: date,
      createdAt: tx.now,
    });
  }
  await tx.db.insertInto('repeat_instances').values({ id, repeatId: repeat.id, date }).execute();
}

/** More than one after an outage. */
async function datesOwed(tx: Tx, repeat: RepeatRow, today: LocalDate): Promise<LocalDate[]> {
  const range = { from: repeat.nextDate, to: today };
  const dates = instanceDates(repeat, range, await loadSchedule(tx, repeat.assigneeId, range));
  const made = await tx.db
    .selectFrom('repeat_instances')
    .select('date')
    .where('repeatId', '=', repeat.id)
    .where('date', '=', anyOf(dates))
    .execute();
  return dates.filter((date) => !made.some((instance) => instance.date === date));
}

/** Gives the reason where a rule refuses them, as for an archived project. The creator hears of it once. */
async function makeInstances(tx: Tx, repeat: RepeatRow, dates: LocalDate[]): Promise<string | null> {
  try {
    for (const date of dates) await makeInstance(tx, repeat, date);
    return dates.length > 0 ? null : repeat.heldUpBy;
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    if (error.message === repeat.heldUpBy) return error.message;
    for (const memberId of await holdersOfCreatorRights(tx, repeat.creatorId)) {
      tx.notify({
        memberId,
        kind: 'task-changed',
        refId: null,
        title: `Could not repeat: ${repeat.title}`,
        body: error.message,
        link: '/repeats',
      });
    }
    return error.message;
  }
}

/** A second tick waits on the row's lock, and then finds that it is no longer due. */
async function advance(tx: Tx, id: string): Promise<void> {
  const repeat = await selectRepeats(tx)
    .select(sql<string>`(select timezone from companies where id = "companyId")`.as('timezone'))
    .where('id', '=', id)
    .where('stoppedAt', 'is', null)
    .where('dueAt', '<=', tx.now)
    .forUpdate()
    .executeTakeFirst();
  if (!repeat) return;

  const today = localDate(tx.now, repeat.timezone);
  const heldUpBy = await makeInstances(tx, repeat, await datesOwed(tx, repeat, today));
  const next = nextOn(latest(repeat.nextDate, nextDateAfter(repeat, today)), repeat.timezone);
  await tx.db
    .updateTable('repeats')
    .set({ ...next, heldUpBy })
    .where('id', '=', id)
    .execute();
  await hintRepeat(tx, repeat);
}

/** Makes the tasks and runs whose dates have begun. A repeat that fails holds up no other. */
export async function makeDueRepeats(runtime: Runtime): Promise<void> {
  const due = await runtime.db
    .selectFrom('repeats')
    .select(['id', 'companyId'])
    .where('stoppedAt', 'is', null)
    .where('dueAt', '<=', runtime.clock.now())
    .orderBy('seq')
    .execute();
  const failures: unknown[] = [];
  for (const { id, companyId } of due) {
    await transact(runtime, { companyId }, (tx) => advance(quietly(tx), id)).catch((error: unknown) =>
      failures.push(error),
    );
  }
  if (failures.length > 0) throw failures[0];
}

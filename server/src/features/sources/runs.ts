import { randomUUID } from 'node:crypto';
import { date } from '@tam/core/contract/input';
import type { Page } from '@tam/core/contract/output';
import { badInput, notFound } from '@tam/core/contract/problem';
import type { InputOf, OutputOf } from '@tam/core/contract/route';
import type { sourceRoutes } from '@tam/core/sources/contract';
import type { Run } from '@tam/core/sources/entities';
import { datedSteps } from '@tam/core/sources/runs';
import { localDate } from '@tam/core/time/zones';
import { loadPerson } from '../../access/people';
import type { Read, Tx, Write } from '../../platform/context';
import { paged } from '../../platform/database/paging';
import { assertAssignable, insertTasks } from '../tasks/create';
import { assertStepsAssignable, getProcess } from './processes';
import { progressOf } from './progress';
import { saveRepeat } from './repeats';

type Routes = typeof sourceRoutes;
type StartedRun = OutputOf<Routes['runProcess']>;

/** Whatever refuses a run does so before its first write. */
export async function startRun(tx: Tx, run: Omit<Run, 'progress'>): Promise<StartedRun> {
  const [{ steps }, assignee] = await Promise.all([
    getProcess(tx, { id: run.processId }),
    loadPerson(tx, run.assigneeId),
  ]);
  await assertStepsAssignable(tx, steps);
  if (steps.some((step) => !step.assigneeId)) assertAssignable(assignee);
  const origin = { source: 'process', sourceId: run.processId, runId: run.id } as const;
  const drafts = datedSteps(steps, run).map((step) => ({ ...step, ...origin }));
  if (!drafts.every(({ dueDate }) => date.safeParse(dueDate).success)) {
    throw badInput('startDate', 'Pick an earlier start, so that every step is due before 2100.');
  }

  await tx.db
    .insertInto('process_runs')
    .values({ ...run, companyId: tx.companyId })
    .execute();
  const tasks = await insertTasks(tx, { id: run.runnerId }, drafts);
  tx.hint('sources', run.processId, 'everyone');
  return { ...run, tasks, progress: { done: 0, total: tasks.length } };
}

export async function runProcess(write: Write, input: InputOf<Routes['runProcess']>): Promise<StartedRun> {
  const { actor, actedAt } = write;
  const run = await startRun(write, {
    id: input.id ?? randomUUID(),
    processId: input.processId,
    runnerId: actor.id,
    assigneeId: input.assigneeId ?? actor.id,
    startDate: input.startDate ?? localDate(actedAt, actor.timezone),
    createdAt: actedAt,
  });
  if (input.repeat) {
    const { id, assigneeId, startDate } = run;
    const work = { source: 'process', sourceId: run.processId, assigneeId, task: null } as const;
    await saveRepeat(
      write,
      { ...input.repeat, ...work, id: randomUUID(), startDate },
      { id, date: startDate },
    );
  }
  return run;
}

export async function listRuns(read: Read, input: InputOf<Routes['listRuns']>): Promise<Page<Run>> {
  const { id } = await getProcess(read, { id: input.processId });
  const runs = read.db
    .selectFrom('process_runs')
    .selectAll()
    .select(progressOf('process_runs'))
    .where('companyId', '=', read.companyId)
    .where('processId', '=', id);
  return paged(runs, input, ['seq'], 'desc');
}

/** A run outlives its process, as its tasks do. */
export const getRun = (
  { db, companyId }: Read,
  { id }: { id: string },
): Promise<OutputOf<Routes['getRun']>> =>
  db
    .selectFrom('process_runs')
    .innerJoin('processes', 'processes.id', 'processId')
    .selectAll('process_runs')
    .select(['name as processName', progressOf('process_runs')])
    .where('process_runs.companyId', '=', companyId)
    .where('process_runs.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('run'));

import { randomUUID } from 'node:crypto';
import type { Page } from '@tam/core/contract/output';
import { notFound, refused } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import type { sourceRoutes } from '@tam/core/sources/contract';
import type { Process, Step } from '@tam/core/sources/entities';
import { sql, type SelectQueryBuilder } from 'kysely';
import { loadPeople } from '../../access/people';
import { assertCanEditSource } from '../../access/sources';
import type { Read, Scope, Write } from '../../platform/context';
import { paged } from '../../platform/database/paging';
import type { Tables } from '../../platform/database/tables';

type Routes = typeof sourceRoutes;

const selectProcesses = ({ db, companyId }: Scope): SelectQueryBuilder<Tables, 'processes', Process> =>
  db.selectFrom('processes').selectAll().where('companyId', '=', companyId).where('deletedAt', 'is', null);

export async function assertStepsAssignable(scope: Scope, steps: Step[]): Promise<void> {
  const people = await loadPeople(
    scope,
    steps.flatMap((step) => step.assigneeId ?? []),
  );
  for (const { title, assigneeId } of steps) {
    if (!assigneeId || people(assigneeId).active) continue;
    const detail = `${people(assigneeId).name} is deactivated. Give the step “${title}” to someone else.`;
    throw refused('member_inactive', detail, 'steps');
  }
}

export const listProcesses = (read: Read, paging: InputOf<Routes['listProcesses']>): Promise<Page<Process>> =>
  paged(selectProcesses(read), paging, [sql`lower(name)`, 'seq']);

export const getProcess = (scope: Scope, { id }: { id: string }): Promise<Process> =>
  selectProcesses(scope)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('process'));

export async function createProcess(write: Write, input: InputOf<Routes['createProcess']>): Promise<Process> {
  await assertStepsAssignable(write, input.steps);
  const created = {
    ...input,
    id: input.id ?? randomUUID(),
    companyId: write.companyId,
    ownerId: write.actor.id,
  };
  await write.db
    .insertInto('processes')
    .values({ ...created, steps: JSON.stringify(created.steps) })
    .execute();
  write.hint('sources', created.id, 'everyone');
  return created;
}

export async function updateProcess(write: Write, edit: InputOf<Routes['updateProcess']>): Promise<Process> {
  await assertCanEditSource(write, 'process', edit.id);
  if (edit.steps) await assertStepsAssignable(write, edit.steps);
  await write.db
    .updateTable('processes')
    .set({ ...edit, steps: edit.steps && JSON.stringify(edit.steps) })
    .where('id', '=', edit.id)
    .execute();
  write.hint('sources', edit.id, 'everyone');
  if (edit.name) write.hint('tasks', null, 'everyone');
  return getProcess(write, edit);
}

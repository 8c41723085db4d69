import { randomUUID } from 'node:crypto';
import type { Page } from '@tam/core/contract/output';
import { notFound } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import type { sourceRoutes } from '@tam/core/sources/contract';
import type { Project } from '@tam/core/sources/entities';
import { sql, type SelectQueryBuilder } from 'kysely';
import { assertCanEditSource } from '../../access/sources';
import type { Read, Scope, Write } from '../../platform/context';
import { paged } from '../../platform/database/paging';
import type { Tables } from '../../platform/database/tables';
import { progressOf } from './progress';

type Routes = typeof sourceRoutes;

const selectProjects = ({ db, companyId }: Scope): SelectQueryBuilder<Tables, 'projects', Project> =>
  db
    .selectFrom('projects')
    .selectAll()
    .select(progressOf('projects'))
    .where('companyId', '=', companyId)
    .where('deletedAt', 'is', null);

export function listProjects(read: Read, input: InputOf<Routes['listProjects']>): Promise<Page<Project>> {
  const all = selectProjects(read);
  const projects = input.archived ? all.where('archived', '=', input.archived === 'true') : all;
  return paged(projects, input, ['archived', sql`lower(name)`, 'seq']);
}

export const getProject = (scope: Scope, { id }: { id: string }): Promise<Project> =>
  selectProjects(scope)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('project'));

export async function createProject(write: Write, input: InputOf<Routes['createProject']>): Promise<Project> {
  const project = {
    id: input.id ?? randomUUID(),
    companyId: write.companyId,
    ownerId: write.actor.id,
    name: input.name,
    archived: input.archived ?? false,
  };
  await write.db.insertInto('projects').values(project).execute();
  write.hint('sources', project.id, 'everyone');
  return getProject(write, project);
}

export async function updateProject(write: Write, edit: InputOf<Routes['updateProject']>): Promise<Project> {
  await assertCanEditSource(write, 'project', edit.id);
  await write.db.updateTable('projects').set(edit).where('id', '=', edit.id).execute();
  write.hint('sources', edit.id, 'everyone');
  if (edit.name) write.hint('tasks', null, 'everyone');
  return getProject(write, edit);
}

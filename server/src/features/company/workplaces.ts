import { randomUUID } from 'node:crypto';
import { changesBetween, type FieldWords } from '@tam/core/company/audit';
import { DEFAULT_RADIUS_M, type companyRoutes } from '@tam/core/company/contract';
import type { Workplace } from '@tam/core/company/entities';
import type { Page } from '@tam/core/contract/output';
import { notFound } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import type { SelectQueryBuilder } from 'kysely';
import { audit } from '../../platform/audit';
import type { Read, Scope, Write } from '../../platform/context';
import { paged } from '../../platform/database/paging';
import type { Tables } from '../../platform/database/tables';
import { replanReminders } from '../notifications/reminders';

type Routes = typeof companyRoutes;

const WORDS: FieldWords<Omit<Workplace, 'id' | 'companyId'>> = {
  name: ['Name', String],
  lat: ['Latitude', String],
  lng: ['Longitude', String],
  radiusM: ['Radius', (metres) => `${metres} m`],
};

export const selectWorkplaces = ({
  db,
  companyId,
}: Scope): SelectQueryBuilder<Tables, 'workplaces', Workplace> =>
  db.selectFrom('workplaces').selectAll().where('companyId', '=', companyId).where('archivedAt', 'is', null);

const loadWorkplace = (scope: Scope, id: string): Promise<Workplace> =>
  selectWorkplaces(scope)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('workplace'));

export const listWorkplaces = (
  read: Read,
  paging: InputOf<Routes['listWorkplaces']>,
): Promise<Page<Workplace>> => paged(selectWorkplaces(read), paging, ['seq']);

export async function createWorkplace(
  write: Write,
  input: InputOf<Routes['createWorkplace']>,
): Promise<Workplace> {
  const { db, companyId, now } = write;
  const workplace = {
    ...input,
    id: input.id ?? randomUUID(),
    radiusM: input.radiusM ?? DEFAULT_RADIUS_M,
    companyId,
  };
  await db
    .insertInto('workplaces')
    .values({ ...workplace, createdAt: now })
    .execute();
  // Nobody is reminded to clock in until there is a workplace.
  await replanReminders(write, 'everyone');
  const changes = changesBetween(WORDS, null, workplace);
  await audit(write, { kind: 'rule', summary: `Added the workplace ${workplace.name}`, changes });
  write.hint('company', workplace.id, 'everyone');
  return workplace;
}

export async function updateWorkplace(
  write: Write,
  { id, ...edit }: InputOf<Routes['updateWorkplace']>,
): Promise<Workplace> {
  const before = await loadWorkplace(write, id);
  const after = { ...before, ...edit };
  const changes = changesBetween(WORDS, before, after);
  if (changes.length === 0) return before;
  await write.db.updateTable('workplaces').set(edit).where('id', '=', id).execute();
  await audit(write, { kind: 'rule', summary: `Changed the workplace ${after.name}`, changes });
  write.hint('company', id, 'everyone');
  return after;
}

export async function deleteWorkplace(write: Write, { id }: { id: string }): Promise<void> {
  const { name } = await loadWorkplace(write, id);
  await write.db.updateTable('workplaces').set({ archivedAt: write.now }).where('id', '=', id).execute();
  await audit(write, { kind: 'rule', summary: `Removed the workplace ${name}` });
  write.hint('company', id, 'everyone');
}

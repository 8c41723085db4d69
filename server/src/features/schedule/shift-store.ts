import type { Page } from '@tam/core/contract/output';
import { notFound } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import type { scheduleRoutes } from '@tam/core/schedule/contract';
import type { Shift } from '@tam/core/schedule/entities';
import { shiftTerms, type ShiftTerms } from '@tam/core/schedule/schedule';
import type { LocalDate } from '@tam/core/time/dates';
import type { SelectQueryBuilder } from 'kysely';
import type { Scope, Tx } from '../../platform/context';
import { paged } from '../../platform/database/paging';
import type { Tables } from '../../platform/database/tables';

export const liveShifts = ({ db, companyId }: Scope): SelectQueryBuilder<Tables, 'shifts', Shift> =>
  db.selectFrom('shifts').selectAll().where('companyId', '=', companyId).where('archivedAt', 'is', null);

export const listShifts = (
  scope: Scope,
  input: InputOf<typeof scheduleRoutes.listShifts>,
): Promise<Page<Shift>> => paged(liveShifts(scope), input, ['seq']);

export const loadShift = (scope: Scope, id: string): Promise<Shift> =>
  liveShifts(scope)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('shift'));

/** Makes these the shift's terms on `validFrom` and on every date after it. Null removes the shift. */
export async function saveVersion(
  { db, companyId }: Tx,
  shiftId: string,
  validFrom: LocalDate,
  terms: ShiftTerms | null,
): Promise<void> {
  await db
    .deleteFrom('shift_versions')
    .where('companyId', '=', companyId)
    .where('shiftId', '=', shiftId)
    .where('validFrom', '>=', validFrom)
    .execute();
  await db
    .insertInto('shift_versions')
    .values({ companyId, shiftId, validFrom, terms: terms && JSON.stringify(shiftTerms.parse(terms)) })
    .execute();
}

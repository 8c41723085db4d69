import type { AuditRecord } from '@tam/core/company/audit';
import type { companyRoutes } from '@tam/core/company/contract';
import type { Page } from '@tam/core/contract/output';
import type { InputOf } from '@tam/core/contract/route';
import { visibleMemberId } from '../../access/review';
import type { Read } from '../../platform/context';
import { paged } from '../../platform/database/paging';

export async function listAuditRecords(
  read: Read,
  { kind, memberId, ...paging }: InputOf<typeof companyRoutes.listAuditRecords>,
): Promise<Page<AuditRecord>> {
  let records = read.db.selectFrom('audit_entries').selectAll().where('companyId', '=', read.companyId);
  if (kind) records = records.where('kind', '=', kind);
  if (memberId) records = records.where('memberId', '=', await visibleMemberId(read, memberId));
  return paged(records, paging, ['seq'], 'desc');
}

import type { AuditKind, Change } from '@tam/core/company/audit';
import type { Write } from './context';

export interface AuditEntry {
  kind: AuditKind;
  /** What was done, for people to read: "Changed the shift Early". */
  summary: string;
  /** The member whom it concerns. */
  memberId?: string;
  changes?: Change[];
  reason?: string | null;
}

/** Records who changed something that bears on pay or standing, for the admins' audit log. */
export async function audit({ db, companyId, actor, now }: Write, entry: AuditEntry): Promise<void> {
  await db
    .insertInto('audit_entries')
    .values({ ...entry, companyId, actorId: actor.id, at: now, changes: JSON.stringify(entry.changes ?? []) })
    .execute();
}

import { changesWork, type RosterEdit } from '@tam/core/schedule/roster';
import { plannedInWords } from '@tam/core/schedule/words';
import { counted, dateInWords } from '@tam/core/time/words';
import { sql } from 'kysely';
import { assertMonthOpen } from '../../access/month-lock';
import { audit, type AuditEntry } from '../../platform/audit';
import type { Tx, Write } from '../../platform/context';
import { scheduleChanged } from './changed';
import { tell } from './tell';

interface EditedMember {
  id: string;
  name: string;
  edits: RosterEdit[];
}

async function saveOverrides({ db, companyId }: Tx, members: EditedMember[]): Promise<void> {
  const rows = members.flatMap(({ id, edits }) =>
    edits.map(({ date, choice }) => ({ memberId: id, date, shiftId: choice, usual: choice === undefined })),
  );
  await sql`
    with given as (
      select * from json_to_recordset(${JSON.stringify(rows)})
        as edit ("memberId" uuid, date date, "shiftId" uuid, usual boolean)
    ), cleared as (
      delete from day_overrides where ("memberId", date) in (select "memberId", date from given where usual)
    )
    insert into day_overrides ("companyId", "memberId", date, "shiftId")
    select ${companyId}, "memberId", date, "shiftId" from given where not usual
    on conflict ("memberId", date) do update set "shiftId" = excluded."shiftId"
  `.execute(db);
}

function auditEntry(members: EditedMember[]): AuditEntry {
  const only = members.length === 1 ? members[0] : undefined;
  return {
    kind: 'schedule',
    summary: `Changed the roster of ${only?.name ?? counted(members.length, 'person', 'people')}`,
    memberId: only?.id,
    changes: members.flatMap(({ name, edits }) =>
      edits.map(({ date, before, after }) => ({
        label: only ? dateInWords(date) : `${name}, ${dateInWords(date)}`,
        from: plannedInWords(before),
        to: plannedInWords(after),
      })),
    ),
  };
}

/** Saves edits to the roster, and gives those that changed what someone works. */
export async function applyEdits(write: Write, members: EditedMember[]): Promise<EditedMember[]> {
  const [from, ...later] = members.flatMap(({ edits }) => edits.map(({ date }) => date)).sort();
  if (!from) return [];
  await assertMonthOpen(write, from);
  await saveOverrides(write, members);

  const changed = members
    .map((member) => ({ ...member, edits: member.edits.filter(changesWork) }))
    .filter(({ edits }) => edits.length > 0);
  if (changed.length > 0) await audit(write, auditEntry(changed));
  for (const { id, edits } of changed) {
    const body = edits.map(({ date, after }) => `${dateInWords(date)}: ${plannedInWords(after)}`).join(' · ');
    tell(write, [id], { refId: id, title: `${write.actor.name} changed your shifts`, body });
  }
  const editedIds = members.filter(({ edits }) => edits.length > 0).map(({ id }) => id);
  await scheduleChanged(write, editedIds, { from, to: later.at(-1) ?? from });
  return changed;
}

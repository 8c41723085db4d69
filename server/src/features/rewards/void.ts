import type { DisciplineRecord } from '@tam/core/rewards/entities';
import { DISCIPLINE_NAMES } from '@tam/core/rewards/words';
import type { LocalDate } from '@tam/core/time/dates';
import { counted } from '@tam/core/time/words';
import { assertMonthOpen } from '../../access/month-lock';
import type { Person } from '../../access/people';
import { circleOf } from '../../access/review';
import { audit } from '../../platform/audit';
import type { Write } from '../../platform/context';
import { anyOf } from '../../platform/database/sql';
import { settle } from '../../settlement/settle';

interface Voiding {
  date: LocalDate;
  records: Pick<DisciplineRecord, 'id' | 'kind' | 'points'>[];
  reason: string;
  /** For the audit log. */
  summary: string;
}

/** Voids records of one day for good. The reason also answers any dispute of them that is still open. */
export async function voidRecords(
  write: Write,
  person: Person,
  { date, records, reason, summary }: Voiding,
): Promise<void> {
  const { db, actor, now } = write;
  const ids = anyOf(records.map((record) => record.id));
  const changes = records.map(({ kind, points }) => ({
    label: DISCIPLINE_NAMES[kind],
    from: counted(points, 'point'),
    to: 'Void',
  }));
  await assertMonthOpen(write, date);
  await Promise.all([
    db
      .updateTable('discipline_records')
      .set({ voidedAt: now, voidedBy: actor.id, voidReason: reason })
      .where('id', '=', ids)
      .execute(),
    db
      .updateTable('disputes')
      .set({ status: 'approved', reviewerId: actor.id, decidedAt: now, answer: reason })
      .where('recordId', '=', ids)
      .where('status', '=', 'pending')
      .execute(),
    audit(write, { kind: 'discipline', summary, memberId: person.id, changes, reason }),
  ]);
  await settle(write, [person.id], { from: date, to: date });
  for (const topic of ['rewards', 'attendance', 'reports'] as const)
    write.hint(topic, person.id, circleOf(person));
}

import { scheduleRoutes } from '@tam/core/schedule/contract';
import type { ShiftAssignment } from '@tam/core/schedule/entities';
import { periodInWords } from '@tam/core/schedule/words';
import type { LocalDate } from '@tam/core/time/dates';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useMe, useNames } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { usePages } from '../../sync/use-read';
import { Button } from '../../ui/button';
import { Loaded } from '../../ui/loaded';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Tag } from '../../ui/tag';
import { AssignDialog } from './assign-dialog';
import { AssignmentDialog } from './assignment-dialog';

function tagOf({ from, to }: ShiftAssignment, today: LocalDate): ReactNode {
  if (from > today) return <Tag label="Upcoming" tone="info" />;
  return to && to < today ? <Tag label="Ended" /> : <Tag label="Current" tone="good" />;
}

/** The assignments of one member, or of one shift. An admin can change them. */
export function AssignmentList({
  title,
  ...of
}: {
  title: string;
  memberId?: string;
  shiftId?: string;
}): ReactNode {
  const reading = usePages(scheduleRoutes.listShiftAssignments, of);
  const isAdmin = useMe().member.role === 'admin';
  const nameOf = useNames();
  const today = useDate();
  const [editing, setEditing] = useState<ShiftAssignment | 'new'>();
  const close = (): void => setEditing(undefined);

  const row = (assignment: ShiftAssignment): ReactNode => (
    <Row
      key={assignment.id}
      title={of.memberId ? assignment.shiftName : nameOf(assignment.memberId)}
      detail={periodInWords(assignment, today)}
      value={tagOf(assignment, today)}
      onPress={isAdmin ? () => setEditing(assignment) : undefined}
    />
  );
  return (
    <Section
      title={title}
      note="People work only the days of their assigned shifts. Where two share a day, the newer one holds."
    >
      <Loaded reading={reading}>
        {(assignments) =>
          assignments.length > 0 ? assignments.map(row) : <Row title="No assignments yet" />
        }
      </Loaded>
      {reading.loadMore && <Button kind="quiet" label="Show older" onPress={reading.loadMore} />}
      {isAdmin && (
        <Button
          kind="quiet"
          icon={Plus}
          label={of.memberId ? 'Assign a shift' : 'Assign people'}
          onPress={() => setEditing('new')}
        />
      )}
      {editing === 'new' ? (
        <AssignDialog {...of} onClose={close} />
      ) : (
        editing && <AssignmentDialog assignment={editing} onClose={close} />
      )}
    </Section>
  );
}

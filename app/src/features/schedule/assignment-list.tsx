import { scheduleRoutes } from '@tam/core/schedule/contract';
import type { ShiftAssignment } from '@tam/core/schedule/entities';
import { periodInWords } from '@tam/core/schedule/words';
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

interface Props {
  title: string;
  /** Shown when there are no assignments. */
  emptyText: string;
  memberId?: string;
  shiftId?: string;
}

/** The assignments of one member, or of one shift. An admin can change them. */
export function AssignmentList({ title, emptyText, ...filter }: Props): ReactNode {
  const reading = usePages(scheduleRoutes.listShiftAssignments, { ...filter, limit: 200 });
  const { member, colleagues } = useMe();
  const isAdmin = member.role === 'admin';
  const nameOf = useNames();
  const today = useDate();
  const [editing, setEditing] = useState<ShiftAssignment | 'new'>();
  const close = (): void => setEditing(undefined);

  const inactiveIds = new Set(colleagues.filter(({ active }) => !active).map(({ id }) => id));
  const hasEnded = ({ memberId, to }: ShiftAssignment): boolean =>
    inactiveIds.has(memberId) || (to !== null && to < today);
  const compareAssignments = (a: ShiftAssignment, b: ShiftAssignment): number =>
    Number(hasEnded(a)) - Number(hasEnded(b)) || nameOf(a.memberId).localeCompare(nameOf(b.memberId));

  function renderStatus(assignment: ShiftAssignment): ReactNode {
    if (hasEnded(assignment)) return <Tag label={inactiveIds.has(assignment.memberId) ? 'Left' : 'Ended'} />;
    return assignment.from > today ? (
      <Tag label="Upcoming" tone="info" />
    ) : (
      <Tag label="Current" tone="good" />
    );
  }

  const row = (assignment: ShiftAssignment): ReactNode => (
    <Row
      key={assignment.id}
      title={filter.memberId ? assignment.shiftName : nameOf(assignment.memberId)}
      detail={periodInWords(assignment, today)}
      value={renderStatus(assignment)}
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
          assignments.length > 0 ? (
            [...assignments].sort(compareAssignments).map(row)
          ) : (
            <Row title={emptyText} />
          )
        }
      </Loaded>
      {reading.loadMore && <Button kind="quiet" label="Show older" onPress={reading.loadMore} />}
      {isAdmin && (
        <Button
          kind="quiet"
          icon={Plus}
          label={filter.memberId ? 'Assign a shift' : 'Assign people'}
          onPress={() => setEditing('new')}
        />
      )}
      {editing === 'new' ? (
        <AssignDialog {...filter} onClose={close} />
      ) : (
        editing && <AssignmentDialog assignment={editing} onClose={close} />
      )}
    </Section>
  );
}

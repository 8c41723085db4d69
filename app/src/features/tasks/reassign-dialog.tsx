import { taskRoutes } from '@tam/core/tasks/contract';
import type { Task } from '@tam/core/tasks/entities';
import { latest } from '@tam/core/time/dates';
import type { ReactNode } from 'react';
import { useMe, useNames } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { usePeopleOptions } from '../../ui/fields/person-field';
import { SelectDialog } from '../../ui/fields/select-field';
import { useTimeOff } from './time-off';
import { useHandOver } from './use-hand-over';

export function ReassignDialog({ task, onClose }: { task: Task; onClose: () => void }): ReactNode {
  const { member } = useMe();
  const queueWrite = useHandOver();
  const nameOf = useNames();
  const today = useDate();
  const timeOffOf = useTimeOff(latest(task.dueDate, today));
  const declinedBy = task.status === 'declined' ? task.assigneeId : null;
  const options = usePeopleOptions().map((option) => ({
    ...option,
    detail: option.value === declinedBy ? 'Declined it. Pick to ask again.' : timeOffOf(option.value),
  }));

  function reassign(assigneeId: string): void {
    const label = `Give “${task.title}” to ${nameOf(assigneeId)}`;
    const confirmation = assigneeId === member.id ? 'It is yours now' : `Sent to ${nameOf(assigneeId)}`;
    queueWrite(taskRoutes.updateTask, { id: task.id, assigneeId }, label, confirmation);
  }

  return (
    <SelectDialog
      title="Reassign to"
      options={options}
      chosen={declinedBy ? [] : [task.assigneeId]}
      onPick={reassign}
      onClose={onClose}
    />
  );
}

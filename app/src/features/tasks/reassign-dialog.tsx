import { taskRoutes } from '@tam/core/tasks/contract';
import type { Task } from '@tam/core/tasks/entities';
import type { ReactNode } from 'react';
import { useAccount, useNames } from '../../sync/context';
import { usePeopleOptions } from '../../ui/fields/person-field';
import { SelectDialog } from '../../ui/fields/select-field';
import { useTimeOff } from './time-off';

export function ReassignDialog({ task, onClose }: { task: Task; onClose: () => void }): ReactNode {
  const { outbox } = useAccount();
  const nameOf = useNames();
  const timeOffOf = useTimeOff(task.dueDate);
  const declinedBy = task.status === 'declined' ? task.assigneeId : null;
  const options = usePeopleOptions().map((option) => ({
    ...option,
    detail: option.value === declinedBy ? 'Declined it. Pick to ask again.' : timeOffOf(option.value),
  }));

  function reassign(assigneeId: string): void {
    const label = `Give “${task.title}” to ${nameOf(assigneeId)}`;
    outbox.add(taskRoutes.updateTask, { id: task.id, assigneeId }, label);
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

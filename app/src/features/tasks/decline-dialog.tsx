import type { Task } from '@tam/core/tasks/entities';
import type { ReactNode } from 'react';
import { useNames } from '../../sync/context';
import { ReasonDialog } from '../../ui/reason-dialog';
import { useMoves } from './use-moves';

export function DeclineDialog({ task, onClose }: { task: Task; onClose: () => void }): ReactNode {
  const nameOf = useNames();
  return (
    <ReasonDialog
      title="Decline this task"
      hint={`${nameOf(task.creatorId)} will see why you declined “${task.title}”.`}
      submitLabel="Decline"
      onSubmit={useMoves(task).decline}
      onClose={onClose}
    />
  );
}

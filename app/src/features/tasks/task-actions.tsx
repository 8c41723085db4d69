import { useNavigation } from '@react-navigation/native';
import { taskRoutes } from '@tam/core/tasks/contract';
import { canBeReassigned } from '@tam/core/tasks/edits';
import type { Task } from '@tam/core/tasks/entities';
import { isOpen } from '@tam/core/tasks/moves';
import { useState, type ReactNode } from 'react';
import { useAccount, useMe } from '../../sync/context';
import { Button, type ButtonProps } from '../../ui/button';
import { ConfirmButton } from '../../ui/confirm-button';
import { Inline } from '../../ui/layout';
import { useRepeatOf } from '../sources/use-repeat-of';
import { DeclineDialog } from './decline-dialog';
import { ReassignDialog } from './reassign-dialog';
import { useCreatorRights } from './use-creator-rights';
import { useMoves } from './use-moves';

export function AssigneeActions({ task }: { task: Task }): ReactNode {
  const { accept, start, tick } = useMoves(task);
  const [declining, setDeclining] = useState(false);
  if (task.assigneeId !== useMe().member.id || !isOpen(task)) return null;
  const { status } = task;
  return (
    <Inline wrap>
      {status === 'pending' && <Button grow kind="primary" label="Accept" onPress={accept} />}
      {status === 'pending' && <Button grow label="Decline" onPress={() => setDeclining(true)} />}
      {status === 'accepted' && <Button grow kind="primary" label="Start" onPress={start} />}
      {status !== 'pending' && (
        <Button
          grow
          kind={status === 'in_progress' ? 'primary' : 'secondary'}
          label="Complete"
          onPress={tick}
        />
      )}
      {declining && <DeclineDialog task={task} onClose={() => setDeclining(false)} />}
    </Inline>
  );
}

export function ReassignButton({
  task,
  ...buttonProps
}: { task: Task } & Pick<ButtonProps, 'kind' | 'grow'>): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button {...buttonProps} label="Reassign" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && <ReassignDialog task={task} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

export function CreatorActions({ task }: { task: Task }): ReactNode {
  const navigation = useNavigation();
  const { outbox } = useAccount();
  const { cancel } = useMoves(task);
  const repeatNote = useRepeatOf(task)
    ? ' Later ones still come, until you stop them in Work, under Repeating.'
    : '';
  if (!useCreatorRights(task)) return null;

  function remove(): void {
    outbox.add(taskRoutes.deleteTask, { id: task.id }, `Delete “${task.title}”`);
    navigation.goBack();
  }

  return (
    <Inline wrap gap="xs">
      <Button grow label="Edit" onPress={() => navigation.navigate('TaskEditor', { id: task.id })} />
      {canBeReassigned(task) && task.status !== 'declined' && <ReassignButton grow task={task} />}
      {task.status !== 'cancelled' && (
        <ConfirmButton
          grow
          kind="secondary"
          label="Cancel"
          spokenLabel="Cancel task"
          confirmLabel="Cancel task"
          question="Cancel this task?"
          consequence={`It keeps its history and comments, and cannot be reopened.${repeatNote}`}
          onPress={cancel}
        />
      )}
      <ConfirmButton
        grow
        label="Delete"
        question="Delete this task?"
        consequence={`It disappears for everyone. Plans and reports keep its title.${repeatNote}`}
        onPress={remove}
      />
    </Inline>
  );
}

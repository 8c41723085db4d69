import { taskRoutes } from '@tam/core/tasks/contract';
import type { Task } from '@tam/core/tasks/entities';
import { useAccount, useServices } from '../../sync/context';
import { UNDO_MS } from '../../sync/outbox';
import { unsentSince } from '../../sync/outbox-entries';
import { toast } from '../../ui/toast';
import { taskIdOf } from './replay';

interface Moves {
  accept(): void;
  decline(reason: string): void;
  start(): void;
  tick(): void;
  /** Works for as long as the tick is held in the outbox. */
  untick(): void;
  cancel(): void;
}

/** Each move goes through the outbox, so it shows at once, with or without the network. */
export function useMoves({ id, title }: Task): Moves {
  const { outbox, entries } = useAccount();
  const { device } = useServices();
  const { moveTask } = taskRoutes;

  function untick(): void {
    const held = unsentSince(entries.list.getState(), Infinity).find(
      (write) => write.state === 'held' && taskIdOf(write) === id,
    );
    if (held) outbox.discard(held.key);
    toast(held ? 'Undone' : 'It is too late to undo this. Add a new task if work remains.', {
      durationMs: UNDO_MS,
    });
  }

  return {
    accept: () => outbox.add(moveTask, { id, to: 'accepted' }, `Accept “${title}”`),
    decline: (reason) => outbox.add(moveTask, { id, to: 'declined', reason }, `Decline “${title}”`),
    start: () => outbox.add(moveTask, { id, to: 'in_progress' }, `Start “${title}”`),
    cancel: () => outbox.add(moveTask, { id, to: 'cancelled' }, `Cancel “${title}”`),
    untick,
    tick() {
      outbox.add(moveTask, { id, to: 'done' }, `Complete “${title}”`, { undoable: true });
      device.buzz?.();
      toast('Task completed', { action: { label: 'Undo', onPress: untick }, durationMs: UNDO_MS });
    },
  };
}

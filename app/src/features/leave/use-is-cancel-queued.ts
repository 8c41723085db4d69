import { leaveRoutes } from '@tam/core/leave/contract';
import { isPending } from '../../sync/outbox-entries';
import { useUnsentFor } from '../../sync/use-read';

/** Whether the outbox holds an unsent cancellation of the leave request `requestId`. */
export function useIsCancelQueued(requestId: string): boolean {
  return useUnsentFor(leaveRoutes.listLeaveRequests).some(
    (write) => write.route === 'cancelLeave' && write.input.id === requestId && isPending(write),
  );
}

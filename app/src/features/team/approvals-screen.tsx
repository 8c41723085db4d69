import type { Approvals } from '@tam/core/team/approvals';
import { teamRoutes } from '@tam/core/team/contract';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState, type ReactNode } from 'react';
import { useRead, type Reading } from '../../sync/use-read';
import { Button } from '../../ui/button';
import { Empty } from '../../ui/empty';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { ApproveSeveral } from '../check-ins/approve-several';
import { ApprovalsGroup } from './approvals-group';
import { advanceQueue, runsOf, type Place } from './approvals-queue';

const PAGE_SIZE = 30;

/** Everything that has waited since the screen opened. */
function useQueue({ data, unsent }: Reading<Approvals>): Place[] {
  const [last, setLast] = useState<Partial<Reading<Approvals>> & { queue: Place[] }>({ queue: [] });
  if (data && (data !== last.data || unsent !== last.unsent))
    setLast({ data, unsent, queue: advanceQueue(last.queue, data, unsent) });
  return last.queue;
}

export default function ApprovalsScreen(): ReactNode {
  const reading = useRead(teamRoutes.getApprovals, {});
  const queue = useQueue(reading);
  const [shown, setShown] = useState(PAGE_SIZE);
  const waiting = queue.filter(({ outcome }) => outcome === null).length;
  return (
    <Screen
      title="Approvals"
      subtitle={queue.length > 0 ? `${waiting || 'None'} waiting for you` : undefined}
    >
      <Loaded reading={reading}>
        {({ checkIns }) => (
          <>
            {runsOf(queue.slice(0, shown)).map((run, index) => (
              <ApprovalsGroup
                key={index}
                {...run}
                action={
                  run.kind === 'checkIns' && run.places.length > 1 && <ApproveSeveral checkIns={checkIns} />
                }
              />
            ))}
            {queue.length > shown && <Button label="Show more" onPress={() => setShown(shown + PAGE_SIZE)} />}
            {waiting === 0 && (
              <Empty
                icon={CheckCheck}
                title="Nothing waits for you"
                text="Leave requests, check-ins, corrections and disputes appear here as they come."
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

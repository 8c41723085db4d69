import { countApprovals } from '@tam/core/team/approvals';
import { teamRoutes } from '@tam/core/team/contract';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useRead } from '../../sync/use-read';
import { Empty } from '../../ui/empty';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { AttendanceApprovalCards } from '../attendance/approvals';
import { CheckInApprovals } from '../check-ins/approvals';
import { DailyApprovalCards } from '../daily/approvals';
import { LeaveApprovalCards } from '../leave/approvals';

export default function ApprovalsScreen(): ReactNode {
  const reading = useRead(teamRoutes.getApprovals, {});
  const count = reading.data ? countApprovals(reading.data) : 0;
  return (
    <Screen title="Approvals" subtitle={count > 0 ? `${count} waiting for you` : undefined}>
      <Loaded reading={reading}>
        {(approvals) => (
          <>
            <LeaveApprovalCards {...approvals} />
            <CheckInApprovals {...approvals} />
            <AttendanceApprovalCards {...approvals} />
            <DailyApprovalCards {...approvals} />
            {count === 0 && (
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

import { rewardRoutes } from '@tam/core/rewards/contract';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { isPending, type Unsent } from '../../sync/outbox-entries';
import { usePages, useRead } from '../../sync/use-read';
import { useCanReview } from '../../sync/use-reviewers';
import { Inline } from '../../ui/layout';
import { List } from '../../ui/list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { SectionTitle } from '../../ui/section';
import { useShownMember } from '../attendance/use-shown-member';
import { Refusals } from '../outbox/refusals';
import { BonusButton } from './bonus-button';
import { ExcuseDayButton } from './excuse-day-button';
import { RecordCard } from './record-card';
import { RewardList } from './reward-list';
import { StandingSummary } from './standing';

function recordIdOf(write: Unsent): string | null {
  if (write.route === 'createDispute') return write.input.recordId;
  return write.route === 'voidDisciplineRecord' ? write.input.id : null;
}

export default function RewardsScreen(): ReactNode {
  const { memberId, isSelf, name } = useShownMember();
  const canReview = useCanReview(memberId);
  const standing = useRead(rewardRoutes.getStanding, { memberId }).data;
  const records = usePages(rewardRoutes.listDisciplineRecords, { memberId });
  const unsentIds = records.unsent.filter(isPending).map(recordIdOf);

  const header = standing && (
    <>
      <StandingSummary {...standing} />
      {canReview && !isSelf && (
        <Inline wrap>
          <ExcuseDayButton memberId={memberId} />
          <BonusButton memberId={memberId} />
        </Inline>
      )}
      <RewardList memberId={memberId} />
      <SectionTitle title="Discipline records" />
      <Refusals about={(write) => (records.data ?? []).some(({ id }) => id === recordIdOf(write))} />
    </>
  );

  return (
    <Screen title="Rewards and discipline" subtitle={name} scroll={false}>
      <List
        reading={records}
        keyOf={(record) => record.id}
        header={header}
        row={(record) => (
          <RecordCard key={record.id} record={record} unsent={unsentIds.includes(record.id)} />
        )}
        empty={
          <Row
            icon={ShieldCheck}
            title="No records"
            detail="A late clock-in, or a late or missing plan or report, appears here when its day closes."
          />
        }
      />
    </Screen>
  );
}

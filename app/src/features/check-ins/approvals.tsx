import { useNavigation } from '@react-navigation/native';
import type { CheckInApprovals as Lists } from '@tam/core/check-ins/approvals';
import type { CheckInToReview } from '@tam/core/check-ins/entities';
import type { ReactNode } from 'react';
import { ApprovalCard } from '../../ui/approval-card';
import { Inline, Stack } from '../../ui/layout';
import { SectionTitle } from '../../ui/section';
import { Tap } from '../../ui/tap';
import { Text } from '../../ui/text';
import { ApproveSeveral } from './approve-several';
import { Facts, PhotoPair, Remarks, useHeadline } from './evidence';
import { ReviewButtons } from './review-buttons';

function Card({ checkIn }: { checkIn: CheckInToReview }): ReactNode {
  const navigation = useNavigation();
  return (
    <ApprovalCard name={checkIn.memberName} summary={useHeadline(checkIn)}>
      <Inline gap="md" align="flex-start">
        <Tap
          label={`Enlarge the photos of ${checkIn.memberName}`}
          onPress={() => navigation.navigate('CheckInRecord', { id: checkIn.id })}
          style={{ width: '52%', maxWidth: 240 }}
        >
          <PhotoPair checkIn={checkIn} />
        </Tap>
        <Stack grow>
          <Facts checkIn={checkIn} />
        </Stack>
      </Inline>
      <Remarks checkIn={checkIn} forReviewer />
      <ReviewButtons checkIn={checkIn} />
    </ApprovalCard>
  );
}

const cardsOf = (checkIns: CheckInToReview[]): ReactNode =>
  checkIns.map((checkIn) => <Card key={checkIn.id} checkIn={checkIn} />);

export function CheckInApprovals({ checkIns, worthALook }: Lists): ReactNode {
  return (
    <>
      {checkIns.length > 0 && (
        <Stack gap="sm">
          <SectionTitle
            title="Check-ins"
            action={checkIns.length > 1 && <ApproveSeveral checkIns={checkIns} />}
          />
          {cardsOf(checkIns)}
        </Stack>
      )}
      {worthALook.length > 0 && (
        <Stack gap="sm">
          <SectionTitle title="Worth a look" />
          <Text variant="small" tone="muted">
            These count unless you reject them. Most have a simple explanation.
          </Text>
          {cardsOf(worthALook)}
        </Stack>
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { CheckInToReview } from '@tam/core/check-ins/entities';
import type { ReactNode } from 'react';
import { ApprovalCard } from '../../ui/approval-card';
import { Inline, Stack } from '../../ui/layout';
import { Tap } from '../../ui/tap';
import { Facts, PhotoPair, Remarks, useHeadline } from './evidence';
import { ReviewButtons } from './review-buttons';

export function CheckInCard({ checkIn }: { checkIn: CheckInToReview }): ReactNode {
  const navigation = useNavigation();
  return (
    <ApprovalCard
      name={checkIn.memberName}
      summary={useHeadline(checkIn)}
      buttons={<ReviewButtons checkIn={checkIn} />}
    >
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
    </ApprovalCard>
  );
}

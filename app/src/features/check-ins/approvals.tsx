import { useNavigation } from '@react-navigation/native';
import type { CheckInToReview } from '@tam/core/check-ins/entities';
import type { ReactNode } from 'react';
import { ApprovalCard } from '../../ui/approval-card';
import { Stack } from '../../ui/layout';
import { Tap } from '../../ui/tap';
import { useLargeText } from '../../ui/theme';
import { Facts, PhotoPair, Remarks, useHeadline } from './evidence';
import { ReviewButtons } from './review-buttons';

export function CheckInCard({ checkIn }: { checkIn: CheckInToReview }): ReactNode {
  const navigation = useNavigation();
  const isLargeText = useLargeText();
  return (
    <ApprovalCard
      name={checkIn.memberName}
      summary={useHeadline(checkIn)}
      buttons={<ReviewButtons checkIn={checkIn} />}
    >
      <Stack style={!isLargeText && { flexDirection: 'row', alignItems: 'flex-start' }}>
        <Tap
          label={`Enlarge the photos of ${checkIn.memberName}`}
          onPress={() => navigation.navigate('CheckInRecord', { id: checkIn.id })}
          style={{ width: isLargeText ? '100%' : '52%', maxWidth: 240 }}
        >
          <PhotoPair checkIn={checkIn} />
        </Tap>
        <Stack grow={!isLargeText}>
          <Facts checkIn={checkIn} />
        </Stack>
      </Stack>
      <Remarks checkIn={checkIn} forReviewer />
    </ApprovalCard>
  );
}

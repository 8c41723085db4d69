import { checkInRoutes } from '@tam/core/check-ins/contract';
import type { ReactNode } from 'react';
import { useParams } from '../../navigation/screens';
import { useRead } from '../../sync/use-read';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { CheckInRecord } from './record';

export default function RecordScreen(): ReactNode {
  const reading = useRead(checkInRoutes.getCheckIn, { id: useParams<'CheckInRecord'>().id });
  return (
    <Screen title="Check-in" subtitle={reading.data?.memberName}>
      <Loaded reading={reading}>
        {(checkIn) => (
          <Section padded note="Only a member's manager and the admins see the photo.">
            <CheckInRecord key={checkIn.id} checkIn={checkIn} />
          </Section>
        )}
      </Loaded>
    </Screen>
  );
}

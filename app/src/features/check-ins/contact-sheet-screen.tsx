import { checkInRoutes } from '@tam/core/check-ins/contract';
import type { CheckInToReview } from '@tam/core/check-ins/entities';
import { CHECK_IN_NAMES } from '@tam/core/check-ins/words';
import { addDays } from '@tam/core/time/dates';
import { dateInWords } from '@tam/core/time/words';
import { localTime } from '@tam/core/time/zones';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { useMe } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { usePages } from '../../sync/use-read';
import { Dialog } from '../../ui/dialog';
import { Empty } from '../../ui/empty';
import { Inline, Stack } from '../../ui/layout';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Stepper } from '../../ui/stepper';
import { Tag } from '../../ui/tag';
import { Tap } from '../../ui/tap';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Photo } from './photo';
import { CheckInRecord } from './record';
import { StatusTag } from './status-tag';

type Strip = Pick<CheckInToReview, 'memberId' | 'memberName' | 'referenceId'> & {
  checkIns: CheckInToReview[];
};

const FRAME = { width: 96, gap: space.xs, alignItems: 'center' } as const;

/** The server lists each member's check-ins together. */
function stripsOf(checkIns: CheckInToReview[]): Strip[] {
  const strips: Strip[] = [];
  for (const checkIn of checkIns) {
    const last = strips.at(-1);
    if (last?.memberId === checkIn.memberId) last.checkIns.push(checkIn);
    else strips.push({ ...checkIn, checkIns: [checkIn] });
  }
  return strips;
}

function Frame({ checkIn, onPress }: { checkIn: CheckInToReview; onPress: () => void }): ReactNode {
  const { id, type, at, memberName, photoPath, status, worthALook } = checkIn;
  const time = localTime(at, useMe().company.timezone);
  const label = `${memberName}'s ${CHECK_IN_NAMES[type]} at ${time}`;
  return (
    <Tap label={label} onPress={onPress} style={FRAME}>
      <Photo checkInId={photoPath ? id : null} label={label} />
      <Text variant="small">
        {type === 'in' ? 'In' : 'Out'} {time}
      </Text>
      {worthALook && <Tag label="Worth a look" tone="warn" />}
      {status !== 'accepted' && <StatusTag checkIn={checkIn} />}
    </Tap>
  );
}

function MemberStrip({ strip, onOpen }: { strip: Strip; onOpen: (id: string) => void }): ReactNode {
  return (
    <Stack style={{ paddingBottom: space.sm }}>
      <Section padded>
        <Text variant="strong">{strip.memberName}</Text>
        <Inline wrap align="flex-start">
          <Stack style={FRAME}>
            <Photo checkInId={strip.referenceId} label={`Reference of ${strip.memberName}`} />
            <Text variant="small" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
              Reference
            </Text>
          </Stack>
          {strip.checkIns.map((checkIn) => (
            <Frame key={checkIn.id} checkIn={checkIn} onPress={() => onOpen(checkIn.id)} />
          ))}
        </Inline>
      </Section>
    </Stack>
  );
}

/** A team's day at a glance: each person's photos beside their reference. */
export default function ContactSheetScreen(): ReactNode {
  const today = useDate();
  const [date, setDate] = useState(today);
  const [openId, setOpenId] = useState<string>();
  const reading = usePages(checkInRoutes.getContactSheet, { date });
  const opened = reading.data?.find(({ id }) => id === openId);

  return (
    <Screen title="Check-in photos" scroll={false}>
      <List
        reading={{ ...reading, data: reading.data && stripsOf(reading.data) }}
        keyOf={(strip) => strip.memberId}
        row={(strip) => <MemberStrip strip={strip} onOpen={setOpenId} />}
        header={
          <Stepper
            unit="day"
            text={dateInWords(date, today)}
            onStep={(step) => setDate(addDays(date, step))}
            atEnd={date >= today}
          />
        }
        empty={
          <Empty
            icon={Images}
            title="No check-ins on this day"
            text="Photos appear here as your people clock in."
          />
        }
      />
      {opened && (
        <Dialog title={opened.memberName} onClose={() => setOpenId(undefined)}>
          <CheckInRecord checkIn={opened} />
        </Dialog>
      )}
    </Screen>
  );
}

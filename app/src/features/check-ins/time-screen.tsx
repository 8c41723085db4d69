import { useNavigation } from '@react-navigation/native';
import { getClockState, type RecentAttendance } from '@tam/core/check-ins/clock';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactNode } from 'react';
import { useMe } from '../../sync/context';
import { useNow } from '../../sync/use-now';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { Refusals } from '../outbox/refusals';
import { CheckInRow } from './check-in-row';
import { ClockButton } from './clock-button';
import { NotTakenNotice, useCheckInsTaken } from './not-taken';
import { PlaceLine } from './place-line';
import { ShiftProgress } from './shift-progress';
import { usePosition } from './use-position';
import { useRecentCheckIns, type ShownCheckIn } from './use-recent-check-ins';
import { dayInWords, formatClockedTime, presenceInWords } from './words';

/** Opening a tab is no moment for a permission prompt. That comes with the first clock-in. */
const Distance = (): ReactNode => <PlaceLine position={usePosition({ ask: false })} />;

function Clock({ recent }: { recent: RecentAttendance<ShownCheckIn> }): ReactNode {
  const now = useNow();
  const clock = getClockState(useMe().schedule, recent, now);
  const { day, checkIns } = clock;
  const whereabouts = day.clocksIn ? <Distance /> : <Text tone="muted">You do not need to clock in.</Text>;
  return (
    <>
      <Section padded>
        <Stack gap="none">
          <Text variant="figure">{presenceInWords(clock, now)}</Text>
          <Text tone="muted">{dayInWords(day)}</Text>
        </Stack>
        <ShiftProgress clock={clock} />
        {useCheckInsTaken() ? whereabouts : <NotTakenNotice />}
        <ClockButton large clock={clock} kind={day.clocksIn ? 'primary' : 'secondary'} />
      </Section>
      <Refusals about={({ route }) => route === 'createCheckIn'} />
      {checkIns.length > 0 && (
        <Section title="Check-ins" note={formatClockedTime(clock.correctedCheckIns)}>
          {checkIns.map((checkIn) => (
            <CheckInRow key={checkIn.id} checkIn={checkIn} />
          ))}
        </Section>
      )}
    </>
  );
}

export function TimeScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen title="Time">
      <Loaded reading={useRecentCheckIns()}>{(recent) => <Clock recent={recent} />}</Loaded>
      <Section>
        <Row icon={CalendarDays} title="Attendance history" onPress={() => navigation.navigate('History')} />
        <Row icon={CalendarClock} title="My shifts" onPress={() => navigation.navigate('MyShifts')} />
        <Row
          icon={TreePalm}
          title="Leave"
          onPress={() => navigation.navigate('Leave')}
          action={
            <Button kind="quiet" label="Ask for leave" onPress={() => navigation.navigate('LeaveRequest')} />
          }
        />
        <Row
          icon={ShieldCheck}
          title="What a check-in keeps"
          onPress={() => navigation.navigate('Privacy')}
        />
      </Section>
    </Screen>
  );
}

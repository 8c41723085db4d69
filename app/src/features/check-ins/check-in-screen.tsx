import { dateCheckIns } from '@tam/core/attendance/check-in-dates';
import { getClockState, getCorrectedCheckIns } from '@tam/core/check-ins/clock';
import { scheduledDay } from '@tam/core/schedule/scheduled-day';
import { useState, type ReactNode } from 'react';
import { useMe } from '../../sync/context';
import { useNow } from '../../sync/use-now';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { Capture } from './capture';
import { NotTakenNotice, useCheckInsTaken } from './not-taken';
import { Receipt } from './receipt';
import { EMPTY_ATTENDANCE, useRecentCheckIns } from './use-recent-check-ins';
import { useShutter } from './use-shutter';

/** The camera, and then the receipt from the moment that the check-in is safe in the outbox. */
export function CheckInScreen(): ReactNode {
  const recent = useRecentCheckIns();
  const { schedule } = useMe();
  const attendance = recent.data ?? EMPTY_ATTENDANCE;
  const clock = getClockState(schedule, attendance, useNow());
  const taken = useCheckInsTaken();
  const shutter = useShutter(clock.next);
  const [restarts, setRestarts] = useState(0);

  const { made } = shutter;
  const checkIn = dateCheckIns(schedule, attendance.checkIns).find(({ id }) => id === made?.id);
  if (made && checkIn) {
    return (
      <Receipt
        checkIn={checkIn}
        day={scheduledDay(schedule, checkIn.date)}
        dayCheckIns={getCorrectedCheckIns(schedule, attendance).filter(({ date }) => date === checkIn.date)}
        position={made.position}
        sending={shutter.busy}
      />
    );
  }
  if (recent.data && taken)
    return (
      <Capture key={restarts} clock={clock} shutter={shutter} onRestart={() => setRestarts(restarts + 1)} />
    );
  return (
    <Screen title="Check-in">
      <Loaded reading={recent}>{() => <NotTakenNotice />}</Loaded>
    </Screen>
  );
}

import { dateCheckIns } from '@tam/core/attendance/check-in-dates';
import { clockStateAt } from '@tam/core/check-ins/clock';
import { scheduledDay } from '@tam/core/schedule/scheduled-day';
import { useState, type ReactNode } from 'react';
import { useMe } from '../../sync/context';
import { useNow } from '../../sync/use-now';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { Capture } from './capture';
import { NotTakenNotice, useCheckInsTaken } from './not-taken';
import { Receipt } from './receipt';
import { useRecentCheckIns } from './use-recent-check-ins';
import { useShutter } from './use-shutter';

/** The camera, and then the receipt from the moment that the check-in is safe in the outbox. */
export function CheckInScreen(): ReactNode {
  const recent = useRecentCheckIns();
  const { schedule } = useMe();
  const clock = clockStateAt(schedule, recent.data ?? [], useNow());
  const taken = useCheckInsTaken();
  const shutter = useShutter(clock.next);
  const [restarts, setRestarts] = useState(0);

  const { made } = shutter;
  const datedCheckIns = dateCheckIns(schedule, recent.data ?? []);
  const checkIn = datedCheckIns.find(({ id }) => id === made?.id);
  if (made && checkIn) {
    return (
      <Receipt
        checkIn={checkIn}
        day={scheduledDay(schedule, checkIn.date)}
        dayCheckIns={datedCheckIns.filter(({ date }) => date === checkIn.date)}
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

import { useNavigation } from '@react-navigation/native';
import { attendanceRoutes } from '@tam/core/attendance/contract';
import type { AttendanceDay, DayStatus } from '@tam/core/attendance/entities';
import { reviewCausesInWords, timesInWords } from '@tam/core/attendance/words';
import * as input from '@tam/core/contract/input';
import { monthOf, type LocalDate } from '@tam/core/time/dates';
import { dateInWords, durationInWords, monthInWords } from '@tam/core/time/words';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useParams } from '../../navigation/screens';
import { useSetParams } from '../../navigation/use-set-params';
import { useMe } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { useRead } from '../../sync/use-read';
import { Empty } from '../../ui/empty';
import { Loaded } from '../../ui/loaded';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { MonthStepper } from '../../ui/stepper';
import { Tiles } from '../../ui/tiles';
import { MonthCalendar } from './month-calendar';
import { useShownMember } from './use-shown-member';

function MonthTotals({ days }: { days: AttendanceDay[] }): ReactNode {
  const count = (status: DayStatus): number => days.filter((day) => day.status === status).length;
  const sum = (figure: 'workedMin' | 'overtimeMin' | 'leaveDays'): number =>
    days.reduce((total, day) => total + day[figure], 0);
  const overtimeMin = sum('overtimeMin');
  return (
    <Tiles
      tiles={[
        { label: 'Present', value: count('present') },
        { label: 'Late', value: count('late'), tone: count('late') > 0 ? 'warn' : undefined },
        { label: 'Absent', value: count('absent'), tone: count('absent') > 0 ? 'bad' : undefined },
        { label: 'Leave', value: sum('leaveDays') },
        {
          label: overtimeMin > 0 ? `Worked, ${durationInWords(overtimeMin)} overtime` : 'Worked',
          value: durationInWords(sum('workedMin')),
        },
      ]}
    />
  );
}

interface DayListProps {
  title: string;
  days: AttendanceDay[];
  onOpen: (date: LocalDate) => void;
}

function DayList({ title, days, onOpen }: DayListProps): ReactNode {
  const today = useDate();
  const { timezone } = useMe().company;
  if (days.length === 0) return null;
  return (
    <Section title={title}>
      {[...days].reverse().map((day) => (
        <Row
          key={day.date}
          title={dateInWords(day.date, today)}
          detail={day.needsReview ? reviewCausesInWords(day.reviewCauses) : timesInWords(day, timezone)}
          value={day.workedMin > 0 ? durationInWords(day.workedMin) : undefined}
          onPress={() => onOpen(day.date)}
        />
      ))}
    </Section>
  );
}

export default function HistoryScreen(): ReactNode {
  const navigation = useNavigation();
  const { memberId, isSelf, name } = useShownMember();
  const thisMonth = monthOf(useDate());
  const month = input.month.catch(thisMonth).parse(useParams().month);
  const reading = useRead(attendanceRoutes.listAttendanceDays, { month, memberId });
  const setParams = useSetParams();
  const showMonth = (nextMonth: string): void => setParams({ month: nextMonth });
  const openDay = (date: LocalDate): void =>
    navigation.navigate('Day', isSelf ? { date } : { date, memberId });
  return (
    <Screen title="Attendance history" subtitle={name}>
      <MonthStepper month={month} last={thisMonth} onChange={showMonth} />
      <Loaded reading={reading}>
        {({ items: days }) =>
          days.length === 0 ? (
            <Empty
              icon={CalendarDays}
              title={`No days in ${monthInWords(month)}`}
              text="Days are kept from the first day with the company to the last."
              action={
                month === thisMonth
                  ? undefined
                  : { label: 'Show this month', onPress: () => showMonth(thisMonth) }
              }
            />
          ) : (
            <>
              <MonthTotals days={days} />
              <MonthCalendar month={month} days={days} onOpen={openDay} />
              <DayList title="Needs review" days={days.filter((day) => day.needsReview)} onOpen={openDay} />
              <DayList
                title="Days worked"
                days={days.filter((day) => day.firstIn && !day.needsReview)}
                onOpen={openDay}
              />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { leaveRoutes } from '@tam/core/leave/contract';
import type { CalendarLeave } from '@tam/core/leave/entities';
import { LEAVE_TYPE_NAMES, spanInWords } from '@tam/core/leave/words';
import { monthOf, type LocalDate, type Month } from '@tam/core/time/dates';
import { dateInWords, monthInWords } from '@tam/core/time/words';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useDate } from '../../sync/use-now';
import { useRead } from '../../sync/use-read';
import { Avatar } from '../../ui/avatar';
import { Empty } from '../../ui/empty';
import { Inline, Stack } from '../../ui/layout';
import { List } from '../../ui/list';
import { MonthGrid, type DayLook } from '../../ui/month-grid';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section, SectionTitle } from '../../ui/section';
import { MonthStepper } from '../../ui/stepper';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';

const leaveOn = (leave: CalendarLeave[], date: LocalDate): CalendarLeave[] =>
  leave.filter(({ dates }) => dates.includes(date));

const isWaiting = ({ request }: CalendarLeave): boolean => request?.status === 'pending';

function lookOf(leave: CalendarLeave[]): DayLook {
  const people = new Set(leave.map(({ memberId }) => memberId)).size;
  if (people === 0) return {};
  return leave.some(isWaiting)
    ? { tone: 'warn', mark: `${people} off?`, meaning: `${people} off if all are approved` }
    : { tone: 'info', mark: `${people} off`, meaning: `${people} off` };
}

function LeaveRow({ leave }: { leave: CalendarLeave }): ReactNode {
  const navigation = useNavigation();
  const { name, memberId, request } = leave;
  const dates = spanInWords(leave, useDate());
  const detail = (
    <Inline wrap gap="xs">
      <Text variant="small" tone="muted">
        {request ? `${dates} · ${LEAVE_TYPE_NAMES[request.type]}` : dates}
      </Text>
      {isWaiting(leave) && <Tag label="Waiting" tone="warn" />}
    </Inline>
  );
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      detail={detail}
      onPress={request ? () => navigation.navigate('Leave', { memberId }) : undefined}
    />
  );
}

export default function CalendarScreen(): ReactNode {
  const today = useDate();
  const [{ month, date }, setView] = useState<{ month: Month; date?: LocalDate }>({ month: monthOf(today) });
  const reading = useRead(leaveRoutes.getLeaveCalendar, { month });
  const leave = reading.data?.items;

  return (
    <Screen title="Who is off" scroll={false}>
      <List
        reading={{ ...reading, data: leave && date ? leaveOn(leave, date) : leave }}
        keyOf={({ memberId, start, end, halfEnd }) => `${memberId} ${start} ${end} ${halfEnd}`}
        header={
          <>
            <Section
              note={
                leave?.some(isWaiting) ? 'A question mark counts leave that is still waiting.' : undefined
              }
            >
              <Stack gap="none" pad="xs">
                <MonthStepper month={month} onChange={(next) => setView({ month: next })} />
                <MonthGrid
                  month={month}
                  today={today}
                  lookOf={(each) => ({ ...lookOf(leaveOn(leave ?? [], each)), selected: each === date })}
                  onPress={(each) => setView({ month, date: each === date ? undefined : each })}
                />
              </Stack>
            </Section>
            <SectionTitle title={date ? dateInWords(date, today) : `All of ${monthInWords(month)}`} />
          </>
        }
        row={(each) => <LeaveRow leave={each} />}
        empty={<Empty icon={Users} title="Nobody is away" />}
      />
    </Screen>
  );
}

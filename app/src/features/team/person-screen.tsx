import { useNavigation } from '@react-navigation/native';
import { ROLE_NAMES } from '@tam/core/company/words';
import { teamRoutes } from '@tam/core/team/contract';
import Award from 'lucide-react-native/icons/award';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import UserCog from 'lucide-react-native/icons/user-cog';
import type { ReactNode } from 'react';
import { useParams } from '../../navigation/screens';
import { useMe } from '../../sync/context';
import { useRead } from '../../sync/use-read';
import { IconButton } from '../../ui/button';
import { Loaded } from '../../ui/loaded';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { PersonDay } from './person-day';
import { PersonTasks } from './person-tasks';
import { useEachMinute } from './use-each-minute';

const RECORDS = [
  { screen: 'History', title: 'Attendance history', icon: CalendarDays },
  { screen: 'PastDays', title: 'Plans and reports', icon: ClipboardList },
  { screen: 'Rewards', title: 'Rewards and discipline', icon: Award },
  { screen: 'Leave', title: 'Leave', icon: CalendarOff },
  { screen: 'Reports', title: 'Monthly report', icon: ChartColumn },
] as const;

export default function PersonScreen(): ReactNode {
  const { id } = useParams<'Person'>();
  const navigation = useNavigation();
  const { member: me, colleagues } = useMe();
  const person = colleagues.find((colleague) => colleague.id === id);
  const reading = useRead(teamRoutes.getBoardEntry, { memberId: id });
  useEachMinute(reading.refetch);

  const edit = me.role === 'admin' && person && (
    <IconButton
      label="Edit member"
      icon={UserCog}
      tone="onBand"
      onPress={() => navigation.navigate('Member', { id })}
    />
  );
  return (
    <Screen
      title={person?.name ?? 'Person'}
      subtitle={person && (person.active ? ROLE_NAMES[person.role] : 'Deactivated')}
      actions={edit}
    >
      <Loaded reading={reading}>
        {(entry) => (
          <>
            {entry.day.employed && <PersonDay entry={entry} />}
            <PersonTasks memberId={id} canAssign={person?.active === true} />
            <Section title="Records">
              {RECORDS.map(({ screen, ...row }) => (
                <Row key={screen} {...row} onPress={() => navigation.navigate(screen, { memberId: id })} />
              ))}
              <Row
                title="Shifts"
                icon={CalendarClock}
                onPress={() => navigation.navigate('Assignments', { id })}
              />
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

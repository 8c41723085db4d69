import { useNavigation } from '@react-navigation/native';
import { shiftInWords } from '@tam/core/schedule/words';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactNode } from 'react';
import { useParams } from '../../navigation/screens';
import { useMe, useNames } from '../../sync/context';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { AssignmentList } from './assignment-list';
import { useShifts } from './use-shifts';

export default function AssignmentsScreen(): ReactNode {
  const { id } = useParams<'Assignments'>();
  const navigation = useNavigation();
  const isAdmin = useMe().member.role === 'admin';
  const forEveryone = useShifts().data?.filter((shift) => shift.forEveryone);
  return (
    <Screen title="Shifts" subtitle={useNames()(id)}>
      <AssignmentList title="Assigned" emptyText="No shift assigned" memberId={id} />
      {forEveryone && (
        <Section title="With none assigned, they work">
          {forEveryone.map((shift) => (
            <Row key={shift.id} title={shift.name} detail={shiftInWords(shift)} />
          ))}
          {forEveryone.length === 0 && <Row title="No set hours" detail="Mon–Fri" />}
        </Section>
      )}
      <Section>
        <Row
          icon={CalendarRange}
          title="Roster"
          detail="Change a single day"
          onPress={() => navigation.navigate('Roster')}
        />
        {isAdmin && (
          <Row
            icon={CalendarClock}
            title="All shifts"
            detail="Add a shift, or change its hours"
            onPress={() => navigation.navigate('Shifts')}
          />
        )}
      </Section>
    </Screen>
  );
}

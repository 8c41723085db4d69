import { useNavigation } from '@react-navigation/native';
import { shiftInWords } from '@tam/core/schedule/words';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Empty } from '../../ui/empty';
import { Inline } from '../../ui/layout';
import { List } from '../../ui/list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Tag } from '../../ui/tag';
import { AssignDialog } from './assign-dialog';
import { useShifts } from './use-shifts';

export default function ShiftsScreen(): ReactNode {
  const navigation = useNavigation();
  const open = (id: string): void => navigation.navigate('Shift', { id });
  const shifts = useShifts();
  const [assigning, setAssigning] = useState(false);
  const add = { icon: Plus, label: 'Add a shift', onPress: () => open('new') };
  const buttons = (
    <Inline wrap>
      <Button grow label="Assign people" onPress={() => setAssigning(true)} />
      <Button grow kind="primary" {...add} />
    </Inline>
  );
  return (
    <Screen title="Shifts" scroll={false} footer={shifts.data?.length !== 0 && buttons}>
      <List
        reading={shifts}
        keyOf={({ id }) => id}
        row={(shift) => (
          <Row
            title={shift.name}
            detail={shiftInWords(shift)}
            value={shift.forEveryone ? <Tag label="Everyone" /> : undefined}
            onPress={() => open(shift.id)}
          />
        )}
        empty={
          <Empty
            icon={CalendarClock}
            title="No shift yet"
            action={add}
            text="Until there is one, everyone works Monday to Friday with no set hours, so nobody is ever late."
          />
        }
      />
      {assigning && <AssignDialog onClose={() => setAssigning(false)} />}
    </Screen>
  );
}

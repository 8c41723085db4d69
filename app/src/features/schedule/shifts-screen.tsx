import { useNavigation } from '@react-navigation/native';
import { shiftInWords } from '@tam/core/schedule/words';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Empty } from '../../ui/empty';
import { List } from '../../ui/list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Tag } from '../../ui/tag';
import { useShifts } from './use-shifts';

export default function ShiftsScreen(): ReactNode {
  const navigation = useNavigation();
  const open = (id: string): void => navigation.navigate('Shift', { id });
  return (
    <Screen
      title="Shifts"
      scroll={false}
      footer={<Button kind="primary" icon={Plus} label="Add a shift" onPress={() => open('new')} />}
    >
      <List
        reading={useShifts()}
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
            title="Add your first shift"
            text="Until then everyone works Monday to Friday with no set hours, so nobody is ever late."
          />
        }
      />
    </Screen>
  );
}

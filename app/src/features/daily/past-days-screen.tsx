import { dailyRoutes } from '@tam/core/daily/contract';
import { monthOf } from '@tam/core/time/dates';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState, type ReactNode } from 'react';
import { useDate } from '../../sync/use-now';
import { useRead } from '../../sync/use-read';
import { Empty } from '../../ui/empty';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { MonthStepper } from '../../ui/stepper';
import { useShownMember } from '../attendance/use-shown-member';
import { PastDay } from './past-day';

export default function PastDaysScreen(): ReactNode {
  const { memberId, name } = useShownMember();
  const thisMonth = monthOf(useDate());
  const [month, setMonth] = useState(thisMonth);
  const reading = useRead(dailyRoutes.listRoutineDays, { month, memberId });
  return (
    <Screen title="Plans and reports" subtitle={name} scroll={false}>
      <List
        reading={{ ...reading, data: reading.data?.items }}
        keyOf={(day) => day.date}
        header={<MonthStepper month={month} last={thisMonth} onChange={setMonth} />}
        row={(day) => <PastDay key={day.date} day={day} memberId={memberId} />}
        empty={
          <Empty
            icon={ClipboardList}
            title="No plans in this month"
            text="Each working day appears here with its plan and its report."
          />
        }
      />
    </Screen>
  );
}

import * as input from '@tam/core/contract/input';
import { reportRoutes } from '@tam/core/reports/contract';
import { firstDayOf } from '@tam/core/schedule/employment';
import { addMonths, earliest, latest, monthOf } from '@tam/core/time/dates';
import type { ReactNode } from 'react';
import { useParams } from '../../navigation/screens';
import { useSetParams } from '../../navigation/use-set-params';
import { useMe } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { MonthStepper } from '../../ui/stepper';
import { LockButton, LockState } from './month-lock';
import { PayrollExports } from './payroll-exports';
import { PayrollTable } from './payroll-table';
import { Unresolved } from './unresolved';
import { useOnlineRead } from './use-online-read';

export default function CloseMonthScreen(): ReactNode {
  const setParams = useSetParams();
  const today = useDate();
  // A new company has no last month yet.
  const due = latest(addMonths(today, -1), earliest(firstDayOf(useMe().schedule), today));
  const month = input.month.safeParse(useParams().month).data ?? monthOf(due);
  const closing = useOnlineRead(reportRoutes.getMonthClosing, { month });

  return (
    <Screen
      title="Close a month"
      subtitle="Resolve, lock, then export"
      footer={closing.data?.locked === false && <LockButton {...closing.data} />}
    >
      <MonthStepper month={month} last={monthOf(today)} onChange={(next) => setParams({ month: next })} />
      <Loaded reading={closing}>
        {(data) => (
          <>
            <LockState {...data} />
            {data.locked && <PayrollExports {...data} />}
            <Unresolved {...data} />
            {!data.locked && <PayrollExports {...data} />}
            <PayrollTable month={month} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

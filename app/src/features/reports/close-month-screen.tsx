import { CommonActions, useNavigation } from '@react-navigation/native';
import * as input from '@tam/core/contract/input';
import { reportRoutes } from '@tam/core/reports/contract';
import type { MonthClosing } from '@tam/core/reports/entities';
import { addMonths, monthOf } from '@tam/core/time/dates';
import { counted, momentInWords, monthInWords } from '@tam/core/time/words';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useParams } from '../../navigation/screens';
import { useMe } from '../../sync/context';
import { useDate, useNow } from '../../sync/use-now';
import { ConfirmButton } from '../../ui/confirm-button';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { ReasonButton } from '../../ui/reason-dialog';
import { Screen } from '../../ui/screen';
import { MonthStepper } from '../../ui/stepper';
import { useAction, useSend } from '../../ui/use-write';
import { Payroll } from './payroll';
import { Unresolved } from './unresolved';
import { useOnlineRead } from './use-online-read';

function LockButton({ month, closesAt, unresolvedCount }: MonthClosing): ReactNode {
  const send = useSend();
  const label = `Lock ${monthInWords(month)}`;
  const lock = useAction(() => send(reportRoutes.lockMonth, { month }, label));
  const warning =
    unresolvedCount > 0 ? `${counted(unresolvedCount, 'item is', 'items are')} still unresolved. ` : '';
  return (
    <ConfirmButton
      kind="primary"
      icon={Lock}
      label={label}
      disabled={useNow() < closesAt}
      question={`${label}?`}
      consequence={`${warning}Nothing changes this month's figures, or an earlier month's, until an admin reopens it.`}
      confirmLabel="Lock"
      {...lock}
    />
  );
}

function LockState({ month, locked, closesAt }: MonthClosing): ReactNode {
  const { timezone } = useMe().company;
  const now = useNow();
  const send = useSend();
  const reopen = `Reopen ${monthInWords(month)}`;
  if (locked) {
    return (
      <Notice tone="good" icon={Lock} title="Locked" text="Its figures no longer change.">
        <ReasonButton
          kind="quiet"
          label="Reopen"
          title={reopen}
          hint="Later months reopen with it. The audit log records who did this, and why."
          onSubmit={(reason) => send(reportRoutes.reopenMonth, { month, reason }, reopen)}
        />
      </Notice>
    );
  }
  if (now >= closesAt) return null;
  return (
    <Notice
      text={`It can be locked once everyone's last day has closed: ${momentInWords(closesAt, timezone)}.`}
    />
  );
}

export default function CloseMonthScreen(): ReactNode {
  const navigation = useNavigation();
  const today = useDate();
  const month = input.month.safeParse(useParams().month).data ?? monthOf(addMonths(today, -1));
  const closing = useOnlineRead(reportRoutes.getMonthClosing, { month });

  return (
    <Screen title="Close a month" footer={closing.data?.locked === false && <LockButton {...closing.data} />}>
      <MonthStepper
        month={month}
        last={monthOf(today)}
        onChange={(next) => navigation.dispatch(CommonActions.setParams({ month: next }))}
      />
      <Loaded reading={closing}>
        {(data) => (
          <>
            <LockState {...data} />
            <Unresolved {...data} />
            <Payroll {...data} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

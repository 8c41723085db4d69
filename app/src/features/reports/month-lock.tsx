import { reportRoutes } from '@tam/core/reports/contract';
import type { MonthClosing } from '@tam/core/reports/entities';
import { counted, momentInWords, monthInWords } from '@tam/core/time/words';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useMe } from '../../sync/context';
import { useNow } from '../../sync/use-now';
import { ConfirmButton } from '../../ui/confirm-button';
import { Notice } from '../../ui/notice';
import { ReasonButton } from '../../ui/reason-dialog';
import { useAction, useSend } from '../../ui/use-write';

export function LockButton({ month, closesAt, unresolvedCount }: MonthClosing): ReactNode {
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

export function LockState({ month, locked, closesAt }: MonthClosing): ReactNode {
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

import { companyRoutes } from '@tam/core/company/contract';
import type { ReactNode } from 'react';
import { useNames } from '../../sync/context';
import { usePages } from '../../sync/use-read';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Loaded } from '../../ui/loaded';
import { useSend } from '../../ui/use-write';
import { MemberSelectionDialog } from './member-selection-dialog';
import { FROM_TOMORROW } from './use-settings-form';

export const DUTY_LABELS = {
  clocksIn: { title: 'Who clocks in', hint: 'The others are never absent or late.' },
  plansDaily: { title: 'Who plans and reports daily', hint: 'The others owe no plan or report.' },
};
export type Duty = keyof typeof DUTY_LABELS;

/** Sets `duty` for many members at once. */
export function DutyDialog({ duty, onClose }: { duty: Duty; onClose: () => void }): ReactNode {
  const send = useSend();
  const getName = useNames();
  const members = usePages(companyRoutes.listMembers, { limit: 200 });
  const { title, hint } = DUTY_LABELS[duty];
  if (!members.data) {
    return (
      <Dialog title={title} onClose={onClose}>
        <Loaded reading={members}>{() => null}</Loaded>
      </Dialog>
    );
  }

  const options = members.data
    .filter(({ active }) => active)
    .map((member) => ({ value: member.id, label: member.name, isSelected: member[duty] === true }));
  const saveDuty = (id: string, isEnabled: boolean): Promise<unknown> =>
    send(companyRoutes.updateMember, { id, [duty]: isEnabled }, `Change the duties of ${getName(id)}`);

  return (
    <MemberSelectionDialog
      title={title}
      hint={`${hint} ${FROM_TOMORROW}`}
      options={options}
      saveMember={saveDuty}
      onClose={onClose}
    >
      {members.loadMore && (
        <Button kind="quiet" label="Look through more people" onPress={members.loadMore} />
      )}
    </MemberSelectionDialog>
  );
}

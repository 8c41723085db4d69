import { companyRoutes } from '@tam/core/company/contract';
import type { Colleague } from '@tam/core/company/entities';
import { canManage, possibleManagers } from '@tam/core/company/membership';
import type { ReactNode } from 'react';
import { useMe, useNames } from '../../sync/context';
import { useSend } from '../../ui/use-write';
import { MemberSelectionDialog } from './member-selection-dialog';

/** Sets the manager of many people at once. */
export function TeamDialog({ manager, onClose }: { manager: Colleague; onClose: () => void }): ReactNode {
  const send = useSend();
  const nameOf = useNames();
  const { colleagues } = useMe();
  const wouldCreateCycle = (member: Colleague): boolean =>
    canManage(member) && !possibleManagers(colleagues, member.id).some(({ id }) => id === manager.id);
  const options = colleagues
    .filter((member) => member.active && !wouldCreateCycle(member))
    .map(({ id, name, managerId }) => ({
      value: id,
      label: name,
      detail: managerId && managerId !== manager.id ? `Reports to ${nameOf(managerId)}` : undefined,
      isSelected: managerId === manager.id,
    }));

  function saveManager(id: string, isInTeam: boolean): Promise<unknown> {
    const managerId = isInTeam ? manager.id : null;
    return send(companyRoutes.updateMember, { id, managerId }, `Change the manager of ${nameOf(id)}`);
  }

  return (
    <MemberSelectionDialog
      title="Their team"
      hint={`Tick who reports to ${manager.name}. Anyone you add leaves their present manager.`}
      options={options}
      saveMember={saveManager}
      onClose={onClose}
    />
  );
}

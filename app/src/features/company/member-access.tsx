import { companyRoutes } from '@tam/core/company/contract';
import type { ListedMember } from '@tam/core/company/entities';
import { counted } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { useMe } from '../../sync/context';
import { Button } from '../../ui/button';
import { ConfirmButton } from '../../ui/confirm-button';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { useAction, useSend } from '../../ui/use-write';
import { ResetCodeButton } from './reset-code-button';
import { useTeamIds } from './use-team-ids';

interface Props {
  member: ListedMember;
}

/** What happens to this member's people when they can no longer manage them. Empty where they have none. */
export function useHandOverWords(memberId: string): string {
  const { length } = useTeamIds(memberId);
  return length > 0
    ? `The admins will review the ${counted(length, 'person', 'people')} whom they manage.`
    : '';
}

function useActivation({ id, name, active }: ListedMember): ReturnType<typeof useAction<[]>> {
  const send = useSend();
  const label = `${active ? 'Deactivate' : 'Reactivate'} ${name}`;
  return useAction(() => send(companyRoutes.updateMember, { id, active: !active }, label));
}

export function Reactivation({ member }: Props): ReactNode {
  return (
    <Notice
      tone="warn"
      title="Deactivated"
      text="They cannot sign in, and no days count while they are away."
    >
      <Button label="Reactivate" {...useActivation(member)} />
    </Notice>
  );
}

export function MemberAccess({ member }: Props): ReactNode {
  const deactivate = useActivation(member);
  const handOver = useHandOverWords(member.id);
  if (useMe().member.id === member.id) return null;
  return (
    <Section title="Access" padded>
      <ResetCodeButton member={member} />
      <ConfirmButton
        label="Deactivate"
        question={`Deactivate ${member.name}?`}
        consequence={`They are signed out at once, and the invite code is replaced. Their records stay. ${handOver}`}
        {...deactivate}
      />
    </Section>
  );
}

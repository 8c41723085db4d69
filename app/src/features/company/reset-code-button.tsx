import { accountRoutes } from '@tam/core/accounts/contract';
import { RESET_CODE_MIN } from '@tam/core/accounts/input';
import type { ListedMember } from '@tam/core/company/entities';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../sync/context';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Text } from '../../ui/text';
import { useAction } from '../../ui/use-write';
import { BigCode } from './big-code';

export function ResetCodeButton({ member }: { member: ListedMember }): ReactNode {
  const { api } = useAccount();
  const [code, setCode] = useState<string>();
  // Bypasses the outbox, which would persist the code on the device.
  const issueAction = useAction(async () =>
    setCode((await api(accountRoutes.issueResetCode, { id: member.id })).code),
  );
  return (
    <>
      <Button icon={KeyRound} label="Issue a password reset code" {...issueAction} />
      {code ? (
        <Dialog title={`Reset code for ${member.name}`} onClose={() => setCode(undefined)}>
          <BigCode code={code} />
          <Text>
            They enter it under “Forgot password?”, with the address {member.email}. It works once, within{' '}
            {RESET_CODE_MIN} minutes, and is not shown again.
          </Text>
        </Dialog>
      ) : null}
    </>
  );
}

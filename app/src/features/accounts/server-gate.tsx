import { useIsFocused, useNavigation } from '@react-navigation/native';
import { accountRoutes } from '@tam/core/accounts/contract';
import { readInvite, type Invite } from '@tam/core/accounts/invite';
import * as input from '@tam/core/contract/input';
import { badInput } from '@tam/core/contract/problem';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useParams } from '../../navigation/screens';
import { useSetParams } from '../../navigation/use-set-params';
import { createApi } from '../../sync/api';
import { useServices } from '../../sync/context';
import { TextField } from '../../ui/fields/text-field';
import { useForm } from '../../ui/use-form';
import { AS_TYPED } from './credential-fields';
import { DoorScreen } from './door-screen';

const NO_ADDRESS = 'Enter an address such as work.example.com, or paste your invite link.';
const schema = z.object({ address: input.requiredText(2000, NO_ADDRESS) });

function ServerForm({
  offered,
  onFound,
}: {
  offered?: string;
  onFound: (invite: Invite) => void;
}): ReactNode {
  const form = useForm(schema, { address: offered ?? '' }, async ({ address }) => {
    const invite = readInvite(address);
    if (!invite) throw badInput('address', NO_ADDRESS);
    await createApi({ url: invite.server })(accountRoutes.getServerInfo, {}).catch(() => {
      const fix = invite.server.startsWith('http://')
        ? 'The phone app needs an https:// address.'
        : 'Check the address and your connection.';
      throw badInput('address', `Can't reach a server at ${invite.server}. ${fix}`);
    });
    onFound(invite);
  });
  return (
    <DoorScreen title="Find your company" form={form} submitLabel="Continue">
      <TextField
        label="Server address or invite link"
        hint="Your admin has it. You enter it only once."
        placeholder="work.example.com"
        keyboardType="url"
        onSubmitEditing={form.submit}
        {...AS_TYPED}
        {...form.field('address')}
      />
    </DoorScreen>
  );
}

/** On a phone, asks for the server first. One that a link names is only offered, since passwords will go there. */
export function ServerGate({ children }: { children: ReactNode }): ReactNode {
  const { server } = useServices();
  const navigation = useNavigation();
  const setParams = useSetParams();
  const { server: offered } = useParams();
  // The screen on top may set the address meanwhile.
  const isInView = useIsFocused();
  if (!server.set || (server.get() && !offered)) return children;

  function keep({ server: url, code }: Invite): void {
    server.set?.(url);
    setParams({ server: undefined });
    if (code) navigation.navigate('Register', { code });
  }
  return isInView && <ServerForm key={offered} offered={offered} onFound={keep} />;
}

import { accountRoutes } from '@tam/core/accounts/contract';
import { companyRoutes } from '@tam/core/company/contract';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { useAccount, useMe } from '../../sync/context';
import { useRead } from '../../sync/use-read';
import { TextField } from '../../ui/fields/text-field';
import { FormDialog } from '../../ui/form';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toast';
import { useForm } from '../../ui/use-form';
import { useSend } from '../../ui/use-write';
import { PasswordField } from './credential-fields';

const { updateMe, changePassword } = accountRoutes;

function NameDialog({ onClose }: { onClose: () => void }): ReactNode {
  const send = useSend();
  const form = useForm(updateMe.body, { name: useMe().member.name }, async (values) => {
    await send(updateMe, values, 'Change your name');
    onClose();
  });
  return (
    <FormDialog title="Change your name" form={form} submitLabel="Save" onClose={onClose}>
      <TextField
        label="Your name"
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={form.submit}
        {...form.field('name')}
      />
    </FormDialog>
  );
}

function PasswordDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { api } = useAccount();
  const newPasswordRef = useRef<TextInput>(null);
  const form = useForm(changePassword.body, { currentPassword: '', password: '' }, async (values) => {
    // Not through the outbox, which would store the passwords on the device.
    await api(changePassword, values);
    toast('Your password is changed.');
    onClose();
  });
  return (
    <FormDialog title="Change your password" form={form} submitLabel="Change password" onClose={onClose}>
      <PasswordField
        label="Current password"
        autoFocus
        nextRef={newPasswordRef}
        {...form.field('currentPassword')}
      />
      <PasswordField
        ref={newPasswordRef}
        isNew
        label="New password"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <Text tone="muted">This signs you out on your other devices.</Text>
    </FormDialog>
  );
}

export default function AccountScreen(): ReactNode {
  const { member, company } = useMe();
  const { url } = useAccount();
  const email = useRead(companyRoutes.getMember, { id: member.id }).data?.email;
  const [editing, setEditing] = useState<'name' | 'password'>();
  const close = (): void => setEditing(undefined);
  return (
    <Screen title="Account">
      <Section>
        <Row title="Name" value={member.name} onPress={() => setEditing('name')} />
        <Row title="Password" value="Change" onPress={() => setEditing('password')} />
      </Section>
      <Section title="Signed in">
        <Row title={company.name} detail={url} />
        {email ? <Row title="E-mail address" detail={email} /> : null}
      </Section>
      {editing === 'name' && <NameDialog onClose={close} />}
      {editing === 'password' && <PasswordDialog onClose={close} />}
    </Screen>
  );
}

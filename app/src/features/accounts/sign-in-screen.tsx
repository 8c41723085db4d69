import { useNavigation } from '@react-navigation/native';
import { accountRoutes } from '@tam/core/accounts/contract';
import Server from 'lucide-react-native/icons/server';
import Store from 'lucide-react-native/icons/store';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { Image } from 'react-native';
import icon from '../../../public/icon-192.png';
import { useServices, useSession } from '../../sync/context';
import { Button } from '../../ui/button';
import { Inline, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { RADIUS } from '../../ui/theme';
import { useForm } from '../../ui/use-form';
import { EmailField, PasswordField } from './credential-fields';
import { DoorScreen } from './door-screen';
import { ServerGate } from './server-gate';
import { useServerInfo } from './use-server-info';

const Welcome = (): ReactNode => (
  <Inline gap="md">
    <Image aria-hidden source={icon} style={{ width: 56, height: 56, borderRadius: RADIUS }} />
    <Stack grow gap="none">
      <Text variant="heading">Your working day</Text>
      <Text tone="muted">Tasks, hours and leave in one place.</Text>
    </Stack>
  </Inline>
);

function OtherWaysIn(): ReactNode {
  const { navigate } = useNavigation();
  const { server } = useServices();
  const info = useServerInfo();
  const url = server.get() ?? '';
  return (
    <>
      <Section title="New here?">
        <Row icon={Ticket} title="Join with an invite code" onPress={() => navigate('Register')} />
        {info?.allowsNewCompanies !== false && (
          <Row
            icon={Store}
            title="Create a company"
            onPress={() => navigate('Register', { company: 'new' })}
          />
        )}
      </Section>
      {server.set && (
        <Section>
          <Row
            icon={Server}
            title="Change server"
            detail={url}
            onPress={() => navigate('SignIn', { server: url })}
          />
        </Section>
      )}
    </>
  );
}

function SignInForm(): ReactNode {
  const { navigate } = useNavigation();
  const { signIn, ended } = useSession();
  const form = useForm(accountRoutes.login.body, { email: '', password: '' }, signIn);
  return (
    <DoorScreen title="Sign in" form={form} submitLabel="Sign in" above={<Welcome />} below={<OtherWaysIn />}>
      {ended && <Notice text="You were signed out. Anything not sent yet goes once you sign in again." />}
      <EmailField onSubmitEditing={form.submit} {...form.field('email')} />
      <PasswordField
        label="Password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <Button kind="quiet" label="Forgot password?" onPress={() => navigate('ResetPassword')} />
    </DoorScreen>
  );
}

export const SignInScreen = (): ReactNode => (
  <ServerGate>
    <SignInForm />
  </ServerGate>
);

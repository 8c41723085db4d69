import { useNavigation } from '@react-navigation/native';
import { accountRoutes } from '@tam/core/accounts/contract';
import Server from 'lucide-react-native/icons/server';
import Store from 'lucide-react-native/icons/store';
import Ticket from 'lucide-react-native/icons/ticket';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { useServices, useSession } from '../../sync/context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { useForm } from '../../ui/use-form';
import { EmailField, PasswordField } from './credential-fields';
import { DoorScreen } from './door-screen';
import { ServerGate } from './server-gate';
import { useServerInfo } from './use-server-info';
import { Welcome } from './welcome';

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
  const passwordRef = useRef<TextInput>(null);
  const form = useForm(accountRoutes.login.body, { email: '', password: '' }, signIn);
  return (
    <DoorScreen
      title="Sign in"
      form={form}
      submitLabel="Sign in"
      aboveOnPhone={<Welcome />}
      below={<OtherWaysIn />}
    >
      {ended && <Notice text="You were signed out. Anything not sent yet goes once you sign in again." />}
      <EmailField nextRef={passwordRef} {...form.field('email')} />
      <PasswordField
        ref={passwordRef}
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

import { accountRoutes } from '@tam/core/accounts/contract';
import { inviteCode } from '@tam/core/accounts/input';
import { phoneAppLink, readInvite } from '@tam/core/accounts/invite';
import * as input from '@tam/core/contract/input';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useRef, type ReactNode } from 'react';
import { Linking, type TextInput } from 'react-native';
import type { z } from 'zod';
import { useParams } from '../../navigation/screens';
import { useServices, useSession } from '../../sync/context';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/fields/text-field';
import { useWide } from '../../ui/theme';
import { useForm } from '../../ui/use-form';
import { deviceZone, TimeZoneField } from '../company/time-zone-field';
import { EmailField, PasswordField } from './credential-fields';
import { DoorScreen } from './door-screen';
import { ServerGate } from './server-gate';

const { body } = accountRoutes.register;
type Schema = z.ZodType<z.output<typeof body>, z.input<typeof body>>;

const founding: Schema = body.extend({ companyName: input.name, timezone: input.timezone });
const joining: Schema = body.extend({ inviteCode: inviteCode.min(1, 'Enter the invite code.') });

/** A phone's camera opens an invite in the browser, even where the phone app is installed. */
function OpenInPhoneApp({ code }: { code: string }): ReactNode {
  const { server, device } = useServices();
  if (useWide() || device.kind === 'phone') return null;
  const link = phoneAppLink(server.get() ?? '', code);
  return (
    <Button
      kind="quiet"
      icon={Smartphone}
      label="Have the phone app? Join there"
      onPress={() => Linking.openURL(link)}
    />
  );
}

function RegisterForm({ isFounding, code }: { isFounding: boolean; code: string }): ReactNode {
  const company = isFounding ? { companyName: '', timezone: deviceZone() } : { inviteCode: code };
  const nameRef = useRef<TextInput>(null);
  const emailRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const form = useForm(
    isFounding ? founding : joining,
    { name: '', email: '', password: '', ...company },
    useSession().register,
  );
  return (
    <DoorScreen
      title={isFounding ? 'Create a company' : 'Join your company'}
      form={form}
      submitLabel={isFounding ? 'Create company' : 'Join'}
      below={code !== '' && <OpenInPhoneApp code={code} />}
    >
      {isFounding ? (
        <>
          <TextField
            label="Company name"
            autoCapitalize="words"
            nextRef={nameRef}
            {...form.field('companyName')}
          />
          <TimeZoneField {...form.field('timezone')} />
        </>
      ) : (
        <TextField
          label="Invite code"
          hint="Eight letters and digits, from your admin."
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          nextRef={nameRef}
          {...form.field('inviteCode')}
          onChange={(text) => form.set('inviteCode', readInvite(text)?.code ?? text)}
        />
      )}
      <TextField
        label="Your name"
        autoCapitalize="words"
        autoComplete="name"
        ref={nameRef}
        nextRef={emailRef}
        {...form.field('name')}
      />
      <EmailField ref={emailRef} nextRef={passwordRef} {...form.field('email')} />
      <PasswordField
        ref={passwordRef}
        isNew
        label="Password"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
    </DoorScreen>
  );
}

export default function RegisterScreen(): ReactNode {
  const { company, code = '' } = useParams();
  return (
    <ServerGate>
      <RegisterForm key={code} isFounding={company === 'new'} code={code} />
    </ServerGate>
  );
}

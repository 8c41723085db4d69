import { useNavigation } from '@react-navigation/native';
import { accountRoutes } from '@tam/core/accounts/contract';
import { RESET_CODE_MIN } from '@tam/core/accounts/input';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { useSession } from '../../sync/context';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/fields/text-field';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toast';
import { useForm } from '../../ui/use-form';
import { EmailField, PasswordField } from './credential-fields';
import { DoorScreen } from './door-screen';
import { usePublicApi, useServerInfo } from './use-server-info';

const { requestResetCode, resetPassword } = accountRoutes;
const NO_MAIL =
  'This server sends no mail. Ask an admin for a reset code. If you are the only admin, ask whoever runs the server.';
const MAILED = `If this address has an account, a code is on its way. It works for ${RESET_CODE_MIN} minutes.`;

interface Step {
  email: string;
  hasCode: boolean;
  note?: string;
}

function AskForCode({ email, onStep }: { email: string; onStep: (step: Step) => void }): ReactNode {
  const api = usePublicApi();
  const form = useForm(requestResetCode.body, { email }, async (asked) => {
    await api(requestResetCode, asked);
    onStep({ ...asked, hasCode: true, note: MAILED });
  });
  const skip = (
    <Button
      kind="quiet"
      label="I already have a code"
      onPress={() => onStep({ ...form.values, hasCode: true })}
    />
  );
  return (
    <DoorScreen title="Reset your password" form={form} submitLabel="Send me a code" below={skip}>
      <Text>You get a code by e-mail, and choose a new password with it.</Text>
      <EmailField onSubmitEditing={form.submit} {...form.field('email')} />
    </DoorScreen>
  );
}

function EnterCode({
  email,
  note,
  onAskAgain,
}: Omit<Step, 'hasCode'> & { onAskAgain?: () => void }): ReactNode {
  const api = usePublicApi();
  const navigation = useNavigation();
  const { signIn } = useSession();
  const form = useForm(
    resetPassword.body,
    { email, code: '', password: '' },
    async ({ code, ...credentials }) => {
      await api(resetPassword, { code, ...credentials });
      toast('Your password is changed.');
      // The code is spent by now, so a second try belongs on the sign-in screen.
      await signIn(credentials).catch(() => navigation.goBack());
    },
  );
  const codeRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const again = onAskAgain && <Button kind="quiet" label="Get a new code" onPress={onAskAgain} />;
  return (
    <DoorScreen title="Choose a new password" form={form} submitLabel="Set password" below={again}>
      {note ? <Notice text={note} /> : null}
      <EmailField nextRef={codeRef} {...form.field('email')} />
      <TextField
        label="Reset code"
        keyboardType="number-pad"
        autoComplete="one-time-code"
        ref={codeRef}
        nextRef={passwordRef}
        {...form.field('code')}
      />
      <PasswordField
        ref={passwordRef}
        isNew
        label="New password"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
    </DoorScreen>
  );
}

export default function ResetPasswordScreen(): ReactNode {
  const [step, setStep] = useState<Step>({ email: '', hasCode: false });
  if (useServerInfo()?.sendsMail === false) return <EnterCode email={step.email} note={NO_MAIL} />;
  if (!step.hasCode) return <AskForCode email={step.email} onStep={setStep} />;
  return <EnterCode {...step} onAskAgain={() => setStep({ ...step, hasCode: false })} />;
}

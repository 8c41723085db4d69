import type { ReactNode } from 'react';
import { Submit } from '../../ui/form';
import { Inline, Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { space, useWide } from '../../ui/theme';
import type { FormState } from '../../ui/use-form';
import { WelcomePanel } from './welcome';

interface Props {
  title: string;
  form: FormState;
  submitLabel: string;
  aboveOnPhone?: ReactNode;
  /** The other ways in, under the form. */
  below?: ReactNode;
  children: ReactNode;
}

/** The frame of the forms before sign-in: the button stays above a phone's keyboard, and by its fields at a desk. */
export function DoorScreen({ title, form, submitLabel, aboveOnPhone, below, children }: Props): ReactNode {
  const wide = useWide();
  const submit = <Submit form={form} submitLabel={submitLabel} />;
  return (
    <Screen title={title} subtitle="Task Attendance Management" footer={!wide && submit}>
      <Inline gap="xl" align="stretch" style={wide && { marginTop: 3 * space.xl }}>
        {wide && <WelcomePanel />}
        <Stack grow gap="lg">
          {!wide && aboveOnPhone}
          <Section padded>
            {children}
            {wide && submit}
          </Section>
          {below}
        </Stack>
      </Inline>
    </Screen>
  );
}

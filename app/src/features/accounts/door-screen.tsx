import type { ReactNode } from 'react';
import { Submit } from '../../ui/form';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { space, useWide } from '../../ui/theme';
import type { FormState } from '../../ui/use-form';

interface Props {
  title: string;
  form: FormState;
  submitLabel: string;
  above?: ReactNode;
  /** The other ways in, under the form. */
  below?: ReactNode;
  children: ReactNode;
}

const AT_A_DESK = { width: 440, alignSelf: 'center', marginTop: 2 * space.xl } as const;

/** The frame of the forms before sign-in: the button stays above a phone's keyboard, and by its fields at a desk. */
export function DoorScreen({ title, form, submitLabel, above, below, children }: Props): ReactNode {
  const wide = useWide();
  const submit = <Submit form={form} submitLabel={submitLabel} />;
  return (
    <Screen title={title} subtitle="Task Attendance Management" footer={!wide && submit}>
      <Stack gap="lg" style={wide && AT_A_DESK}>
        {above}
        <Section padded>
          {children}
          {wide && submit}
        </Section>
        {below}
      </Stack>
    </Screen>
  );
}

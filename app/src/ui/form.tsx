import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from './button';
import { Dialog, DiscardDialog } from './dialog';
import { Notice } from './notice';
import { Screen, type ScreenProps } from './screen';
import { Text } from './text';
import { useUnloadGuard } from './use-unload-guard';
import type { FormState } from './use-form';

interface Props {
  form: FormState;
  submitLabel: string;
}

export function Submit({ form, submitLabel }: Props): ReactNode {
  return (
    <>
      {form.error ? <Notice tone="bad" text={form.error} /> : null}
      {form.flawed && !form.error && (
        <Text variant="small" tone="bad" maxFontSizeMultiplier={1.5}>
          Check what is marked above.
        </Text>
      )}
      <Button kind="primary" label={submitLabel} busy={form.busy} onPress={form.submit} />
    </>
  );
}

/** A screen that is a form: its button stays in view, and leaving with changes asks first. */
export function FormScreen({
  form,
  submitLabel,
  children,
  ...screen
}: Props & Omit<ScreenProps, 'footer'>): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  useUnloadGuard(form.dirty && !form.isSubmitted());
  usePreventRemove(form.dirty, ({ data }) =>
    form.isSubmitted() ? navigation.dispatch(data.action) : setLeaving(data.action),
  );
  return (
    <Screen {...screen} footer={<Submit form={form} submitLabel={submitLabel} />}>
      {children}
      {leaving && (
        <DiscardDialog onKeep={() => setLeaving(undefined)} onDiscard={() => navigation.dispatch(leaving)} />
      )}
    </Screen>
  );
}

export function FormDialog({
  form,
  submitLabel,
  ...dialog
}: Props & { title: string; onClose: () => void; children: ReactNode }): ReactNode {
  return <Dialog {...dialog} dirty={form.dirty} footer={<Submit form={form} submitLabel={submitLabel} />} />;
}

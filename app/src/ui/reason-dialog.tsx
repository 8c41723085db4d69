import * as input from '@tam/core/contract/input';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { Button, type ButtonProps } from './button';
import { TextField } from './fields/text-field';
import { FormDialog } from './form';
import { useForm } from './use-form';

interface Props {
  title: string;
  hint?: string;
  submitLabel: string;
  /** A refusal that it throws shows in the dialog, which otherwise closes. */
  onSubmit: (reason: string) => unknown;
  onClose: () => void;
}

const withReason = z.object({ reason: input.reason });

export function ReasonDialog({ title, hint, submitLabel, onSubmit, onClose }: Props): ReactNode {
  const form = useForm(withReason, { reason: '' }, async ({ reason }) => {
    await onSubmit(reason);
    onClose();
  });
  return (
    <FormDialog title={title} form={form} submitLabel={submitLabel} onClose={onClose}>
      <TextField label="Reason" hint={hint} autoFocus multiline {...form.field('reason')} />
    </FormDialog>
  );
}

/** A button for whatever needs a reason: declining, rejecting, voiding. */
export function ReasonButton({
  title,
  hint,
  onSubmit,
  ...button
}: Pick<Props, 'title' | 'hint' | 'onSubmit'> & Omit<ButtonProps, 'onPress'>): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button {...button} onPress={() => setOpen(true)} />
      {open && (
        <ReasonDialog
          title={title}
          hint={hint}
          submitLabel={button.label}
          onSubmit={onSubmit}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

import type { Step } from '@tam/core/sources/entities';
import { MOST_STEPS } from '@tam/core/sources/routes/processes';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Button, IconButton } from '../../ui/button';
import type { FieldProps } from '../../ui/fields/field';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { StepDialog } from './step-dialog';
import { StepRow } from './step-row';

export function StepsField({ label, value, onChange, error }: FieldProps<Step[]>): ReactNode {
  const steps = value ?? [];
  /** One past the last step is a new one. */
  const [open, setOpen] = useState<number | null>(null);
  const blank: Step = { title: '', offsetDays: steps.at(-1)?.offsetDays ?? 0, priority: 'normal' };

  function replace(index: number, count: number, by: Step[]): void {
    onChange([...steps.slice(0, index), ...by, ...steps.slice(index + count)]);
    setOpen(null);
  }
  const swapWithNext = (index: number): void => replace(index, 2, steps.slice(index, index + 2).reverse());

  return (
    <Stack gap="sm">
      <Section title={label}>
        {steps.map((step, index) => (
          <StepRow
            key={index}
            step={step}
            index={index}
            onPress={() => setOpen(index)}
            action={
              <>
                <IconButton
                  label={`Move up: ${step.title}`}
                  icon={ArrowUp}
                  disabled={index === 0}
                  onPress={() => swapWithNext(index - 1)}
                />
                <IconButton
                  label={`Move down: ${step.title}`}
                  icon={ArrowDown}
                  disabled={index === steps.length - 1}
                  onPress={() => swapWithNext(index)}
                />
              </>
            }
          />
        ))}
      </Section>
      {error ? <Notice tone="bad" text={error} /> : null}
      {steps.length < MOST_STEPS && (
        <Button icon={Plus} label="Add a step" onPress={() => setOpen(steps.length)} />
      )}
      {open !== null && (
        <StepDialog
          title={`Step ${open + 1}`}
          step={steps[open] ?? blank}
          onSave={(step) => replace(open, 1, [step])}
          onRemove={open < steps.length ? () => replace(open, 1, []) : undefined}
          onClose={() => setOpen(null)}
        />
      )}
    </Stack>
  );
}

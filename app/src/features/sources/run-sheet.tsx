import { useNavigation } from '@react-navigation/native';
import type { Process } from '@tam/core/sources/entities';
import { processRoutes } from '@tam/core/sources/routes/processes';
import { datedSteps, type DatedStep } from '@tam/core/sources/runs';
import { counted, dateInWords } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { useMe, useNames } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { DateField } from '../../ui/fields/date-field';
import { PersonField } from '../../ui/fields/person-field';
import { FormDialog } from '../../ui/form';
import { Stack } from '../../ui/layout';
import { SectionTitle } from '../../ui/section';
import { Text } from '../../ui/text';
import { useForm } from '../../ui/use-form';
import { useSend } from '../../ui/use-write';
import { useTimeOff } from '../tasks/time-off';
import { RepeatField } from './repeat-field';

function StepPreview({ title, dueDate, assigneeId }: DatedStep): ReactNode {
  const nameOf = useNames();
  const timeOff = useTimeOff(dueDate, assigneeId)(assigneeId);
  return (
    <Stack gap="none">
      <Text>{title}</Text>
      <Text variant="small" tone="muted">
        {dateInWords(dueDate, useDate())} · {nameOf(assigneeId)}
      </Text>
      {timeOff ? (
        <Text variant="small" tone="warn">
          {timeOff}
        </Text>
      ) : null}
    </Stack>
  );
}

/** Shows who will get what and when, before anything is made. */
export function RunSheet({ template, onClose }: { template: Process; onClose: () => void }): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const { runProcess } = processRoutes;
  const title = `Run “${template.name}”`;
  const defaults = { startDate: useDate(), assigneeId: useMe().member.id, repeat: null };
  const form = useForm(runProcess.body, defaults, async (values) => {
    const run = await send(runProcess, { ...values, processId: template.id }, title);
    onClose();
    if (run) navigation.navigate('Run', { id: run.id });
  });
  const startDate = form.values.startDate ?? defaults.startDate;
  const steps = datedSteps(template.steps, {
    startDate,
    assigneeId: form.values.assigneeId ?? defaults.assigneeId,
  });
  const hasOwnAssignees = template.steps.some(({ assigneeId }) => assigneeId);

  return (
    <FormDialog
      title={title}
      form={form}
      submitLabel={`Create ${counted(steps.length, 'task')}`}
      onClose={onClose}
    >
      <DateField label="Start" {...form.field('startDate')} />
      <PersonField
        label="Assignee"
        hint={hasOwnAssignees ? 'Steps that have their own assignee keep them.' : undefined}
        {...form.field('assigneeId')}
      />
      <RepeatField date={startDate} {...form.field('repeat')} />
      <SectionTitle title="Tasks" />
      {steps.map((step, index) => (
        <StepPreview key={index} {...step} />
      ))}
    </FormDialog>
  );
}

import type { RequestOf } from '@tam/core/contract/route';
import type { scheduleRoutes } from '@tam/core/schedule/contract';
import {
  deadlinesAfterMove,
  deadlinesOf,
  defaultDeadlines,
  isOvernight,
  lengthMin,
} from '@tam/core/schedule/shift-rules';
import { durationInWords } from '@tam/core/time/words';
import type { LocalTime } from '@tam/core/time/zones';
import type { ReactNode } from 'react';
import { useMe } from '../../sync/context';
import { FieldRow } from '../../ui/fields/field-row';
import { TimeField } from '../../ui/fields/time-field';
import type { Form } from '../../ui/use-form';

interface Props {
  form: Form<RequestOf<typeof scheduleRoutes.createShift>>;
}

const DEADLINES = [
  { kind: 'plan', name: 'planDeadline', label: 'Plan by' },
  { kind: 'report', name: 'reportDeadline', label: 'Report by' },
] as const;

export function HoursFields({ form }: Props): ReactNode {
  const { company } = useMe();
  const hours = { start: form.values.start, end: form.values.end };

  function move(edge: 'start' | 'end', time: LocalTime): void {
    const deadlines = deadlinesAfterMove(form.values, { ...hours, [edge]: time }, company);
    form.set(edge, time);
    for (const { name } of DEADLINES) form.set(name, deadlines[name]);
  }

  const length = durationInWords(lengthMin(hours));
  return (
    <FieldRow>
      <TimeField label="Start" {...form.field('start')} onChange={(time) => move('start', time)} />
      <TimeField
        label="End"
        hint={isOvernight(hours) ? `${length} later, next day` : `${length} later`}
        {...form.field('end')}
        onChange={(time) => move('end', time)}
      />
    </FieldRow>
  );
}

export function DeadlineFields({ form }: Props): ReactNode {
  const { company } = useMe();
  const { start, end, planDeadline = null, reportDeadline = null } = form.values;
  const inForce = deadlinesOf({ start, end, planDeadline, reportDeadline }, company);
  const defaults = defaultDeadlines({ start, end }, company);
  return (
    <FieldRow>
      {DEADLINES.map(({ kind, name, label }) => (
        <TimeField
          key={name}
          label={label}
          placeholder={company[name]}
          hint={
            (form.values[name] ? "This shift's" : "The company's") +
            (inForce[kind].nextDay ? ', next day' : '')
          }
          onClear={defaults[name] ? undefined : () => form.set(name, null)}
          {...form.field(name)}
        />
      ))}
    </FieldRow>
  );
}

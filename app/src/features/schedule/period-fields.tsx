import { datesChanged, type Period } from '@tam/core/schedule/periods';
import type { LocalDate } from '@tam/core/time/dates';
import type { ReactNode } from 'react';
import { useDate } from '../../sync/use-now';
import { DateField } from '../../ui/fields/date-field';
import { FieldRow } from '../../ui/fields/field-row';
import { Notice } from '../../ui/notice';

interface Bound<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

interface Props {
  /** Null for a new assignment. */
  saved: Period | null;
  from: Bound<LocalDate>;
  to: Bound<LocalDate | null | undefined>;
}

export function PeriodFields({ saved, from, to }: Props): ReactNode {
  const today = useDate();
  const changed = datesChanged(saved, { from: from.value, to: to.value ?? null });
  return (
    <>
      <FieldRow>
        <DateField label="First day" {...from} />
        <DateField
          label="Last day"
          placeholder="No end"
          min={from.value}
          onClear={() => to.onChange(null)}
          {...to}
        />
      </FieldRow>
      {changed && changed.from <= today && (
        <Notice
          tone="warn"
          text="Days that have begun are judged again, which can add or remove penalties."
        />
      )}
    </>
  );
}

import { firstRepeatDate, nextDateAfter, type repeatRule, type Rhythm } from '@tam/core/sources/repeats';
import { weekdayOf, type LocalDate } from '@tam/core/time/dates';
import { dateInWords } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { useDate } from '../../sync/use-now';
import { ChoiceField } from '../../ui/fields/choice-field';
import type { FieldProps } from '../../ui/fields/field';
import { SwitchField } from '../../ui/fields/switch-field';
import { WeekdaysField } from '../../ui/fields/weekdays-field';

const OPTIONS = [
  { value: null, label: 'Never' },
  { value: 'day', label: 'Daily' },
  { value: 'week', label: 'Weekly' },
  { value: 'month', label: 'Monthly' },
] as const;

interface Props extends Pick<FieldProps<z.input<typeof repeatRule> | null>, 'value' | 'onChange'> {
  /** The date of the task or run that is repeated. */
  date: LocalDate;
  /** Where the repeat began earlier than that. */
  startDate?: LocalDate;
}

function nextInWords(rhythm: Rhythm, date: LocalDate, today: LocalDate): string | undefined {
  if (rhythm.every === 'week' && rhythm.weekdays.length === 0) return undefined;
  const next = firstRepeatDate(rhythm, date, today);
  const dates = `${dateInWords(next)}, ${dateInWords(nextDateAfter(rhythm, next))}`;
  return `Again on ${dates} and so on${rhythm.skipDaysOff ? ', unless it is a day off' : ''}.`;
}

export function RepeatField({ date, startDate = date, value, onChange }: Props): ReactNode {
  const today = useDate();
  const terms = { weekdays: value?.weekdays ?? [], skipDaysOff: value?.skipDaysOff ?? false };
  const rule = value && { ...value, ...terms };
  return (
    <>
      <ChoiceField
        label="Repeat"
        options={OPTIONS}
        hint={rule ? nextInWords({ ...rule, startDate }, date, today) : undefined}
        value={rule?.every ?? null}
        onChange={(every) =>
          onChange(every && { ...terms, every, weekdays: every === 'week' ? [weekdayOf(date)] : [] })
        }
      />
      {rule?.every === 'week' && (
        <WeekdaysField
          label="On"
          value={rule.weekdays}
          onChange={(weekdays) => onChange({ ...rule, weekdays })}
        />
      )}
      {rule && (
        <SwitchField
          label="Skip days off"
          hint="None is made on the assignee's days off, holidays or leave."
          value={rule.skipDaysOff}
          onChange={(skipDaysOff) => onChange({ ...rule, skipDaysOff })}
        />
      )}
    </>
  );
}

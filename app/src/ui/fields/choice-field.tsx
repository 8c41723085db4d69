import type { ReactNode } from 'react';
import { Chip, Chips } from '../chip';
import { Field, type FieldProps } from './field';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  /** Not shown, but found by a search. */
  keywords?: string;
}

/** The list with the item added, or taken out if it was there. */
export const toggled = <Item,>(items: readonly Item[], item: Item): Item[] =>
  items.includes(item) ? items.filter((each) => each !== item) : [...items, item];

interface ChoicesProps<Value> extends Pick<FieldProps<Value>, 'value' | 'onChange'> {
  options: readonly Option<Value>[];
}

/** One of a few, all in view: a filter, or the views of a screen. */
export function Choices<Value>({ options, value, onChange }: ChoicesProps<Value>): ReactNode {
  return (
    <Chips>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Chips>
  );
}

export function ChoiceField<Value>(props: FieldProps<Value> & ChoicesProps<Value>): ReactNode {
  return (
    <Field {...props}>
      <Choices {...props} />
    </Field>
  );
}

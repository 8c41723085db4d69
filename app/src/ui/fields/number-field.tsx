import { useState, type ReactNode } from 'react';
import type { FieldProps } from './field';
import { TextField } from './text-field';

interface Props extends FieldProps<number> {
  /** Which keypad it needs. */
  kind?: 'whole' | 'decimal' | 'signed';
  placeholder?: string;
  /** Called in place of `onChange` when the field is emptied, where that is allowed. */
  onClear?: () => void;
}

const KEYPADS = { whole: 'number-pad', decimal: 'decimal-pad', signed: 'numbers-and-punctuation' } as const;

/** A comma is a decimal mark too. "1,000" could be read two ways, so it is no number, and the schema says so. */
function parseNumber(text: string): number {
  const tidy = text.replace(/\s/g, '').replace(',', '.').replace(/[−–]/, '-');
  return /^[-+]?(\d+\.?\d{0,2}|\.\d{1,2})$/.test(tidy) ? Number(tidy) : NaN;
}

export function NumberField({ value, onChange, onClear, kind = 'whole', ...rest }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const shown = value ?? NaN;
  function change(text: string): void {
    setTyped(text);
    if (onClear && text.trim() === '') onClear();
    else onChange(parseNumber(text));
  }
  // What was typed stays as it is, "1," for one, for as long as it means the value.
  const text = Object.is(parseNumber(typed), shown) ? typed : Number.isNaN(shown) ? '' : String(shown);
  return <TextField {...rest} keyboardType={KEYPADS[kind]} value={text} onChange={change} />;
}

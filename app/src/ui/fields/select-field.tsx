import type { ReactNode } from 'react';
import { Button } from '../button';
import { Dialog } from '../dialog';
import { Stack } from '../layout';
import { Text } from '../text';
import type { Option } from './choice-field';
import { PickerField, type FieldProps } from './field';
import { OptionRow } from './option-row';
import { useSearch } from './use-search';

const MOST_SHOWN = 60;

interface DialogProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  chosen: readonly unknown[];
  onPick: (value: Value) => void;
  onClose: () => void;
  /** Stays open after a pick. */
  several?: boolean;
}

/** Picks from a list, which can be searched once it is long. */
export function SelectDialog<Value>({
  title,
  options,
  chosen,
  onPick,
  onClose,
  several,
}: DialogProps<Value>): ReactNode {
  const { found, box } = useSearch(options, ({ label, detail, keywords }) =>
    [label, detail, keywords].join(' '),
  );
  function pick(value: Value): void {
    onPick(value);
    if (!several) onClose();
  }
  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={several && <Button kind="primary" label="Done" onPress={onClose} />}
    >
      {box}
      <Stack gap="none">
        {found.slice(0, MOST_SHOWN).map(({ value, label, detail }) => (
          <OptionRow
            key={String(value)}
            label={label}
            detail={detail}
            several={several}
            selected={chosen.includes(value)}
            onPress={() => pick(value)}
          />
        ))}
      </Stack>
      {found.length === 0 && (
        <Text tone="muted">
          {options.length > 0 ? 'Nothing matches.' : 'There is nothing to choose from yet.'}
        </Text>
      )}
      {found.length > MOST_SHOWN && (
        <Text tone="muted">Search to find the other {found.length - MOST_SHOWN}.</Text>
      )}
    </Dialog>
  );
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...frame
}: FieldProps<Value> & { options: readonly Option<Value>[]; placeholder?: string }): ReactNode {
  return (
    <PickerField
      {...frame}
      text={options.find((option) => option.value === value)?.label}
      dialog={(close) => (
        <SelectDialog
          title={frame.label}
          options={options}
          chosen={[value]}
          onPick={onChange}
          onClose={close}
        />
      )}
    />
  );
}

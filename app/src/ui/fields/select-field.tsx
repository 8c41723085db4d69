import type { ReactNode } from 'react';
import { Button } from '../button';
import { Dialog } from '../dialog';
import type { Option } from './choice-field';
import { PickerField, type FieldProps } from './field';
import { OptionList, type OptionListProps } from './option-list';

interface DialogProps<Value> extends OptionListProps<Value> {
  title: string;
  onClose: () => void;
}

/** An OptionList in a dialog, which closes after a selection unless `several` is set. */
export function SelectDialog<Value>({ title, onPick, onClose, ...list }: DialogProps<Value>): ReactNode {
  function selectOption(value: Value): void {
    onPick(value);
    if (!list.several) onClose();
  }
  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={list.several && <Button kind="primary" label="Done" onPress={onClose} />}
    >
      <OptionList {...list} onPick={selectOption} />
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

import type { Colleague } from '@tam/core/company/entities';
import type { ReactNode } from 'react';
import { useMe, useNames } from '../../sync/context';
import { toggled, type Option } from './choice-field';
import { PickerField, type FieldProps } from './field';
import { SelectDialog } from './select-field';

const isActive = (colleague: Colleague): boolean => colleague.active;

/** Colleagues to pick from: the active ones, unless `among` says otherwise. */
export const usePeopleOptions = (among = isActive): Option<string>[] =>
  useMe()
    .colleagues.filter(among)
    .map(({ id, name }) => ({ value: id, label: name }));

interface Props extends FieldProps<string> {
  among?: (colleague: Colleague) => boolean;
  /** Offers to choose no one, in these words: "Everyone", "No manager". */
  none?: { label: string; onPick: () => void };
}

export function PersonField({ among, none, value, onChange, ...frame }: Props): ReactNode {
  const nameOf = useNames();
  const people = usePeopleOptions(among);
  const options = none ? [{ value: '', label: none.label }, ...people] : people;
  const pick = (id: string): void => (id ? onChange(id) : none?.onPick());
  return (
    <PickerField
      {...frame}
      text={value ? nameOf(value) : none?.label}
      dialog={(close) => (
        <SelectDialog
          title={frame.label}
          options={options}
          chosen={[value ?? '']}
          onPick={pick}
          onClose={close}
        />
      )}
    />
  );
}

export function PeopleField({
  among = isActive,
  value,
  onChange,
  ...frame
}: FieldProps<string[]> & Pick<Props, 'among'>): ReactNode {
  const chosen = value ?? [];
  const options = usePeopleOptions((colleague) => among(colleague) || chosen.includes(colleague.id));
  return (
    <PickerField
      {...frame}
      text={chosen.map(useNames()).join(', ')}
      dialog={(close) => (
        <SelectDialog
          several
          title={frame.label}
          options={options}
          chosen={chosen}
          onPick={(id) => onChange(toggled(chosen, id))}
          onClose={close}
        />
      )}
    />
  );
}

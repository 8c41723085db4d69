import { monthOf, type LocalDate } from '@tam/core/time/dates';
import { dateInWords } from '@tam/core/time/words';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useDate } from '../../sync/use-now';
import { Button } from '../button';
import { Dialog } from '../dialog';
import { MonthGrid } from '../month-grid';
import { MonthStepper } from '../stepper';
import { PickerField, type FieldProps } from './field';

interface Props extends FieldProps<LocalDate> {
  min?: LocalDate;
  max?: LocalDate;
  placeholder?: string;
  /** Offers to leave it empty. */
  onClear?: () => void;
}

export function DateDialog({
  label,
  value,
  onChange,
  min = '2000',
  max = '2100',
  onClear,
  onClose,
}: Props & { onClose: () => void }): ReactNode {
  const today = useDate();
  const [month, setMonth] = useState(monthOf(value ?? (min > today ? min : today)));
  function finish(date?: LocalDate): void {
    if (date) onChange(date);
    else onClear?.();
    onClose();
  }
  return (
    <Dialog
      title={label}
      onClose={onClose}
      footer={onClear && value && <Button label="No date" onPress={finish} />}
    >
      <MonthStepper month={month} onChange={setMonth} />
      <MonthGrid
        month={month}
        today={today}
        lookOf={(date) => ({ selected: date === value, disabled: date < min || date > max })}
        onPress={finish}
      />
    </Dialog>
  );
}

export function DateField(props: Props): ReactNode {
  const today = useDate();
  return (
    <PickerField
      {...props}
      icon={Calendar}
      text={props.value && dateInWords(props.value, today)}
      dialog={(close) => <DateDialog {...props} onClose={close} />}
    />
  );
}

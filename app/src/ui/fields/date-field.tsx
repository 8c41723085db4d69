import { addMonths, monthOf, monthRange, spellDate, type LocalDate } from '@tam/core/time/dates';
import { dateInWords } from '@tam/core/time/words';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState, type ReactNode } from 'react';
import { useDate } from '../../sync/use-now';
import { Button, IconButton } from '../button';
import { Dialog } from '../dialog';
import { Inline, Stack } from '../layout';
import { MonthGrid } from '../month-grid';
import { Stepper } from '../stepper';
import { TARGET } from '../theme';
import { PickerField, type FieldProps } from './field';

/** Fits the weekday names and six weeks, so that the steppers do not move when the month changes. */
const GRID_HEIGHT = 7 * TARGET;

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
  const firstDate = monthRange(month).from;
  const stepMonths = (monthCount: number): void => setMonth(monthOf(addMonths(firstDate, monthCount)));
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
      <Inline gap="none">
        <IconButton label="Previous year" icon={ChevronsLeft} tone="muted" onPress={() => stepMonths(-12)} />
        <Stack grow>
          <Stepper unit="month" text={spellDate(firstDate, 'MMM YYYY')} onStep={stepMonths} />
        </Stack>
        <IconButton label="Next year" icon={ChevronsRight} tone="muted" onPress={() => stepMonths(12)} />
      </Inline>
      <Stack style={{ minHeight: GRID_HEIGHT }}>
        <MonthGrid
          month={month}
          today={today}
          lookOf={(date) => ({ selected: date === value, disabled: date < min || date > max })}
          onPress={finish}
        />
      </Stack>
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

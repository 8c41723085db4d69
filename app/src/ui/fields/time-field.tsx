import type { LocalTime } from '@tam/core/time/zones';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { Button } from '../button';
import { Dialog } from '../dialog';
import { Inline } from '../layout';
import { Stepper } from '../stepper';
import { Tap } from '../tap';
import { Text } from '../text';
import { RADIUS, useColors } from '../theme';
import { Field, PickerField, type FieldProps } from './field';

interface Props extends FieldProps<LocalTime> {
  placeholder?: string;
  /** Offers to leave it empty. */
  onClear?: () => void;
}

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const FIVES = Array.from({ length: 12 }, (_, step) => step * 5);
const twoDigits = (number: number): string => String(number).padStart(2, '0');

function Numbers({ label, numbers, value, onChange }: FieldProps<number> & { numbers: number[] }): ReactNode {
  const { fill } = useColors();
  return (
    <Field label={label}>
      <Inline wrap gap="none">
        {numbers.map((number) => (
          <Tap
            key={number}
            label={`${label} ${twoDigits(number)}`}
            aria-pressed={number === value}
            onPress={() => onChange(number)}
            style={[{ width: '16.66%', borderRadius: RADIUS }, number === value && { backgroundColor: fill }]}
          >
            <Text center tone={number === value ? 'onFill' : 'plain'}>
              {twoDigits(number)}
            </Text>
          </Tap>
        ))}
      </Inline>
    </Field>
  );
}

function TimeDialog({
  label,
  value,
  onChange,
  onClear,
  onClose,
}: Props & { onClose: () => void }): ReactNode {
  const [hour, setHour] = useState(Number(value?.slice(0, 2) ?? 9));
  const [minute, setMinute] = useState(Number(value?.slice(3) ?? 0));
  const time = `${twoDigits(hour)}:${twoDigits(minute)}`;
  function finish(chosen?: LocalTime): void {
    if (chosen) onChange(chosen);
    else onClear?.();
    onClose();
  }
  const buttons = (
    <Inline>
      {onClear && <Button grow label="No time" onPress={finish} />}
      <Button grow kind="primary" label={`Set ${time}`} onPress={() => finish(time)} />
    </Inline>
  );
  return (
    <Dialog title={label} onClose={onClose} footer={buttons}>
      <Numbers label="Hour" numbers={HOURS} value={hour} onChange={setHour} />
      <Numbers label="Minute" numbers={FIVES} value={minute} onChange={setMinute} />
      <Stepper unit="minute" text={time} onStep={(step) => setMinute((minute + step + 60) % 60)} />
    </Dialog>
  );
}

export function TimeField(props: Props): ReactNode {
  return (
    <PickerField
      {...props}
      icon={Clock}
      text={props.value}
      dialog={(close) => <TimeDialog {...props} onClose={close} />}
    />
  );
}

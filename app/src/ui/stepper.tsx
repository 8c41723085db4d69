import { addMonths, monthOf, type Month } from '@tam/core/time/dates';
import { monthInWords } from '@tam/core/time/words';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { IconButton } from './button';
import { Inline } from './layout';
import { Text } from './text';

interface Props {
  /** What one step is: "week". */
  unit: string;
  text: string;
  onStep: (step: -1 | 1) => void;
  atEnd?: boolean;
}

export function Stepper({ unit, text, onStep, atEnd }: Props): ReactNode {
  return (
    <Inline justify="space-between">
      <IconButton label={`Previous ${unit}`} icon={ChevronLeft} onPress={() => onStep(-1)} />
      <Text variant="heading" center aria-live="polite">
        {text}
      </Text>
      <IconButton label={`Next ${unit}`} icon={ChevronRight} onPress={() => onStep(1)} disabled={atEnd} />
    </Inline>
  );
}

export function MonthStepper({
  month,
  onChange,
  last,
}: {
  month: Month;
  onChange: (month: Month) => void;
  last?: Month;
}): ReactNode {
  const onStep = (step: number): void => onChange(monthOf(addMonths(`${month}-01`, step)));
  return (
    <Stepper
      unit="month"
      text={monthInWords(month)}
      onStep={onStep}
      atEnd={last !== undefined && month >= last}
    />
  );
}

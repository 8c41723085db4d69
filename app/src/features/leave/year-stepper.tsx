import type { ReactNode } from 'react';
import { Stepper } from '../../ui/stepper';

export interface YearProps {
  year: number;
  onYear: (year: number) => void;
}

export const YearStepper = ({ year, onYear }: YearProps): ReactNode => (
  <Stepper unit="year" text={`Annual leave ${year}`} onStep={(step) => onYear(year + step)} />
);

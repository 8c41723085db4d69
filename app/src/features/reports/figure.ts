import { counted } from '@tam/core/time/words';

type Unit = 'hours' | 'days' | 'rate';

/** One numeric column of a report. */
export interface Figure<Row> {
  title: string;
  unit?: Unit;
  /** Returns null when the figure is undefined for `row`, such as a rate over zero tasks. */
  getValue: (row: Row) => number | null;
}

/** Hours keep two decimals, as in the export. A rate from 0 to 1 becomes a percentage. */
export function formatValue(value: number | null, unit?: Unit): string {
  if (value === null) return '–';
  if (unit === 'rate') return `${Math.round(value * 100)}%`;
  return unit === 'hours' ? value.toFixed(2) : String(value);
}

export function formatValueWithUnit(value: number, unit?: Unit): string {
  if (unit === 'days') return counted(value, 'day');
  return unit === 'hours' ? `${formatValue(value, unit)} h` : formatValue(value, unit);
}

/** Returns "Present 7 · Late 1". Zero counts are omitted, but a rate of 0% is kept. */
export function summarizeFigures<Row>(figures: Figure<Row>[], row: Row): string {
  return figures
    .flatMap(({ title, unit, getValue }) => {
      const value = getValue(row);
      if (value === null || (value === 0 && unit !== 'rate')) return [];
      return `${title} ${formatValueWithUnit(value, unit)}`.replaceAll(' ', '\u00A0');
    })
    .join(' · ');
}

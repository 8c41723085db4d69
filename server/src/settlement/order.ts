import type { LocalDate } from '@tam/core/time/dates';

export const earliest = (a: LocalDate, b: LocalDate): LocalDate => (a < b ? a : b);

export const latest = (a: LocalDate, b: LocalDate): LocalDate => (a > b ? a : b);

import type { Task } from './entities';

/** Letters that Unicode does not split into a plain letter and an accent, and the apostrophe that phones type. */
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ŧ: 't',
  ς: 'σ',
  '’': "'",
};
const UNSPLIT = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');
const ACCENTS = /[\u0300-\u036f]/g;

/** Text without its letter case and accents, so that "do ha" finds "Đỗ Hà". */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(UNSPLIT, (letter) => PLAIN[letter] ?? letter);

/** A task is found when this text holds every one of the search's words. */
export const searchTextOf = ({ title, description }: Pick<Task, 'title' | 'description'>): string =>
  fold(description ? `${title} ${description}` : title);

export const searchWords = (search: string): string[] => fold(search).match(/\S+/g) ?? [];

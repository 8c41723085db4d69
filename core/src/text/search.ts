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

export const searchWords = (search: string): string[] => fold(search).match(/\S+/g) ?? [];

export const holdsEvery = (text: string, words: string[]): boolean =>
  words.every((word) => fold(text).includes(word));

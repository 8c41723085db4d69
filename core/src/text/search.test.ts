import { expect, test } from 'vitest';
import { fold, holdsEvery, searchWords } from './search';

test.each([
  ['Đỗ Hà', 'do ha'],
  ['IŞIK ışık İzmir', 'isik isik izmir'],
  ['Straße STRAẞE', 'strasse strasse'],
  ['SØREN Łódź Œuvre', 'soren lodz oeuvre'],
  ['Cafe\u0301 ΟΔΌΣ', 'cafe οδοσ'],
])('%s is searched as %s', (text, folded) => {
  expect(fold(text)).toBe(folded);
});

test('a search finds text that holds all of its words, in any order', () => {
  const finds = (search: string) => holdsEvery('Đỗ Hà', searchWords(search));
  expect([' HA do', '', 'do hu'].map(finds)).toEqual([true, true, false]);
});

import { holdsEvery, searchWords } from '@tam/core/text/search';
import { useState, type ReactNode } from 'react';
import { TextBox } from './text-field';

/** A shorter list is read faster than it is searched. */
const SEARCH_FROM = 9;

/** Searches a list that is all on the device. `box` is the input to show above it. */
export function useSearch<Item>(
  items: readonly Item[],
  textOf: (item: Item) => string,
  label = 'Search',
): { found: Item[]; box: ReactNode } {
  const [search, setSearch] = useState('');
  const words = searchWords(search);
  return {
    found: items.filter((item) => holdsEvery(textOf(item), words)),
    box: (items.length >= SEARCH_FROM || search !== '') && (
      <TextBox label={label} placeholder={label} autoCorrect={false} value={search} onChange={setSearch} />
    ),
  };
}

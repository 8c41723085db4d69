import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { PagedReading } from '../sync/use-read';
import { Stack } from './layout';
import { Loaded } from './loaded';
import { space } from './theme';

interface Props<Item> {
  reading: Omit<PagedReading<Item>, 'unsent'>;
  keyOf: (item: Item) => string;
  /** Rows are recycled as they scroll, so one that holds state of its own needs a `key`. */
  row: (item: Item) => ReactElement;
  /** Tells apart rows of different shapes, such as headings. */
  kindOf?: (item: Item) => string;
  header?: ReactNode;
  footer?: ReactElement;
  empty: ReactNode;
}

/** How far beyond the screen rows are drawn. FlashList takes this on a phone, and twice as much in a browser. */
const DRAWN_AHEAD = 250;

/** The trailing View adds a gap above the first row only if `children` render something. */
const Header = ({ children }: { children: ReactNode }): ReactNode => (
  <Stack>
    {children}
    <View />
  </Stack>
);

/** A list of any length, which fetches its next page as it nears the end. Put it in a `<Screen scroll={false}>`. */
export function List<Item>({ reading, keyOf, row, kindOf, header, footer, empty }: Props<Item>): ReactNode {
  return (
    <FlashList
      data={reading.error?.status === 403 ? [] : (reading.data ?? [])}
      drawDistance={DRAWN_AHEAD}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={({ item }) => row(item)}
      onEndReached={reading.loadMore}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: space.md }}
      ListHeaderComponent={<Header>{header}</Header>}
      ListFooterComponent={footer}
      ListEmptyComponent={<Loaded reading={reading}>{() => empty}</Loaded>}
    />
  );
}

import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Inline } from './layout';
import { Text } from './text';
import { space, TARGET, useColors } from './theme';

export interface Column<Item> {
  title: string;
  cell: (item: Item) => ReactNode;
  /** The least width. Spare room is shared in proportion. */
  width?: number;
  numeric?: boolean;
}

interface Props<Item> {
  label: string;
  columns: Column<Item>[];
  items: Item[];
  keyOf: (item: Item) => string;
}

/** Goes in a Section, and scrolls sideways where it does not fit. */
export function Table<Item>({ label, columns, items, keyOf }: Props<Item>): ReactNode {
  const rule = {
    minHeight: TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: useColors().line,
  };
  const line = (
    key: string,
    role: 'columnheader' | 'cell',
    contentOf: (column: Column<Item>) => ReactNode,
  ): ReactNode => (
    <Inline key={key} role="row" style={rule}>
      {columns.map((column) => {
        const { title, width = 72, numeric } = column;
        const content = contentOf(column);
        const look = role === 'cell' ? {} : ({ variant: 'label', tone: 'muted' } as const);
        return (
          <View key={title} role={role} style={{ width, flexGrow: width }}>
            {typeof content === 'object' ? (
              content
            ) : (
              <Text {...look} style={numeric && { textAlign: 'right', fontVariant: ['tabular-nums'] }}>
                {content}
              </Text>
            )}
          </View>
        );
      })}
    </Inline>
  );
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
      <View role="table" aria-label={label} style={{ flexGrow: 1 }}>
        {line('titles', 'columnheader', (column) => column.title)}
        {items.map((item) => line(keyOf(item), 'cell', (column) => column.cell(item)))}
      </View>
    </ScrollView>
  );
}

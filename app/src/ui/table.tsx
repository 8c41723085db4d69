import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { Inline } from './layout';
import { Tap } from './tap';
import { Text } from './text';
import { space, TARGET, useColors } from './theme';

export interface Column<Item> {
  title: string;
  renderCell: (item: Item) => ReactNode;
  /** A numeric column is narrower and right-aligned. */
  numeric?: boolean;
}

interface Props<Item> {
  label: string;
  columns: Column<Item>[];
  /** Already sorted by the column whose title is `sortTitle`. */
  items: Item[];
  keyOf: (item: Item) => string;
  sortTitle: string;
  onSort: (title: string) => void;
}

/** The column titles repeat after this many rows, so that one set is always in view. */
const TITLE_REPEAT_INTERVAL = 12;

const styles = StyleSheet.create({
  row: { minHeight: TARGET, paddingHorizontal: space.md, borderBottomWidth: 1 },
  sortButton: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});

/** Column widths are proportional to a character count: of the title or a number, plus the sort arrow. */
const CHARACTER_COUNTS = { text: 22, number: 6, arrow: 3 };

function getCellStyle(title: string, numeric?: boolean): ViewStyle {
  if (!numeric) return { flex: CHARACTER_COUNTS.text, alignItems: 'flex-start' };
  return {
    flex: Math.max(title.length, CHARACTER_COUNTS.number) + CHARACTER_COUNTS.arrow,
    alignItems: 'flex-end',
  };
}

/** A table for wide windows. Pressing a column header calls `onSort` with its title. */
export function Table<Item>({ label, columns, items, keyOf, sortTitle, onSort }: Props<Item>): ReactNode {
  const { surface, line } = useColors();
  const rowStyle = [styles.row, { backgroundColor: surface, borderColor: line }];
  const repeatedTitles = (
    <Inline aria-hidden gap="none" style={rowStyle}>
      {columns.map(({ title, numeric }) => (
        <View key={title} style={getCellStyle(title, numeric)}>
          <Text variant="label" tone="muted">
            {title}
          </Text>
        </View>
      ))}
    </Inline>
  );
  return (
    <View role="table" aria-label={label}>
      <Inline role="row" gap="none" style={rowStyle}>
        {columns.map(({ title, numeric }) => (
          <View key={title} role="columnheader" style={getCellStyle(title, numeric)}>
            <Tap
              label={`Sort by ${title}`}
              aria-pressed={title === sortTitle}
              onPress={() => onSort(title)}
              style={numeric && styles.sortButton}
            >
              {numeric && title === sortTitle && <Icon glyph={ArrowDown} tone="plain" size={14} />}
              <Text variant="label" tone={title === sortTitle ? 'plain' : 'muted'} style={{ flexShrink: 0 }}>
                {title}
              </Text>
            </Tap>
          </View>
        ))}
      </Inline>
      {items.map((item, index) => (
        <Fragment key={keyOf(item)}>
          {index > 0 && index % TITLE_REPEAT_INTERVAL === 0 && repeatedTitles}
          <Inline role="row" gap="none" style={rowStyle}>
            {columns.map(({ title, numeric, renderCell }) => (
              <View key={title} role="cell" style={getCellStyle(title, numeric)}>
                {renderCell(item)}
              </View>
            ))}
          </Inline>
        </Fragment>
      ))}
    </View>
  );
}

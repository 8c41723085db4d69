import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Tap } from './tap';
import { Text } from './text';
import { space, useColors, useLargeText } from './theme';

interface Props {
  title: string;
  /** A line under the title. */
  detail?: ReactNode;
  icon?: Glyph;
  /** In place of an icon, such as an Avatar. */
  leading?: ReactNode;
  /** At the end of the row: a short text, or a Tag. */
  value?: ReactNode;
  /** A control of its own at the very end, outside of what `onPress` covers. */
  action?: ReactNode;
  onPress?: () => unknown;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  withAction: { paddingRight: space.sm },
  line: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  // A value that would squeeze the title, as it does in large text, goes under it.
  beside: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: 2,
  },
  words: { flexGrow: 1, flexBasis: '45%', gap: 2 },
  largeTextColumn: { flexBasis: '75%' },
  value: { maxWidth: '100%' },
});

/** One line of a Section or a List. */
export function Row({ title, detail, icon, leading, value, action, onPress }: Props): ReactNode {
  const { surface, line } = useColors();
  const isLargeText = useLargeText();
  const content = (
    <>
      {icon ? <Icon glyph={icon} /> : leading}
      <View style={styles.beside}>
        <View style={[styles.words, isLargeText && styles.largeTextColumn]}>
          <Text>{title}</Text>
          {typeof detail === 'string'
            ? detail !== '' && (
                <Text variant="small" tone="muted">
                  {detail}
                </Text>
              )
            : detail}
        </View>
        {value !== undefined && (
          <View style={styles.value}>
            {typeof value === 'object' ? value : <Text tone="muted">{value}</Text>}
          </View>
        )}
      </View>
      {onPress && !action && <Icon glyph={ChevronRight} size={18} />}
    </>
  );
  return (
    <View
      style={[
        styles.row,
        Boolean(action) && styles.withAction,
        { backgroundColor: surface, borderColor: line },
      ]}
    >
      {onPress ? (
        <Tap label={null} onPress={() => void onPress()} style={styles.line}>
          {content}
        </Tap>
      ) : (
        <View style={styles.line}>{content}</View>
      )}
      {action}
    </View>
  );
}

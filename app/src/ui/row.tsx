import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Inline, Stack } from './layout';
import { Tap } from './tap';
import { Text } from './text';
import { space, useColors } from './theme';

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

const LINE: ViewStyle = {
  flex: 1,
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.md,
  minHeight: 52,
  paddingHorizontal: space.md,
  paddingVertical: space.sm,
};

/** One line of a Section or a List. */
export function Row({ title, detail, icon, leading, value, action, onPress }: Props): ReactNode {
  const { surface, line } = useColors();
  const content = (
    <>
      {icon ? <Icon glyph={icon} /> : leading}
      <Stack grow style={{ gap: 2 }}>
        <Text>{title}</Text>
        {typeof detail === 'string'
          ? detail !== '' && (
              <Text variant="small" tone="muted">
                {detail}
              </Text>
            )
          : detail}
      </Stack>
      {value !== undefined && (
        <View style={{ maxWidth: '55%' }}>
          {typeof value === 'object' ? (
            value
          ) : (
            <Text tone="muted" style={{ textAlign: 'right' }}>
              {value}
            </Text>
          )}
        </View>
      )}
      {onPress && !action && <Icon glyph={ChevronRight} size={18} />}
    </>
  );
  return (
    <Inline
      gap="none"
      style={{
        backgroundColor: surface,
        borderBottomWidth: 1,
        borderColor: line,
        paddingRight: action ? space.sm : 0,
      }}
    >
      {onPress ? (
        <Tap label={null} onPress={() => void onPress()} style={LINE}>
          {content}
        </Tap>
      ) : (
        <View style={LINE}>{content}</View>
      )}
      {action}
    </Inline>
  );
}

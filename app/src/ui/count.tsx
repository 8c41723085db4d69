import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Text } from './text';
import { RADIUS, space, useColors } from './theme';

/** How many things wait behind a button or a tab. With none, it shows nothing. */
export function Count({ count, style }: { count: number; style?: ViewStyle }): ReactNode {
  const backgroundColor = useColors().fill;
  if (count === 0) return null;
  return (
    <View style={[{ paddingHorizontal: space.xs, borderRadius: RADIUS, backgroundColor }, style]}>
      <Text variant="tag" tone="onFill" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

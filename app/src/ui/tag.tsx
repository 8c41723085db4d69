import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { RADIUS, space, useColors, type Tone } from './theme';

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    flexShrink: 1,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS,
  },
});

/** A status or a source: a colour that always comes with its word. */
export const Tag = memo(function Tag({
  label,
  tone = 'muted',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}): ReactNode {
  const backgroundColor = useColors()[`${tone}Wash`];
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      {icon && <Icon glyph={icon} tone={tone} size={13} />}
      <Text variant="tag" tone={tone}>
        {label}
      </Text>
    </View>
  );
});

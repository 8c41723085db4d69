import type { ReactNode } from 'react';
import { Icon, type Glyph } from './icon';
import { Inline } from './layout';
import { Text } from './text';
import { RADIUS, useColors, type Tone } from './theme';

/** A status or a source: a colour that always comes with its word. */
export function Tag({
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
    <Inline
      gap="xs"
      style={{
        maxWidth: '100%',
        flexShrink: 1,
        paddingHorizontal: 6,
        paddingVertical: 2,
        borderRadius: RADIUS,
        backgroundColor,
      }}
    >
      {icon && <Icon glyph={icon} tone={tone} size={13} />}
      <Text variant="tag" tone={tone}>
        {label}
      </Text>
    </Inline>
  );
}

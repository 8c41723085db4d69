import type { ReactNode } from 'react';
import { Stack } from './layout';
import { Text } from './text';
import { RADIUS, useColors } from './theme';

export function Avatar({ name, size = 36 }: { name: string; size?: number }): ReactNode {
  const initials = name
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => [...word][0]);
  const box = { width: size, height: size, borderRadius: RADIUS, backgroundColor: useColors().mutedWash };
  return (
    <Stack aria-hidden align="center" justify="center" style={box}>
      <Text variant="label" tone="muted" allowFontScaling={false} style={{ fontSize: size * 0.36 }}>
        {initials.join('')}
      </Text>
    </Stack>
  );
}

import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Inline, Stack } from './layout';
import { Text } from './text';
import { RADIUS, useColors, useWide, type Tone } from './theme';

/** Totals at a glance. */
export function Tiles({
  tiles,
}: {
  tiles: { label: string; value: string | number; tone?: Tone }[];
}): ReactNode {
  // Tiles whose content fits within `minWidth` get equal widths: three per row on a phone.
  const minWidth = useWide() ? 120 : '31%';
  const tileStyle: ViewStyle = {
    flexGrow: 1,
    minWidth,
    borderRadius: RADIUS,
    backgroundColor: useColors().surface,
  };
  return (
    <Inline wrap align="stretch">
      {tiles.map(({ label, value, tone }) => (
        <Stack
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          gap="none"
          pad="md"
          style={tileStyle}
        >
          <Text variant="figure" tone={tone}>
            {value}
          </Text>
          <Text variant="small" tone="muted">
            {label}
          </Text>
        </Stack>
      ))}
    </Inline>
  );
}

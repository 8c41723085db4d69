import type { ReactNode } from 'react';
import { Icon, type Glyph } from './icon';
import { Inline } from './layout';
import { Tap } from './tap';
import { Text } from './text';
import { RADIUS, space, useColors } from './theme';

interface Props {
  label: string;
  selected?: boolean;
  onPress: () => void;
  icon?: Glyph;
  disabled?: boolean;
}

/** A one-tap choice. It looks smaller than the area that takes the tap. */
export function Chip({ label, selected = false, onPress, icon, disabled }: Props): ReactNode {
  const colors = useColors();
  const tone = selected ? 'surface' : 'plain';
  return (
    <Tap
      label={label}
      aria-pressed={selected}
      onPress={onPress}
      disabled={disabled}
      style={{ maxWidth: '100%' }}
    >
      <Inline
        gap="xs"
        justify="center"
        style={{
          minHeight: 36,
          paddingHorizontal: space.md,
          borderRadius: RADIUS,
          backgroundColor: selected ? colors.plain : colors.pressed,
        }}
      >
        {icon && <Icon glyph={icon} tone={tone} size={16} />}
        <Text variant="small" tone={tone} numberOfLines={1} style={{ fontWeight: '600' }}>
          {label}
        </Text>
      </Inline>
    </Tap>
  );
}

/** Chips that wrap onto as many lines as they need. */
export const Chips = ({ children }: { children: ReactNode }): ReactNode => (
  <Inline wrap gap="none" style={{ columnGap: space.sm }}>
    {children}
  </Inline>
);

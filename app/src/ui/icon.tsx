import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { useColors, type Ink } from './theme';

/** Import each singly, as `lucide-react-native/icons/bell`: the package's index would bundle them all. */
export type Glyph = LucideIcon;

export const Icon = memo(function Icon({
  glyph: Drawn,
  tone = 'muted',
  size = 20,
}: {
  glyph: Glyph;
  tone?: Ink;
  size?: number;
}): ReactNode {
  return <Drawn aria-hidden color={useColors()[tone]} size={size} style={{ flexShrink: 0 }} />;
});

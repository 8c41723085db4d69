import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Icon, type Glyph } from './icon';
import { Inline, Stack } from './layout';
import { Text } from './text';
import { RADIUS, space, useColors, type Tone } from './theme';

interface Props {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: Glyph;
  /** Buttons under the text. */
  children?: ReactNode;
}

const GLYPHS: Partial<Record<Tone, Glyph>> = { good: CircleCheck, warn: TriangleAlert, bad: CircleAlert };

/** Something to know before going on: a warning, an error or a result. */
export function Notice({ text, title, tone = 'info', icon, children }: Props): ReactNode {
  const backgroundColor = useColors()[`${tone}Wash`];
  return (
    <Inline
      role={tone === 'bad' ? 'alert' : undefined}
      pad="md"
      align="flex-start"
      style={{ backgroundColor, borderRadius: RADIUS }}
    >
      <Icon glyph={icon ?? GLYPHS[tone] ?? Info} tone={tone} size={18} />
      <Stack grow gap="xs">
        {title ? <Text variant="strong">{title}</Text> : null}
        <Text>{text}</Text>
        {children ? (
          <Stack gap="xs" align="flex-start" style={{ paddingTop: space.xs }}>
            {children}
          </Stack>
        ) : null}
      </Stack>
    </Inline>
  );
}

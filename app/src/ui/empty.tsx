import type { ReactNode } from 'react';
import { Button, type ButtonProps } from './button';
import { Icon, type Glyph } from './icon';
import { Stack } from './layout';
import { Text } from './text';
import { RADIUS, useColors } from './theme';

interface Props {
  icon: Glyph;
  title: string;
  text?: string;
  /** The first thing to do here. */
  action?: ButtonProps;
}

export function Empty({ icon, title, text, action }: Props): ReactNode {
  return (
    <Stack pad="xl" align="center">
      <Stack pad="lg" style={{ borderRadius: RADIUS, backgroundColor: useColors().pressed }}>
        <Icon glyph={icon} size={28} />
      </Stack>
      <Stack gap="xs" align="center">
        <Text variant="heading" center>
          {title}
        </Text>
        {text ? (
          <Text tone="muted" center style={{ maxWidth: 420 }}>
            {text}
          </Text>
        ) : null}
      </Stack>
      {action && <Button kind="primary" {...action} />}
    </Stack>
  );
}

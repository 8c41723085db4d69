import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Inline, Stack } from './layout';
import { Text } from './text';
import { RADIUS, useColors } from './theme';

export function SectionTitle({ title, action }: { title: string; action?: ReactNode }): ReactNode {
  return (
    <Inline wrap justify="space-between" style={{ rowGap: 0 }}>
      <Text role="heading" aria-level={2} variant="label" tone="muted">
        {title}
      </Text>
      {action}
    </Inline>
  );
}

interface Props {
  title?: string;
  /** Stands beside the title: a quiet button, or a count. */
  action?: ReactNode;
  note?: string;
  /** For fields and free content. Without it, the children are rows that reach the edges. */
  padded?: boolean;
  children: ReactNode;
}

/** A flat block on the ground, with its label above and a note below. */
export function Section({ title, action, note, padded, children }: Props): ReactNode {
  return (
    <Stack gap="sm">
      {title ? <SectionTitle title={title} action={action} /> : null}
      <View style={{ backgroundColor: useColors().surface, borderRadius: RADIUS, overflow: 'hidden' }}>
        {/* The margin hides the last row's rule. */}
        {padded ? <Stack pad="md">{children}</Stack> : <View style={{ marginBottom: -1 }}>{children}</View>}
      </View>
      {note ? (
        <Text variant="small" tone="muted">
          {note}
        </Text>
      ) : null}
    </Stack>
  );
}

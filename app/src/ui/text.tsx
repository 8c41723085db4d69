import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { type, useColors, type Ink } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof type;
  tone?: Ink;
  center?: boolean;
}

const styles = StyleSheet.create({
  ...type,
  any: { flexShrink: 1, minWidth: 0 },
  center: { textAlign: 'center' },
});

export function Text({ variant = 'body', tone = 'plain', center, style, ...rest }: Props): ReactNode {
  const color = useColors()[tone];
  return (
    <NativeText style={[styles.any, styles[variant], center && styles.center, { color }, style]} {...rest} />
  );
}

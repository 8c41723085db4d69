import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { type, useColors, type Ink } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof type;
  tone?: Ink;
  center?: boolean;
}

export function Text({ variant = 'body', tone = 'plain', center, style, ...rest }: Props): ReactNode {
  const color = useColors()[tone];
  return (
    <NativeText
      style={[type[variant], { color, flexShrink: 1 }, center && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}

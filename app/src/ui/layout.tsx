import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from './theme';

interface Props extends ViewProps {
  gap?: Space;
  pad?: Space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

/** Children one under the other. */
export function Stack({ gap = 'md', pad, grow, align, justify, style, ...rest }: Props): ReactNode {
  const box = { gap: space[gap], padding: pad && space[pad], alignItems: align, justifyContent: justify };
  return <View style={[box, grow && { flex: 1 }, style]} {...rest} />;
}

/** Children side by side. */
export function Inline({ wrap, style, ...rest }: Props & { wrap?: boolean }): ReactNode {
  return (
    <Stack
      gap="sm"
      align="center"
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
      {...rest}
    />
  );
}

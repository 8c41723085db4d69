import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TARGET } from './theme';

export interface TapProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader calls it. Null where the text inside says it all. */
  label: string | null;
  'aria-pressed'?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
});

/** Whatever can be tapped: named, large enough for a thumb, and dimmed while it is pressed. */
export function Tap({ label, style, role = 'button', ...rest }: TapProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label ?? undefined}
      // Phones ignore aria-pressed.
      accessibilityState={{ selected: rest['aria-pressed'] }}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || rest.disabled) && { opacity: pressed ? 0.6 : 0.45 },
      ]}
      {...rest}
    />
  );
}

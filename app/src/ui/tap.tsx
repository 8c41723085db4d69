import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TARGET } from './theme';

export interface TapProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader calls it. Null where the text inside says it all. */
  label: string | null;
  'aria-pressed'?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Whatever can be tapped: named, large enough for a thumb, and dimmed while it is pressed. */
export function Tap({ label, style, role = 'button', ...rest }: TapProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label ?? undefined}
      // Phones ignore aria-pressed.
      accessibilityState={{ selected: rest['aria-pressed'] }}
      style={({ pressed }) => [
        { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
        style,
        (pressed || rest.disabled) && { opacity: pressed ? 0.6 : 0.45 },
      ]}
      {...rest}
    />
  );
}

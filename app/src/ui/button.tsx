import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Count } from './count';
import { Icon, type Glyph } from './icon';
import { Tap } from './tap';
import { Text } from './text';
import { RADIUS, space, TARGET, useColors, type Ink } from './theme';

export interface ButtonProps {
  label: string;
  /** A fuller name for screen readers, where several buttons share a label: "Accept Call supplier". */
  spokenLabel?: string;
  onPress: () => unknown;
  /** A screen has one primary button. */
  kind?: 'primary' | 'secondary' | 'quiet' | 'danger';
  icon?: Glyph;
  disabled?: boolean;
  busy?: boolean;
  large?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

const INKS = { primary: 'onFill', secondary: 'plain', quiet: 'accent', danger: 'bad' } as const;

export function Button({
  label,
  spokenLabel,
  onPress,
  kind = 'secondary',
  icon,
  disabled,
  busy,
  large,
  grow,
}: ButtonProps): ReactNode {
  const colors = useColors();
  // Orange marks where the hand should go, which is not to a button that is off.
  const look = disabled && kind === 'primary' ? 'secondary' : kind;
  const ink = INKS[look];
  const grounds = {
    primary: colors.fill,
    secondary: colors.pressed,
    quiet: undefined,
    danger: colors.badWash,
  };
  return (
    <Tap
      label={spokenLabel ?? label}
      onPress={() => void onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        flexGrow: grow ? 1 : 0,
        maxWidth: '100%',
        minHeight: large ? 56 : TARGET,
        paddingHorizontal: kind === 'quiet' ? space.sm : space.lg,
        paddingVertical: space.xs,
        borderRadius: RADIUS,
        backgroundColor: grounds[look],
      }}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon glyph={icon} tone={ink} size={18} />
      )}
      <Text variant={large ? 'heading' : 'strong'} tone={ink} center>
        {label}
      </Text>
    </Tap>
  );
}

interface IconButtonProps {
  label: string;
  icon: Glyph;
  onPress: () => unknown;
  /** In a screen's header, `onBand`. */
  tone?: Ink;
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  tone = 'plain',
  count = 0,
  disabled,
}: IconButtonProps): ReactNode {
  return (
    <Tap label={label} onPress={() => void onPress()} disabled={disabled} style={{ alignItems: 'center' }}>
      <Icon glyph={icon} tone={tone} size={22} />
      <Count count={count} style={{ position: 'absolute', top: 3, right: 1 }} />
    </Tap>
  );
}

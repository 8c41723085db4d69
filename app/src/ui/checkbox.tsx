import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Tap } from './tap';
import { RADIUS, useColors, type Tone } from './theme';

export interface CheckboxProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** Ticked, it is green where that means done, and ink where it only picks. */
  means?: 'done' | 'picked';
  /** Colours the empty box. */
  tone?: Tone;
}

const styles = StyleSheet.create({
  target: { alignItems: 'center' },
  box: { width: 22, height: 22, borderWidth: 2, borderRadius: RADIUS },
});

export function Checkbox({
  label,
  value,
  onChange,
  disabled,
  means = 'picked',
  tone,
}: CheckboxProps): ReactNode {
  const colors = useColors();
  const ink = means === 'done' ? colors.good : colors.plain;
  const paint = value
    ? { backgroundColor: ink, borderColor: ink }
    : { backgroundColor: tone && colors[`${tone}Wash`], borderColor: colors[tone ?? 'outline'] };
  return (
    <Tap
      role="checkbox"
      label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.box, paint]}>{value && <Icon glyph={Check} tone="surface" size={18} />}</View>
    </Tap>
  );
}

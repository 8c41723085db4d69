import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Tap } from './tap';
import { RADIUS, useColors } from './theme';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({ label, value, onChange, disabled }: Props): ReactNode {
  const { good, outline } = useColors();
  const paint = value ? { backgroundColor: good, borderColor: good } : { borderColor: outline };
  return (
    <Tap
      role="checkbox"
      label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={{ alignItems: 'center' }}
    >
      <View style={[{ width: 22, height: 22, borderWidth: 2, borderRadius: RADIUS }, paint]}>
        {value && <Icon glyph={Check} tone="surface" size={18} />}
      </View>
    </Tap>
  );
}

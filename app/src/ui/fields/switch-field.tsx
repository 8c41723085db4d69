import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Stack } from '../layout';
import { Tap } from '../tap';
import { Text } from '../text';
import { RADIUS, space, useColors } from '../theme';
import type { FieldProps } from './field';

export function SwitchField({ label, hint, error, value, onChange }: FieldProps<boolean>): ReactNode {
  const { fill, onFill, outline, surface } = useColors();
  const note = error ?? hint;
  return (
    <Tap
      role="switch"
      label={label}
      aria-checked={value === true}
      onPress={() => onChange(!value)}
      style={{ flexDirection: 'row', alignItems: 'center', gap: space.md }}
    >
      <Stack grow gap="none">
        <Text>{label}</Text>
        {note ? (
          <Text variant="small" tone={error ? 'bad' : 'muted'}>
            {note}
          </Text>
        ) : null}
      </Stack>
      <View
        style={{
          width: 44,
          padding: 3,
          borderRadius: RADIUS,
          alignItems: value ? 'flex-end' : 'flex-start',
          backgroundColor: value ? fill : outline,
        }}
      >
        <View
          style={{
            width: 18,
            height: 18,
            borderRadius: RADIUS - 1,
            backgroundColor: value ? onFill : surface,
          }}
        />
      </View>
    </Tap>
  );
}
